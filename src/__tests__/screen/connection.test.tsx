import { screen, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Colors } from '../../constants/Colors';
import { COMBO, OLD_STANDARD } from '../../services/serial/standIn/personalities';
import { flatScene, noisyScene } from '../../services/serial/standIn/scenes';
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
  setAppState,
  tap,
  toast,
  usb,
  wait,
} from '../support/app';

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
    await wait(200);
    expect([chipText(), colourOf('trace', 'stroke')]).toEqual(['Connected WSUB3G', Colors.stale]);
    await wait(800);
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

test('a slow first frame fills in under a progress bar, and cannot be exported yet', async () => {
  await launchScanning();
  await apply(range('470', '698'));
  await wait(2900);
  expect(drawn('trace').at(-1).x / AXIS_WIDTH).toBeCloseTo(10 / 21, 1);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 48 });
  expect(screen.getByLabelText('Export')).toBeDisabled();
  expect(screen.queryByTestId('strip')).toBeNull();
  await wait(3000);
  expect(screen.getByLabelText('Export')).toBeEnabled();
});
