import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { CROWDED_UHF } from '../../../testkit/scenes';
import { Colors } from '../../constants/Colors';
import { seededRandom } from '../../services/standIn/random';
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
  svgTexts,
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

test("a marker on a ragged station's row reads that row, and its bin once the station is gone", async () => {
  const [random, noise] = [seededRandom(3), noisyScene()];
  const isOn = (bin) => random() < 0.6 * Math.exp(-(((bin - 56) / 9) ** 2));
  const swinging = (bins) => noise(bins).map((level, bin) => (isOn(bin) ? -84 : level));
  const unit = await launchScanning(swinging);
  await wait(3000);
  await press('Peak table');
  await press(screen.getByText(/ wide$/));
  const readOut = () => parseFloat(screen.getByText(/^M1 /).props.children.slice(2));
  for (let look = 0; look < 20; look++) {
    await wait(300);
    expect(readOut()).toBeGreaterThan(-86);
  }
  unit.scene = noisyScene();
  await wait(6000);
  expect(readOut()).toBeLessThan(-98);
});

test.each([-85, -30])(
  'the flags of a rack at %d dBm count all 12, and sit on their peaks',
  async (levelDbm) => {
    const carriers = Array.from({ length: 12 }, (_, at) => ({
      freqHz: 506e6 + 450e3 * at,
      levelDbm,
    }));
    await launchOnUhf({ carriers });
    const paths = screen.getByTestId('flags-medium').props.d;
    const tips = [...paths.matchAll(/M[\d.]+ (\d+)/g)].map(([, y]) => -20 - (100 * (y - 16)) / 171);
    const counts = svgTexts('traces').map(Number);
    expect(counts.reduce((sum, it) => sum + it - 1, tips.length)).toBe(12);
    expect(Math.max(...tips) - levelDbm).toBeLessThan(3);
  },
);

test('close markers each have a colour of their own, and a leader to the middle of their label', async () => {
  await launchOnUhf({
    carriers: [518.3e6, 521.1e6, 524.85e6].map((freqHz) => ({ freqHz, levelDbm: -60 })),
  });
  for (const mhz of [518.3, 521.1, 524.85]) await tap('Spectrum', shareOfUhf(mhz));
  const styles = (testId) =>
    screen.getAllByTestId(testId).map(({ props }) => StyleSheet.flatten(props.style));
  const lines = screen
    .getAllByTestId('marker-lines')
    .map(({ props }) => props.stroke.payload & 0xffffff);
  expect(new Set(lines).size).toBe(3);
  styles('marker-leader').forEach(({ left, width, backgroundColor }, at) => {
    const label = styles('marker-label')[at];
    const lineX = shareOfUhf(marked()[at]) * AXIS_WIDTH;
    expect(left + width / 2).toBeCloseTo((lineX + label.left + label.width / 2) / 2, 0);
    expect(parseInt(backgroundColor.slice(1), 16)).toBe(lines[at]);
  });
  expect(styles('marker-label')[1].left + 56).toBeCloseTo(shareOfUhf(521.3) * AXIS_WIDTH, -1);
});

test('two microphones whose flags only just fit have one each', async () => {
  await launchOnUhf({ carriers: [518.3e6, 521.1e6].map((freqHz) => ({ freqHz, levelDbm: -60 })) });
  const flags = screen.getByTestId('flags-medium').props.d.match(/M/g);
  expect([flags.length, svgTexts('traces')]).toEqual([2, []]);
});
