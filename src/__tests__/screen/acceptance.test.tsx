import { screen, within } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { shareAsync } from 'expo-sharing';
import { Colors } from '../../constants/Colors';
import { COMBO, OLD_STANDARD } from '../../services/standIn/personalities';
import { flatScene, noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  AXIS_WIDTH,
  chipText,
  colourOf,
  drawn,
  highest,
  launch,
  launchScanning,
  outside,
  press,
  range,
  svgTexts,
  tap,
  type,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';

test('1. No device, fresh install', async () => {
  await launch();
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  expect(chipText()).toBe('No device');
  expect(screen.getByText('Connect the analyzer with a data-capable OTG cable')).toBeOnTheScreen();
  expect(svgTexts('axes')).toEqual(expect.arrayContaining(['dBm', '-120', '470', '698 MHz']));
  for (const label of [
    'Mode: dBm',
    'Max hold',
    'Density',
    'Peaks',
    'Noise line',
    'Settings',
    'Peak table',
    'About',
  ]) {
    expect(screen.getByLabelText(label)).toBeEnabled();
  }
  expect(screen.queryByTestId('trace')).toBeNull();
  expect(screen.getByLabelText('Export')).toBeDisabled();
});

test('2. Device attached, permission granted', async () => {
  await launch();
  usb().plugIn(COMBO, noisyScene());
  await wait(10);
  expect(chipText()).toBe('Connecting');
  await wait(1000);
  expect(chipText()).toBe('Connected WSUB3G');
  const before = drawn('trace');
  await wait(1900);
  expect(drawn('trace')).toHaveLength(112);
  expect(drawn('trace')).not.toEqual(before);
  expect(screen.getAllByTestId('strip').length).toBeGreaterThan(1);
});

test('3. Charge-only cable', async () => {
  const error = 'No response — check that the cable carries data';
  await launch();
  usb().isSilent = true;
  usb().plugIn(COMBO, noisyScene());
  await wait(8900);
  expect(screen.queryByText(error)).toBeNull();
  await wait(200);
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(screen.getByText(/switched on and set to 500 kbps/)).toBeOnTheScreen();
  expect(chipText()).toBe('No device');
  usb().isSilent = false;
  await press('Retry');
  await wait(1000);
  expect(chipText()).toBe('Connected WSUB3G');
});

test('4. Scanning: 88-108 MHz starts afresh', async () => {
  const unit = await launchScanning(flatScene(-50));
  await press('Max hold');
  unit.scene = flatScene(-90);
  await wait(500);
  expect(highest('max-hold')).toBeCloseTo(-49.8, 0);
  await apply(range('88', '108'));
  expect(svgTexts('axes')).toEqual(expect.arrayContaining(['88', '100', '108 MHz']));
  expect(screen.queryAllByTestId('strip')).toHaveLength(0);
  await wait(1000);
  expect(highest('max-hold')).toBeCloseTo(-89.8, 0);
  expect(screen.getAllByTestId('strip')).toHaveLength(1);
});

test('5. Device range 240-960 MHz', async () => {
  await launchScanning(noisyScene(), OLD_STANDARD);
  await press('Settings');
  await type({ 'Stop (MHz)': '2500' });
  expect(screen.getByText('Must be within 240–960 MHz')).toBeOnTheScreen();
  expect(screen.getByLabelText('Apply')).toBeDisabled();
});

test.each([[[]], [['Fine resolution']]])(
  '6. Span wider than the maximum span (switched off: %j)',
  async (taps) => {
    await launchScanning(flatScene(-80), OLD_STANDARD);
    await apply(range('470', '698'), ...taps);
    await wait(6500);
    const points = drawn('trace');
    expect(screen.getByTestId('trace').props.d.match(/M/g)).toHaveLength(1);
    expect(new Set(points.map(({ dbm }) => dbm.toFixed(0)))).toEqual(new Set(['-80']));
    expect(points[0].x).toBeLessThan(1);
    expect(points.at(-1).x).toBeGreaterThan(AXIS_WIDTH - 1);
    expect(Math.max(...points.slice(1).map(({ x }, index) => x - points[index].x))).toBeLessThan(
      3.6,
    );
  },
);

test('7. Scanning in dBm, then SNR', async () => {
  await launchScanning();
  await tap('Spectrum', 0.5);
  expect(screen.getByText(/^M1 +-8\d\.\d dBm$/)).toBeOnTheScreen();
  await press('Mode: dBm');
  expect(svgTexts('axes')).toContain('dB');
  expect(svgTexts('axes')).not.toContain('dBm');
  expect(screen.getByText(/^M1 +2\d\.\d dB$/)).toBeOnTheScreen();
  // 0 dB lies where -110 dBm did.
  const snrs = drawn('trace')
    .map(({ dbm }) => dbm + 110)
    .sort((a, b) => a - b);
  expect(drawn('floor-line')[0].dbm).toBeCloseTo(-110, 0);
  expect(snrs[0]).toBeCloseTo(0, 0);
  expect(snrs[56]).toBeLessThan(2.5);
});

test('8. Stand-in signal at 100.0 MHz with 25 dB SNR', async () => {
  await launchScanning();
  expect(screen.getByTestId('flags-high').props.d).toMatch(/^M4(2[2-9]|30)[^M]+$/);
  expect(colourOf('flags-high', 'fill')).toBe(Colors.confidence.high);
  await press('Peak table');
  const row = screen.getAllByTestId('peak-row').find((it) => within(it).queryByText('high'));
  expect(row).toHaveTextContent(/^100\.00 MHz-8[01]\.\d dBm · SNR 2[45]\.\d dBhigh$/);
});

test('9. Scanning: a tap on the waterfall at mid-width', async () => {
  const unit = await launchScanning(flatScene(-90));
  await tap('Waterfall', 0.502);
  expect(screen.getByTestId('marker-label')).toHaveTextContent('100.045 MHzM1 -89.8 dBm');
  // From the top of the plot to the label's leader, but for the frequencies between the two views.
  expect(screen.getByTestId('marker-lines').props.d).toBe('M2 0V171M2 189V260');
  unit.scene = flatScene(-70);
  await wait(500);
  expect(screen.getByTestId('marker-label')).toHaveTextContent('100.045 MHzM1 -69.8 dBm');
});

test('10. Export, choosing max hold', async () => {
  const unit = await launchScanning(flatScene(-50));
  unit.scene = flatScene(-90);
  await wait(1000);
  await press('Export');
  await press(screen.getByRole('radio', { name: 'Max hold' }));
  await press('Export CSV');
  const name = 'scan_20270106_090503.csv';
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect([uri, mimeType]).toEqual([`file:///documents/exports/${name}`, 'text/csv']);
  const lines = Array.from(
    { length: 112 },
    (_, bin) => `${(95 + bin * 0.09009).toFixed(6)},-49.8\n`,
  );
  expect(disk.files.get(uri)).toBe(lines.join(''));
  expect(screen.getByTestId('past-export')).toHaveTextContent(/Max hold · 95–105 MHz · 112 points/);
  await press(`Delete ${name}`);
  expect([screen.queryByTestId('past-export'), disk.namesIn('exports')]).toEqual([null, []]);
});

test('11. Scanning, then unplugged', async () => {
  await launchScanning();
  expect(colourOf('trace', 'stroke')).toBe(Colors.trace);
  const frozen = drawn('trace');
  await outside(() => usb().unplug());
  await wait(5000);
  expect(chipText()).toBe('No device');
  expect(drawn('trace')).toEqual(frozen);
  expect(colourOf('trace', 'stroke')).toBe(Colors.stale);
});
