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
  await wait(500);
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

test('bursts all over the span lengthen it only so far', async () => {
  const unit = await launchScanning();
  await apply(range('100', '160'));
  await wait(2500);
  await press('Peak table');
  for (let round = 0; round < 5; round++) {
    const each = Array.from({ length: 18 }, (_, index) => ({
      freqHz: 101e6 + 3e6 * index + 0.5e6 * round,
      levelDbm: -60,
    }));
    unit.scene = noisyScene({ carriers: each });
    await wait(3500);
  }
  expect(listed()).toHaveLength(60);
  expect(rows().filter((row) => !within(row).queryByText('gone')).length).toBeGreaterThanOrEqual(
    18,
  );
});
