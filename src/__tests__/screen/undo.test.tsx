import { screen } from '@testing-library/react-native';
import { mhz } from '../../../testkit/scenes';
import { COMBO, OLD_STANDARD, PLUS } from '../../services/standIn/personalities';
import { flatScene, noisyScene } from '../../services/standIn/scenes';
import {
  apply,
  drawn,
  highest,
  launch,
  launchOnUhf,
  launchScanning,
  outside,
  press,
  quit,
  range,
  tap,
  toast,
  undo,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';

const readout = () => screen.getByTestId('span-readout').props.children;
const savedConfig = () =>
  JSON.parse(disk.files.get('file:///documents/settings/state.json')).state.lastConfig;
const holdsBurst = () => highest('max-hold') > -62;

/** Over 30 s of UHF on a 3G Combo, whose max hold alone still shows a microphone. */
async function longScan() {
  const unit = await launchOnUhf({ carriers: [{ freqHz: 480e6, levelDbm: -60 }] });
  await press('Max hold');
  unit.scene = noisyScene();
  await wait(25_000);
}

async function plugIn(personality) {
  await outside(() => usb().plugIn(personality, noisyScene()));
  await wait(3000);
}

describe('the Undo of a new scan', () => {
  test('leaves a palette and a Top that came later, and lasts 10 s', async () => {
    await longScan();
    await apply(range('500', '510'));
    await apply({ 'Top (dBm)': '-30' }, 'Grey');
    await wait(9000);
    await undo();
    expect(savedConfig()).toMatchObject({ span: mhz(470, 698), palette: 'grey', ampTopDbm: -30 });
    await apply(range('500', '510'));
    await wait(10_500);
    expect(toast()).toBeNull();
  });

  test('takes back a Top of its own Apply only with the Bottom that it had', async () => {
    await longScan();
    await apply({ ...range('500', '510'), 'Top (dBm)': '20' }, 'Grey');
    await apply({ 'Bottom (dBm)': '-10' });
    await undo();
    expect(savedConfig()).toMatchObject({ palette: 'viridis', ampTopDbm: 20, ampBottomDbm: -10 });
  });

  test.each([
    ['while the new one runs', false],
    ['while the analyzer is slow to answer', true],
  ])('brings a paused scan back paused, with its trace, %s', async (_, isSilent) => {
    await longScan();
    await press('Pause');
    const trace = drawn('trace');
    await apply(range('500', '510'));
    usb().isSilent = isSilent;
    await wait(5000);
    await undo();
    usb().isSilent = false;
    await wait(7000);
    expect([drawn('trace'), screen.queryByLabelText('Play') !== null]).toEqual([trace, true]);
    await press('Play');
    await wait(3000);
    expect([holdsBurst(), readout()]).toEqual([true, '470–698 MHz']);
    expect(drawn('trace')).not.toEqual(trace);
  });

  test("on another model takes the settings back, and the first model's scan still resumes", async () => {
    await longScan();
    await outside(() => usb().unplug());
    await apply({ 'Smoothing window': '15' });
    await plugIn(PLUS);
    await undo();
    await outside(() => (usb().analyzer.scene = flatScene(-90)));
    await wait(11_000);
    // The bias is 0.24 dB at window 5, and 0.4 at 15.
    expect([savedConfig().smoothWindow, screen.getByText(/^Floor/).props.children]).toEqual([
      5,
      'Floor -89.8 dBm',
    ]);
    await plugIn(COMBO);
    expect(holdsBurst()).toBe(true);
  });

  test("is offered for the first model's long scan when a preset is applied on another, and when it is back", async () => {
    await longScan();
    await plugIn(PLUS);
    expect(toast()).toBeNull();
    await apply({}, 'FM broadcast');
    expect(toast()).toHaveTextContent(/A new scan has begun/);
    await press('Dismiss');
    await plugIn(COMBO);
    expect([holdsBurst(), readout()]).toEqual([false, '87.5–108 MHz']);
    await undo();
    await wait(1000);
    expect([holdsBurst(), readout()]).toEqual([true, '470–698 MHz']);
  });
});

test('unplugged, FM and then the old span again resume the scan, with no word of FM', async () => {
  await longScan();
  await outside(() => usb().unplug());
  await apply({}, 'FM broadcast');
  await apply({}, 'UHF TV/mics');
  expect(toast()).toBeNull();
  await plugIn(COMBO);
  expect([holdsBurst(), toast()]).toEqual([true, null]);
});

test("a reset's Undo is withdrawn when its scan gives way", async () => {
  await launchOnUhf();
  await apply(range('500', '510'), 'Reset max hold');
  expect(toast()).toBeNull();
});

test('of many resets, the newest five can be undone', async () => {
  await launchOnUhf();
  await apply({}, ...Array(12).fill('Reset density'));
  for (let count = 0; count < 5; count++) await undo();
  expect(toast()).toBeNull();
});

describe('Apply checks and saves only what was touched', () => {
  test('a saved span that the last analyzer cannot reach does not block a palette', async () => {
    await launch();
    await apply({}, 'Wi-Fi 2.4 GHz');
    await plugIn(OLD_STANDARD);
    await outside(() => usb().unplug());
    await quit();
    await launch();
    await apply({}, 'Grey');
    expect(savedConfig()).toMatchObject({ span: mhz(2400, 2500), palette: 'grey' });
  });

  test("on a fresh install, the first scan is still on the analyzer's own span", async () => {
    await launch();
    await apply({}, 'Grey');
    await apply({ 'Smoothing window': '7' });
    await plugIn(COMBO);
    expect(readout()).toBe('95–105 MHz');
  });

  test('on a fallback span, a new window keeps the markers and repeats no toast', async () => {
    await launchScanning();
    await apply({}, 'Wi-Fi 2.4 GHz');
    await plugIn(PLUS);
    expect(toast()).toHaveTextContent(/cannot reach/);
    await press('Dismiss');
    await tap('Spectrum', 0.5);
    await apply({ 'Smoothing window': '7' });
    await wait(2000);
    expect([screen.queryAllByTestId('marker-label').length, toast()]).toEqual([1, null]);
    expect(savedConfig()).toMatchObject({ span: mhz(2400, 2500), smoothWindow: 7 });
  });
});

test('with a toast over the title, the sheet still says that Apply starts a new scan', async () => {
  await launchOnUhf();
  await press('Settings');
  for (const label of ['FM broadcast', 'Reset max hold']) await press(label);
  const header = screen.getByText('Scan settings').parent.parent.parent;
  const note = screen.getByText(/^Apply starts a new scan/);
  expect(header.findAll((node) => node === note)).toEqual([]);
});
