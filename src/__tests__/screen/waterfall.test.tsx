import { screen } from '@testing-library/react-native';
import { Colors } from '../../constants/Colors';
import { flatScene } from '../../services/standIn/scenes';
import { launchOnUhf, launchScanning, outside, pathsIn, press, usb, wait } from '../support/app';

const WATERFALL_DP = 137;
const filledShare = () =>
  screen.getByTestId('strips').props.style.flat().at(-1).transform[0].translateY / WATERFALL_DP;
const breaks = () => screen.queryAllByTestId('waterfall-break');

function luminance(colour) {
  const [red, green, blue] = [16, 8, 0].map((shift) => (((colour >> shift) & 0xff) / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test('on UHF a minute fills half of it, it says how far it reaches, and no row is lost as it fills', async () => {
  await launchOnUhf({});
  await wait(53_250);
  expect(filledShare()).toBeCloseTo(10 / 19, 1);
  expect(screen.getByTestId('waterfall-reach')).toHaveTextContent('Last 57 s');
  await wait(60_000);
  expect(filledShare()).toBeCloseTo(21 / 38, 1);
  expect(screen.getByTestId('waterfall-reach')).toHaveTextContent('Last 2 min');
});

test('a pause and a lost cable are each marked', async () => {
  await launchScanning();
  expect(breaks()).toHaveLength(0);
  await press('Pause');
  await press('Play');
  await wait(1000);
  await outside(() => usb().replug());
  await wait(1000);
  expect(breaks()).toHaveLength(2);
});

test('density shows a transmitter that was on in 2 of 90 frames far more plainly than the grid', async () => {
  let frame = 0;
  await launchScanning((bins) =>
    flatScene(-100)(bins).with(50, [30, 60].includes(frame++) ? -50 : -100),
  );
  await wait(8500);
  await press('Density');
  const { colour } = pathsIn('density').find(({ d }) => d.startsWith('M0 49.5m'));
  const contrastOf = (it) => 1.05 / (luminance(it) + 0.05);
  expect(contrastOf(colour)).toBeGreaterThan(2);
  expect(contrastOf(parseInt(Colors.grid.slice(1), 16))).toBeLessThan(1.3);
});
