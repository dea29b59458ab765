import { screen } from '@testing-library/react-native';
import { mean } from '../../services/spectrum/maths/statistics';
import { flatScene, NOISE_DBM, noisyScene } from '../../services/standIn/scenes';
import {
  drawn,
  launch,
  launchOnUhf,
  launchScanning,
  outside,
  press,
  quit,
  type,
  usb,
  wait,
} from '../support/app';

const constant = () => screen.getByLabelText('Bias constant').props.value;
const noisePower = () => screen.getByText(/^Mean noise power/).props.children;

async function measure() {
  await press('Measure');
  await wait(4600);
}

async function meanOfTrace() {
  const levels = [];
  for (let look = 0; look < 20; look++) {
    await wait(250);
    levels.push(...drawn('trace').map(({ dbm }) => dbm));
  }
  return mean(levels);
}

test('the mean noise power ignores the smoothing, and the distance from it follows the constant', async () => {
  await launchScanning();
  await wait(3000);
  await press('Pause');
  await press('Settings');
  await wait(2000);
  const [, power] = noisePower().match(
    /^Mean noise power: (\S+) dBm\. The trace lies 0\.[34] dB under it\.$/,
  );
  expect(Math.abs(Number(power) - NOISE_DBM)).toBeLessThanOrEqual(0.3);
  await type({ 'Smoothing window': '15', 'Bias constant': '2' });
  for (const label of ['Keep narrow signals', 'Steady the floor']) await press(label);
  expect(noisePower()).toMatch(new RegExp(`${power} dBm. The trace lies 1.[45] dB over it`));
});

test('a measured bias stays right at another window and after a restart, until one is typed', async () => {
  await launchScanning(noisyScene());
  await press('Settings');
  await type({ 'Smoothing window': '3' });
  await measure();
  expect(noisePower()).toMatch(/lies (on|0\.1 dB \w+) it/);
  const atThree = Number(constant());
  await press('Apply');
  await quit();
  await launch();
  await press('Settings');
  expect(screen.getByText('The constant was measured, and follows the window.')).toBeOnTheScreen();
  await type({ 'Smoothing window': '15' });
  expect(Number(constant())).toBeLessThan(atThree / 2);
  await press('Apply');
  await wait(1000);
  expect(Math.abs((await meanOfTrace()) - NOISE_DBM)).toBeLessThan(0.25);

  await press('Settings');
  await type({ 'Bias constant': '0.7' });
  await press('Apply');
  await press('Settings');
  await type({ 'Smoothing window': '5' });
  expect(constant()).toBe('0.7');
});

test("Undo after two measurements returns to the user's own value, and typing ends the note", async () => {
  await launchScanning();
  await press('Settings');
  await type({ 'Bias constant': '1,7' });
  await press('Measure');
  await wait(2300);
  expect(screen.getByText(/^Measuring the noise: 5\d%/)).toBeOnTheScreen();
  await wait(2300);
  // A median of 5 of the stand-in's noise lies 0.55 dB under its mean power.
  expect(Number(constant())).toBeCloseTo(0.55 / 0.594, 0.5);
  await measure();
  await press('Undo');
  expect(constant()).toBe('1,7');
  await measure();
  expect(screen.getByText(`Measured ${constant()}. Apply keeps it.`)).toBeOnTheScreen();
  await type({ 'Bias constant': '2' });
  expect([screen.queryByText(/^Measured/), constant()]).toEqual([null, '2']);
});

test('Apply during a measurement asks first', async () => {
  await launchScanning();
  await press('Settings');
  for (const label of ['Measure', 'Apply', 'Keep measuring', 'Apply']) await press(label);
  expect(screen.getByText('Apply without the measurement?')).toBeOnTheScreen();
  await wait(4600);
  expect(screen.queryByText('Apply without the measurement?')).toBeNull();
  expect(screen.getByText(/^Measured/)).toBeOnTheScreen();
  for (const label of ['Measure', 'Apply', 'Apply without it']) await press(label);
  expect(screen.queryByText('Scan settings')).toBeNull();
});

test('Measure says why it cannot, and changes nothing', async () => {
  await launchScanning(flatScene(-105.5));
  await press('Settings');
  await measure();
  expect(screen.getByText(/clamps its noise floor/)).toBeOnTheScreen();
  await press('Measure');
  await outside(() => usb().unplug());
  expect(screen.getByText('Measuring needs a running scan.')).toBeOnTheScreen();
  expect([constant(), noisePower()]).toEqual(['0.4', 'Mean noise power: unknown']);
});

test('Measure at window 1 says that this window takes no bias', async () => {
  await launchScanning();
  await press('Settings');
  await type({ 'Smoothing window': '1' });
  await measure();
  expect(screen.getByText(/^This window takes no bias/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Measured/)).toBeNull();
});

test('gaps between TV channels that a wide window fills in do not count as ripple', async () => {
  await launchOnUhf();
  await press('Settings');
  await type({ 'Smoothing window': '9' });
  const [raw, smoothed] = screen.getByText(/^Ripple/).props.children.match(/\d\.\d/g);
  expect(raw / smoothed).toBeGreaterThan(2);
});
