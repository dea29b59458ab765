import { fireEvent, screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import { COMBO, OLD_STANDARD } from '../../services/standIn/personalities';
import { noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  chipText,
  highest,
  launch,
  launchScanning,
  outside,
  press,
  quit,
  range,
  svgTexts,
  type,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';

const valueOf = (label) => screen.getByLabelText(label).props.value;
const presets = () =>
  screen.getAllByLabelText(/^(FM|UHF|Wi-Fi) /).map((it) => it.props.accessibilityLabel);

test('bad input gets its reason inline, blocks Apply and stays as typed', async () => {
  await launchScanning();
  await press('Settings');
  for (const [label, text, message] of [
    ['Start (MHz)', '', 'Enter a number, such as 470.5'],
    ['Start (MHz)', '10', 'Must be within 15–2700 MHz'],
    ['Stop (MHz)', '2,400', '"2,400" is ambiguous: type 2400 or 2.4'],
    ['Stop (MHz)', '95', 'Must be above the start'],
    ['Stop (MHz)', '95.099', 'The span must be at least 0.1 MHz'],
    ['Smoothing window', '4', 'Use an odd number from 1 to 15'],
    ['Smoothing window', '17', 'Use an odd number from 1 to 15'],
    ['Bias constant', '-1', 'Use a number from 0 to 10'],
    ['Waterfall depth (rows)', '99', 'Use a whole number from 100 to 600'],
    ['Waterfall depth (rows)', '601', 'Use a whole number from 100 to 600'],
    ['Top (dBm)', '-115', 'Must be at least 10 dB above the bottom'],
    ['Bottom (dBm)', '120', 'Use -150 to 40 dBm'],
  ]) {
    const sound = valueOf(label);
    await type({ [label]: text });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Apply')).toBeDisabled();
    expect(valueOf(label)).toBe(text);
    await type({ [label]: sound });
  }
  await type(range(' 470,5 ', '470.6 MHz'));
  await press('Apply');
  expect(screen.getByTestId('span-readout')).toHaveTextContent('470.5–470.6 MHz');
});

test("with no device the family's limits apply, and later the last analyzer's", async () => {
  await launch();
  await press('Settings');
  await type({ 'Stop (MHz)': '7000' });
  expect(screen.getByText('Must be within 0.05–6100 MHz')).toBeOnTheScreen();
  expect(presets()).toHaveLength(3);
  await quit();
  await launchScanning(noisyScene(), OLD_STANDARD);
  await outside(() => usb().unplug());
  await quit();
  await launch();
  await press('Settings');
  await type({ 'Stop (MHz)': '7000' });
  expect(screen.getByText('Must be within 240–960 MHz')).toBeOnTheScreen();
  expect(presets()).toEqual(['UHF TV/mics']);
});

test('a preset fills the range, and the read-out gives bins and sub-bands', async () => {
  await launchScanning();
  await press('Settings');
  await press('FM broadcast');
  expect([valueOf('Start (MHz)'), valueOf('Stop (MHz)')]).toEqual(['87.5', '108']);
  await press('UHF TV/mics');
  expect(screen.getByText('100.0 kHz bins in 21 sub-bands')).toBeOnTheScreen();
  await press('Fine resolution');
  expect(screen.getByText('2054.1 kHz bins in 1 sub-band')).toBeOnTheScreen();
});

test('a combo says which module reaches a range, and switches to the chosen one', async () => {
  await launchScanning();
  await press('Settings');
  await press('WSUB1G 240–960 MHz');
  expect(
    screen.getAllByText(/240–960 MHz. Only the WSUB3G module reaches this range/),
  ).toHaveLength(2);
  await type(range('500', '510'));
  await press('Apply');
  await wait(3500);
  expect(chipText()).toBe('Connected WSUB1G');
});

test('the preview follows the controls before Apply, and the trace after it', async () => {
  await launchScanning();
  await press('Pause');
  await press('Settings');
  const ripples = () =>
    screen
      .getByText(/^Ripple/)
      .props.children.match(/\d\.\d/g)
      .map(Number);
  const [raw, atFive] = ripples();
  expect(atFive).toBeLessThan(raw / 1.4);
  await press('Steady the floor');
  expect(ripples()[1]).toBeLessThan(atFive);
  await press('Steady the floor');
  await type({ 'Smoothing window': '1' });
  expect(ripples()).toEqual([raw, raw]);
  await type({ 'Smoothing window': '15', 'Bias constant': '9' });
  expect(screen.getByText(/^Adds 2.50 dB/)).toBeOnTheScreen();
  expect(highest('trace')).toBeCloseTo(-80.5, 0);
  await press('Keep narrow signals');
  await press('Apply');
  await wait(1000);
  expect(highest('trace')).toBeLessThan(-95);
});

test('Back asks before it drops what was typed', async () => {
  await launch();
  await press('Settings');
  await type({ 'Start (MHz)': '500' });
  fireEvent(screen.UNSAFE_getByType(Modal), 'backButtonPress');
  await press('Keep editing');
  expect(valueOf('Start (MHz)')).toBe('500');
  await press(screen.getByTestId('scrim'));
  await press('Discard');
  expect(screen.getByTestId('span-readout')).toHaveTextContent('470–698 MHz');
});

test('settings and toggles outlast a restart, and frames cause no write', async () => {
  const typed = {
    ...range('88', '108'),
    'Smoothing window': '9',
    'Bias constant': '1.2',
    'Top (dBm)': '-40',
    'Bottom (dBm)': '-110',
    'Waterfall depth (rows)': '150',
  };
  await launchScanning();
  await apply(typed, 'Steady the floor', 'Inferno');
  await press('Density');
  await wait(1000);
  const { changes } = disk;
  await wait(3000);
  expect(disk.changes).toBe(changes);

  await quit();
  await launch();
  expect(svgTexts('axes')).toEqual(expect.arrayContaining(['-40', '-110', '88']));
  expect(screen.getByLabelText('Density')).toBeChecked();
  await press('Settings');
  expect(Object.keys(typed).map(valueOf)).toEqual(Object.values(typed));
  expect(screen.getByLabelText('Steady the floor')).toBeChecked();
  expect(screen.getByLabelText('Inferno')).toBeChecked();
});

test('settings that cannot be saved say so', async () => {
  await launch();
  disk.failsAfter = 0;
  await press('Density');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Settings could not be saved/);
});

test('a combo offers a preset that only its other module reaches, and switches for it', async () => {
  await launchScanning(noisyScene(), { ...COMBO, activeModule: 0 });
  await press('Settings');
  expect(screen.getByText('Receiver module')).toBeOnTheScreen();
  await press('UHF TV/mics');
  expect(screen.getByLabelText('WSUB1G 240–960 MHz')).toBeChecked();
  await press('Wi-Fi 2.4 GHz');
  await press('Apply');
  await wait(4000);
  expect([chipText(), screen.getByTestId('span-readout').props.children]).toEqual([
    'Connected WSUB3G',
    '2400–2500 MHz',
  ]);
});

test("other scripts' digits, typographic dashes and direction marks are read, and a superscript is not", async () => {
  await launchScanning();
  await press('Settings');
  await type({ ...range('470²', '\u200f٤٨٠٫٥\u200e'), 'Top (dBm)': '—३०' });
  expect(screen.getAllByText(/^Enter a number/)).toHaveLength(1);
  await type({ 'Start (MHz)': '\u202a۴۷۰\u202c' });
  await press('Apply');
  expect(screen.getByTestId('span-readout')).toHaveTextContent('470–480.5 MHz');
  const key = screen.getAllByTestId('waterfall-key').map((it) => it.props.children);
  expect(key).toEqual(['dBm\n-30', '-120']);
});
