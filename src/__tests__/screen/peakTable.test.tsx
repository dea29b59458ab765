import { fireEvent, screen, within } from '@testing-library/react-native';
import { Colors } from '../../constants/Colors';
import { noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  frequenciesOf,
  gesture,
  launch,
  launchOnUhf,
  launchScanning,
  press,
  quit,
  range,
  wait,
} from '../support/app';

const carriers = (...pairs) =>
  noisyScene({
    carriers: pairs.map(([bin, levelDbm]) => ({ freqHz: 95e6 + bin * 90_090, levelDbm })),
  });
const rows = () => screen.getAllByTestId('peak-row');
const listed = () => frequenciesOf('peak-row').map(parseFloat);

test('rows keep their places with live values, dim when gone and join at the end, until sorted', async () => {
  const unit = await launchScanning(carriers([30, -50], [60, -60], [90, -70]));
  await press('Peak table');
  await press('Level');
  unit.scene = carriers([10, -40], [60, -80], [90, -45]);
  await wait(2000);
  expect(listed()).toEqual([97.7, 100.41, 103.11, 95.9]);
  expect(rows()[0]).toHaveTextContent(/gone$/);
  expect(within(rows()[0]).getByText('97.70 MHz')).toHaveStyle({ color: Colors.staleText });
  expect(rows()[2]).toHaveTextContent(/-45\.0 dBm.*high$/);

  unit.scene = carriers([10, -40], [30, -55], [90, -45]);
  await wait(1000);
  expect(listed()).toHaveLength(4);
  expect(rows()[0]).toHaveTextContent(/^97\.70 MHz-55\.0 dBm/);
  await press('Level');
  expect(listed()).toEqual([95.9, 103.11, 97.7]);
});

test('on a crowded UHF scan, a row that is tapped 300 ms after it was read marks what was read', async () => {
  await launchOnUhf();
  for (let index = 0; index < 20; index += 2) {
    await press('Peak table');
    await press(index % 4 ? 'Level' : 'Frequency');
    const read = listed()[index];
    await wait(300);
    await press(rows()[index]);
    expect(Math.abs(parseFloat(frequenciesOf('marker-label').at(-1)) - read)).toBeLessThan(0.011);
    await gesture('M1 tap', {});
  }
});

test('it says how many peaks it leaves out', async () => {
  await launchOnUhf();
  await wait(23_000);
  await press('Peak table');
  expect(listed()).toHaveLength(20);
  expect(screen.getByText(/^18 more are left out/)).toBeOnTheScreen();
});

test('during a first frame it lists what has been swept, and never says that there are none', async () => {
  await launchScanning(noisyScene({ carriers: [{ freqHz: 520e6, levelDbm: -60 }] }));
  await apply(range('470', '698'));
  await wait(600);
  await press('Peak table');
  expect(screen.getByText(/^None so far/)).toBeOnTheScreen();
  await wait(1500);
  expect(listed()).toContain(520);
});

test('the sort order outlasts closing and a restart', async () => {
  await launchScanning(carriers([30, -70], [60, -50]));
  await press('Peak table');
  await press('Level');
  await quit();
  await launch();
  await wait(1500);
  await press('Peak table');
  expect(listed()).toEqual([100.41, 97.7]);
});

test('a cancelled press leaves nothing behind for the next', async () => {
  await launchScanning(carriers([30, -70], [60, -50]));
  await press('Peak table');
  fireEvent(rows()[0], 'pressIn');
  fireEvent(rows()[0], 'pressOut');
  await press('Level');
  await press(rows()[0]);
  expect(frequenciesOf('marker-label')).toEqual(['100.410 MHz']);
});

const levels = () => rows().map((row) => parseFloat(within(row).getByText(/dBm/).props.children));
const isFalling = (values) => values.every((it, at) => at === 0 || it <= values[at - 1] + 0.5);
const rack = (firstMhz, levelOf) => ({
  carriers: Array.from({ length: 18 }, (_, at) => ({
    freqHz: (firstMhz + 12 * at) * 1e6,
    levelDbm: levelOf(at),
  })),
});

test('as signals come and go on UHF it never passes 20 rows, and is in order again within 5 s', async () => {
  const unit = await launchOnUhf(rack(475, (at) => -80 + at));
  await press('Peak table');
  await press('Level');
  unit.scene = noisyScene(rack(478, (at) => -40 - 2 * at));
  for (let look = 0; look < 24; look++) {
    await wait(500);
    expect(rows().length).toBeLessThanOrEqual(20);
  }
  expect([listed().slice(0, 18), isFalling(levels().slice(0, 18))]).toEqual([
    Array.from({ length: 18 }, (_, at) => 478 + 12 * at),
    true,
  ]);
  await wait(23_000);
  expect(rows()).toHaveLength(18);
});

describe('when the order has gone stale', () => {
  async function swapLevels() {
    const unit = await launchScanning(carriers([30, -50], [60, -70]));
    await press('Peak table');
    await press('Level');
    unit.scene = carriers([30, -70], [60, -50]);
  }
  async function untilTidied() {
    for (let look = 0; look < 50 && listed()[0] === 97.7; look++) await wait(100);
    expect(listed()).toEqual([100.41, 97.7]);
  }

  test('it is not tidied during a touch or a scroll', async () => {
    await swapLevels();
    const list = screen.getByTestId('peak-rows');
    fireEvent(list, 'touchStart');
    await wait(8000);
    fireEvent(list, 'touchCancel');
    for (let second = 0; second < 8; second++) {
      fireEvent.scroll(list);
      await wait(1000);
    }
    expect(listed()).toEqual([97.7, 100.41]);
    await untilTidied();
  });

  test.each([
    [200, '97.700 MHz'],
    [700, '100.410 MHz'],
  ])('a tap on the first row %d ms after a tidy marks %s', async (ms, marked) => {
    await swapLevels();
    await untilTidied();
    await wait(ms);
    await press(rows()[0]);
    expect(frequenciesOf('marker-label')).toEqual([marked]);
  });
});

test('a steady carrier at the 6 dB limit keeps its row, and is seldom dimmed', async () => {
  await launchScanning(carriers([40, -100.7]));
  await wait(6000);
  await press('Peak table');
  await wait(2000);
  let shown = 0;
  for (let look = 0; look < 60; look++) {
    await wait(300);
    shown += Number(screen.queryByText(/^98\.\d+ MHz/) !== null && !screen.queryByText('gone'));
  }
  expect(shown).toBeGreaterThanOrEqual(54);
});

test('two stations that share a row give its width, and a carrier gives none', async () => {
  const stations = [98.1e6, 98.4e6].map((freqHz) => ({ freqHz, widthHz: 200e3, levelDbm: -70 }));
  await launchScanning(noisyScene({ carriers: [...stations, { freqHz: 102e6, levelDbm: -50 }] }));
  await press('Peak table');
  expect(rows()).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(/^98\.[23]\d? MHz(541|631) kHz wide/);
  expect(rows()[1]).not.toHaveTextContent(/wide/);
});
