import { screen, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Colors } from '../../constants/Colors';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/standIn/personalities';
import { flatScene, noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  AXIS_WIDTH,
  chipText,
  colourOf,
  drawn,
  frequenciesOf,
  highest,
  launchOnUhf,
  shareOfUhf,
  launch,
  launchScanning,
  outside,
  press,
  range,
  setAppState,
  tap,
  toast,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';

test('an analyzer plugged in before launch is scanned', async () => {
  usb().plugIn(COMBO, noisyScene());
  await launch();
  await wait(1000);
  expect(chipText()).toBe('Connected WSUB3G');
  expect(screen.getByTestId('span-readout')).toHaveTextContent('95–105 MHz');
  expect(toast()).toBeNull();
});

test('a denial shows a toast whose Retry asks again', async () => {
  await launch();
  usb().grantsPermission = false;
  usb().plugIn(COMBO, noisyScene());
  await wait(500);
  expect(within(toast()).getByText('USB permission denied')).toBeTruthy();
  expect(chipText()).toBe('No device');
  usb().grantsPermission = true;
  await press(within(toast()).getByText('Retry'));
  await wait(1000);
  expect([chipText(), toast()]).toEqual(['Connected WSUB3G', null]);
});

test('"Link unstable" takes more than 50 malformed lines in 10 s', async () => {
  await launchScanning();
  const inject = async (count, line = '#garbage') => {
    usb().injectLines(...Array(count).fill(line));
    await wait(100);
  };
  await inject(50);
  await inject(60, 'RF Explorer 01.34 27-Apr-22 01.04.05');
  await wait(10_000);
  await inject(50);
  expect(toast()).toBeNull();
  await inject(1);
  expect(toast()).toHaveTextContent(/Link unstable/);
  await wait(5500);
  expect([chipText(), toast()]).toEqual(['Connected WSUB3G', null]);
});

test('Pause freezes the trace and lets the screen sleep, and Play goes on', async () => {
  await launchScanning();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await press('Pause');
  const frozen = drawn('trace');
  await wait(1000);
  expect(drawn('trace')).toEqual(frozen);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  await press('Play');
  expect(colourOf('trace', 'stroke')).toBe(Colors.stale);
  await wait(1000);
  expect(drawn('trace')).not.toEqual(frozen);
});

describe.each([
  ['a replug', () => outside(() => usb().unplug()), () => outside(() => usb().replug())],
  ['the background', () => setAppState('background'), () => setAppState('active')],
])('after %s', (_, leave, comeBack) => {
  test('the scan resumes with its history, greyed until there is a new frame', async () => {
    const unit = await launchScanning(flatScene(-50));
    await press('Max hold');
    await tap('Spectrum', 0.3);
    await leave();
    unit.scene = flatScene(-90);
    await wait(2000);
    expect([
      usb().isOpen,
      screen.getByLabelText('Export').props.accessibilityState.disabled,
    ]).toEqual([false, false]);
    await comeBack();
    await wait(100);
    expect(colourOf('trace', 'stroke')).toBe(Colors.stale);
    await wait(900);
    expect(chipText()).toBe('Connected WSUB3G');
    expect(colourOf('trace', 'stroke')).toBe(Colors.trace);
    expect([highest('trace'), highest('max-hold')].map(Math.round)).toEqual([-90, -50]);
    expect(screen.getAllByTestId('strip').length).toBeGreaterThan(1);
    expect(screen.getByTestId('marker-label')).toBeOnTheScreen();
  });
});

test('another analyzer that cannot reach the span starts afresh on its own, with a toast', async () => {
  await launchScanning(flatScene(-50));
  await press('Max hold');
  await tap('Spectrum', 0.3);
  await outside(() => usb().plugIn(OLD_STANDARD, flatScene(-90)));
  await wait(1000);
  expect(toast()).toHaveTextContent(/WSUB1G cannot reach 95–105 MHz/);
  expect(screen.getByTestId('span-readout')).toHaveTextContent('430–439.911 MHz');
  expect(Math.round(highest('max-hold'))).toBe(-90);
  expect(screen.queryByTestId('marker-label')).toBeNull();
});

test('a slow first frame fills in behind the cursor, and cannot be exported yet', async () => {
  await launchScanning();
  await apply(range('470', '698'));
  await wait(3000);
  const now = screen.getByLabelText('Frame progress').props['aria-valuenow'];
  expect([now > 40, now < 55]).toEqual([true, true]);
  expect(drawn('trace').at(-1).x / AXIS_WIDTH).toBeCloseTo(now / 100, 1.7);
  expect(screen.getByLabelText('Export')).toBeDisabled();
  expect(screen.queryByTestId('strip')).toBeNull();
  await wait(3000);
  expect(screen.getByLabelText('Export')).toBeEnabled();
});

test('on a later pass a new carrier is flagged, listed, marked and held within 0.5 s of its sweep', async () => {
  const unit = await launchOnUhf({});
  await press('Max hold');
  await tap('Spectrum', shareOfUhf(520));
  await press('Peak table');
  const scene = noisyScene({ carriers: [{ freqHz: 520e6, levelDbm: -60 }] });
  let isSwept = false;
  unit.scene = (bins) => ((isSwept ||= bins.startHz === 514.4e6), scene(bins));
  while (!isSwept) await wait(10);
  await wait(110 + 490);
  expect(frequenciesOf('peak-row')).toContain('520.00 MHz');
  expect(screen.getByTestId('flags-medium').props.d).toMatch(/^M187\.1 /);
  expect(screen.getByTestId('marker-label')).toHaveTextContent(
    '520.000 MHzM1 -60.0 dBmMax -60.0 dBm',
  );
  expect([highest('trace'), highest('max-hold')].map(Math.round)).toEqual([-60, -60]);
});

test('after a replug, what has not been swept again stays grey', async () => {
  await launchOnUhf();
  await outside(() => usb().replug());
  await wait(3400);
  expect([colourOf('trace', 'stroke'), colourOf('old-trace', 'stroke')]).toEqual([
    Colors.trace,
    Colors.stale,
  ]);
  expect(drawn('trace').at(-1).x / AXIS_WIDTH).toBeCloseTo(0.5, 0.7);
  await wait(3000);
  expect(screen.queryByTestId('old-trace')).toBeNull();
});

test('the conditions are one line, with the attenuator when it is on', async () => {
  await launchOnUhf();
  expect(screen.getByText('RBW 120 kHz · 100 kHz bins · 5.7 s a frame')).toBeOnTheScreen();
  await outside(() => usb().plugIn(PLUS, noisyScene()));
  await wait(6000);
  expect(
    screen.getByText('30 dB attenuator · RBW 120 kHz · 100 kHz bins · 5.2 s a frame'),
  ).toBeOnTheScreen();
});

test.each([
  [4, "Analyzer's max hold on"],
  [2, "Analyzer's average on"],
])(
  'a unit that stays on calculator %d is scanned, and the conditions say so',
  async (calculator, words) => {
    await launchScanning(flatScene(-60), { ...COMBO, calculator, ignores: ['C+'] });
    await wait(3000);
    expect(
      screen.getByText(`${words} · RBW 109 kHz · 90.1 kHz bins · 0.11 s a frame`),
    ).toBeOnTheScreen();
    expect([colourOf('trace', 'stroke'), Math.round(highest('trace'))]).toEqual([
      Colors.trace,
      -60,
    ]);
  },
);

test('while writes fail and sweeps still arrive, the trace is grey, with no frame time, and says why', async () => {
  await launchOnUhf();
  usb().failingWrites = Infinity;
  await wait(3500);
  expect([colourOf('trace', 'stroke'), chipText()]).toEqual([Colors.stale, 'Connecting']);
  expect(screen.getByText('RBW 120 kHz · 100 kHz bins')).toBeOnTheScreen();
  await wait(10_000);
  expect(screen.getByText('Commands could not be sent to the analyzer')).toBeOnTheScreen();
  usb().failingWrites = 0;
  await wait(3000);
  expect([colourOf('trace', 'stroke'), chipText()]).toEqual([Colors.trace, 'Connected WSUB3G']);
});

test('a module switch shows Connecting, and then the new module', async () => {
  await launchScanning();
  await apply(range('500', '510'), 'WSUB1G 240–960 MHz');
  await wait(500);
  expect(chipText()).toBe('Connecting');
  await wait(2500);
  expect(chipText()).toBe('Connected WSUB1G');
});

test('while damage costs sweeps, "Link unstable" stays up with its advice', async () => {
  await launchScanning();
  let sweeps = 0;
  usb().tamper = (bytes) =>
    bytes[0] === 0x24 && sweeps++ % 10 === 0 ? bytes.toSpliced(50, 1) : bytes;
  await wait(12_000);
  expect(screen.getByText('Link unstable')).toBeOnTheScreen();
  await press(screen.getByText('Link unstable'));
  expect(screen.getByText(/shorter cable.*some may be wrong/)).toBeOnTheScreen();
  expect([chipText(), toast()]).toEqual(['Connected WSUB3G', null]);
  usb().tamper = (bytes) => bytes;
  await wait(11_000);
  expect(screen.queryByText('Link unstable')).toBeNull();
});

test('the error card and About share the connection report, and only the newest is kept', async () => {
  await launch();
  usb().isSilent = true;
  usb().plugIn(COMBO, noisyScene());
  await wait(9500);
  await press('Share report');
  await outside(() => usb().unplug());
  await wait(1000);
  await press('About');
  await press('Share report');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  const [uri, { mimeType }] = shareAsync.mock.calls[1];
  expect([disk.namesIn('reports'), mimeType]).toEqual([
    ['connection_report_20270106_090510.json'],
    'application/json',
  ]);
  expect(JSON.parse(disk.files.get(uri))).toMatchObject({
    app: 'RF Spectrum Companion 1.2.0',
    log: expect.arrayContaining([expect.stringContaining('now failed (No response')]),
  });
});

test('with no device, a second line names the analyzer and its speed', async () => {
  await launch();
  expect(
    screen.getByText('Switch the RF Explorer on, with its USB speed at 500 kbps.'),
  ).toBeOnTheScreen();
});
