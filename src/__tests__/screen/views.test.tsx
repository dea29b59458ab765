import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as TopBarModule from '../../components/TopBar/controls';
import { flatScene, noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  AXIS_WIDTH,
  drawn,
  frequenciesOf,
  gesture,
  highest,
  launch,
  launchScanning,
  press,
  quit,
  range,
  tap,
  wait,
} from '../support/app';

const carriers = (...pairs) =>
  noisyScene({ carriers: pairs.map(([mhz, levelDbm]) => ({ freqHz: mhz * 1e6, levelDbm })) });

test('each toggle shows its state and its layer', async () => {
  await launchScanning();
  for (const [label, layer, isOn] of [
    ['Max hold', 'max-hold', false],
    ['Density', 'density', false],
    ['Peaks', 'flags-high', true],
    ['Noise line', 'floor-line', true],
  ]) {
    for (const expected of [isOn, !isOn]) {
      const { checked } = screen.getByLabelText(label).props.accessibilityState;
      expect([checked, screen.queryByTestId(layer) !== null]).toEqual([expected, expected]);
      await press(label);
    }
  }
});

test('every control shows at 800 dp, and at 640 dp the toggles are in a menu', async () => {
  await launch(800);
  expect(screen.queryByLabelText('More')).toBeNull();
  await quit();
  await launch(640);
  expect(screen.queryByLabelText('Density')).toBeNull();
  await press('More');
  await press('Density');
  await press('More');
  expect(screen.getByLabelText('Density').props.accessibilityState.checked).toBe(true);
});

test('a new frame does not render the top bar', async () => {
  await launchScanning();
  const renders = jest.spyOn(TopBarModule, 'useControls');
  await wait(1000);
  expect(renders).toHaveBeenCalledTimes(0);
  await press('Density');
  expect(renders).toHaveBeenCalledTimes(1);
});

test('with more bins than pixels, a one-bin carrier is drawn at full height', async () => {
  await launchScanning(carriers([600, -47]));
  await apply(range('470', '698'));
  await wait(6000);
  const top = drawn('trace').reduce((a, b) => (b.dbm > a.dbm ? b : a));
  expect(top.dbm).toBeCloseTo(-47, 0);
  expect(Math.abs(top.x - (AXIS_WIDTH * 130) / 228)).toBeLessThan(1);
});

test('a carrier and a TV channel are each named once, with the digits that they have', async () => {
  const channels = [{ startHz: 96e6, stopHz: 101e6, levelDbm: -60 }];
  await launchScanning(noisyScene({ channels, carriers: [{ freqHz: 104.009e6, levelDbm: -85 }] }));
  const names = screen.getAllByText(/^\d+\.\d+$/).map((it) => it.props.children);
  expect(names).toEqual([expect.stringMatching(/^98\.[45]\d$/), '104.01']);
});

test('a level outside the amplitude window is drawn at its edge', async () => {
  await launchScanning(carriers([100, -5]));
  expect(highest('trace')).toBe(-20);
});

test('the floor line carries its level, and the warning shows without it', async () => {
  const unit = await launchScanning(flatScene(-100));
  expect(screen.getByText('Floor -99.8 dBm')).toBeOnTheScreen();
  unit.scene = ({ points }) => Array.from({ length: points }, (_, bin) => (bin < 4 ? -100 : -70));
  await press('Noise line');
  await wait(800);
  expect(
    screen.getByText('Floor -69.8 dBm: signals fill the span, and it lies on them'),
  ).toBeOnTheScreen();
});

test('the reset buttons clear max hold and density, and nothing else', async () => {
  const unit = await launchScanning(flatScene(-50));
  const densityRows = () =>
    screen.getByTestId('density').findAll((node) => node.type === 'RNSVGPath');
  await press('Max hold');
  await press('Density');
  unit.scene = flatScene(-90);
  await wait(2000);
  expect(densityRows()).toHaveLength(2);
  await press('Settings');
  for (const label of ['Reset max hold', 'Reset density', 'Cancel']) await press(label);
  await wait(250);
  expect(Math.round(highest('max-hold'))).toBe(-90);
  // -89.8 dBm is in the row from -90 to -88, whose middle lies 118 dp down the plot's 171.
  expect(densityRows().map((path) => path.props.d)).toEqual([`M0 118m0 0h${AXIS_WIDTH}`]);
  expect(screen.getAllByTestId('strip').length).toBeGreaterThan(1);
});

describe('markers', () => {
  test('a fifth tap replaces the oldest, and a tap on a label removes it', async () => {
    await launchScanning();
    for (const share of [0, 0.2, 0.4, 0.6, 1]) await tap('Spectrum', share);
    expect(frequenciesOf('marker-label')).toEqual([
      '96.982 MHz',
      '98.964 MHz',
      '101.036 MHz',
      '105.000 MHz',
    ]);
    await gesture('M3 tap', {});
    expect(frequenciesOf('marker-label')).toEqual(['96.982 MHz', '101.036 MHz', '105.000 MHz']);
  });

  test('a long press drags one from bin to bin, no further than the span', async () => {
    await launchScanning();
    await tap('Spectrum', 0.2);
    await gesture('M1 drag', { translationX: 0 }, { translationX: 0.4 * AXIS_WIDTH });
    expect(frequenciesOf('marker-label')).toEqual(['100.946 MHz']);
    await gesture('M1 drag', { translationX: 0 }, { translationX: -5000 });
    expect(frequenciesOf('marker-label')).toEqual(['95.000 MHz']);
  });

  test('after Apply those inside the span stay, on their own frequency', async () => {
    await launchScanning();
    await tap('Spectrum', 0.2);
    await tap('Spectrum', 0.6);
    await apply(range('100', '110'));
    await wait(1000);
    expect(frequenciesOf('marker-label')).toEqual(['101.036 MHz']);
  });
});

test('the peak table sorts by frequency or level, and a row places a marker', async () => {
  await launchScanning(carriers([95.901, -80], [98.604, -50], [104.009, -65]));
  await press('Peak table');
  expect(frequenciesOf('peak-row')).toEqual(['95.90 MHz', '98.60 MHz', '104.01 MHz']);
  await press('Level');
  expect(frequenciesOf('peak-row')).toEqual(['98.60 MHz', '104.01 MHz', '95.90 MHz']);
  await press(screen.getAllByTestId('peak-row')[1]);
  expect(screen.getByTestId('marker-label')).toHaveTextContent('104.010 MHzM1 -65.0 dBm');
});

test('About states privacy and version, and a link opens only once confirmed', async () => {
  await launch();
  await press('About');
  expect(screen.getByText(/collects no personal data/)).toBeOnTheScreen();
  expect(screen.getByText('Version 1.2.0')).toBeOnTheScreen();
  for (const label of ['RF Explorer website', 'Cancel', 'RF Explorer website']) await press(label);
  expect(openURL).not.toHaveBeenCalled();
  await press('Open');
  expect(openURL.mock.calls).toEqual([['https://rf-explorer.com']]);
});
