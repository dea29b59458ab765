import { screen } from '@testing-library/react-native';
import { CROWDED_UHF } from '../../../testkit/scenes';
import { Colors } from '../../constants/Colors';
import { noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  AXIS_WIDTH,
  colourOf,
  frequenciesOf,
  gesture,
  launchOnUhf,
  launchScanning,
  outside,
  press,
  range,
  shareOfUhf,
  tap,
  usb,
  wait,
} from '../support/app';

const marked = () => frequenciesOf('marker-label').map(parseFloat);
const MICROPHONES = CROWDED_UHF.carriers.map(({ freqHz }) => freqHz / 1e6);
const isOn = (mhz) => (it) => Math.abs(it - mhz) <= 0.025;

test('a tap 3 dp beside a microphone lands on it, and one far from any on the nearest bin', async () => {
  await launchOnUhf();
  for (const [index, mhz] of MICROPHONES.slice(12).entries()) {
    await tap(
      index % 3 ? 'Spectrum' : 'Waterfall',
      shareOfUhf(mhz) + (index % 2 ? 3 : -3) / AXIS_WIDTH,
    );
    expect([mhz, isOn(mhz)(marked().at(-1))]).toEqual([mhz, true]);
  }
  await tap('Spectrum', shareOfUhf(660.03));
  expect(marked().at(-1)).toBe(660);
});

test('a drag in steps of one dp reaches every carrier of a rack', async () => {
  await launchOnUhf();
  await wait(12_000);
  const reached = [];
  for (let dp = 0; dp < 30; dp++) {
    await tap('Spectrum', shareOfUhf(690));
    const translationX = (shareOfUhf(505) - shareOfUhf(690)) * AXIS_WIDTH + dp;
    await gesture('M1 drag', { translationX: 0 }, { translationX });
    reached.push(...marked());
    await gesture('M1 tap', {});
  }
  expect(MICROPHONES.slice(0, 12).filter((mhz) => !reached.some(isOn(mhz)))).toEqual([]);
});

test('a spike in max hold draws a tap only while it is shown, and its level is read out', async () => {
  const unit = await launchOnUhf({ carriers: [{ freqHz: 600e6, levelDbm: -60 }] });
  unit.scene = noisyScene();
  await wait(6000);
  await tap('Spectrum', shareOfUhf(602));
  await press('Max hold');
  await tap('Spectrum', shareOfUhf(602));
  expect(marked()).toEqual([602, 600]);
  expect(screen.getAllByTestId('marker-label')[1]).toHaveTextContent(
    /^600\.000 MHzM2 -10\d\.\d dBmMax -60\.0 dBm$/,
  );
});

test('a tap beyond what a first frame has reached marks where it fell', async () => {
  await launchScanning();
  await apply(range('470', '698'));
  await wait(2000);
  await tap('Spectrum', shareOfUhf(652));
  expect(screen.getByTestId('marker-label')).toHaveTextContent('652.000 MHzM1 …');
  await wait(4500);
  expect(screen.getByTestId('marker-label')).toHaveTextContent(/^652\.000 MHzM1 -10\d\.\d dBm$/);
});

test.each([[[]], [['Fine resolution']]])(
  'markers keep their frequencies through a wide span, one to a bin (switched off: %j)',
  async (taps) => {
    await launchScanning(noisyScene());
    await apply(range('88', '108'));
    await wait(1500);
    for (const mhz of [91.3, 91.2]) await tap('Spectrum', (mhz - 88) / 20);
    await apply(range('50', '900'), ...taps);
    await wait(1500);
    expect(marked()).toEqual([91.3]);
    await apply(range('88', '108'), ...taps);
    await wait(1500);
    expect(marked()).toEqual([91.3, 91.2]);
  },
);

test('neither a tap nor a drag puts two markers on one bin', async () => {
  await launchScanning(noisyScene());
  for (const share of [0.2, 0.201, 0.4]) await tap('Spectrum', share);
  await gesture(
    'M2 drag',
    { translationX: 0 },
    { translationX: -0.1 * AXIS_WIDTH },
    { translationX: -22 * (AXIS_WIDTH / 111) },
  );
  expect(marked()).toEqual([96.982, 97.973]);
});

test('read-outs grey with a stale trace, in which max hold is still told apart', async () => {
  await launchScanning();
  await press('Max hold');
  await tap('Spectrum', 0.5);
  expect(screen.getByText(/^M1 /)).toHaveStyle({ color: Colors.text });
  await outside(() => usb().unplug());
  for (const text of [/^M1 /, /^Max +-/])
    expect(screen.getByText(text)).toHaveStyle({ color: Colors.staleText });
  expect([colourOf('trace', 'stroke'), colourOf('max-hold', 'stroke')]).toEqual([
    Colors.stale,
    Colors.staleMaxHold,
  ]);
});
