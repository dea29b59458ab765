import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Keyboard, Modal, TextInput } from 'react-native';
import { Colors } from '../../constants/Colors';
import { COMBO } from '../../services/standIn/personalities';
import { noisyScene } from '../../services/standIn/scenes';
import {
  back,
  chipText,
  colourOf,
  drawn,
  launch,
  launchScanning,
  outside,
  press,
  setAppState,
  toast,
  type,
  usb,
  wait,
} from '../support/app';

describe('Back', () => {
  test('closes the More menu, then the peak table, and only then the app', async () => {
    await launch(640);
    await press('More');
    await wait(500);
    expect([await back(), screen.queryByLabelText('Density')]).toEqual([false, null]);
    await press('Peak table');
    expect([await back(), screen.queryByText('Sort by')]).toEqual([false, null]);
    expect(await back()).toBe(true);
  });

  test('closes a question before the sheet under it', async () => {
    await launch();
    await press('About');
    await press('RF Explorer website');
    await back();
    expect([screen.queryByText('Leave the app?'), screen.queryByText('Privacy') !== null]).toEqual([
      null,
      true,
    ]);
    await back();
    await press('Settings');
    await type({ 'Start (MHz)': '500' });
    await back();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await back();
    expect([
      screen.queryByText('Discard your changes?'),
      screen.getByLabelText('Start (MHz)').props.value,
    ]).toEqual([null, '500']);
  });
});

describe('USB permission', () => {
  async function plugInUnanswered() {
    await launch();
    const prompt = jest
      .spyOn(usb(), 'requestPermission')
      .mockReturnValueOnce(new Promise(() => undefined));
    usb().plugIn(COMBO, noisyScene());
    await wait(100);
    return prompt;
  }

  async function allowInAndroidsOwnDialog() {
    await setAppState('background');
    usb().isPermitted = true;
    await setAppState('active');
    await wait(1000);
  }

  test("that was denied in the app's prompt and allowed in Android's own counts", async () => {
    await launch();
    usb().grantsPermission = false;
    usb().plugIn(COMBO, noisyScene());
    await wait(100);
    expect(toast()).toHaveTextContent(/USB permission denied/);
    await allowInAndroidsOwnDialog();
    expect([chipText(), toast()]).toEqual(['Connected WSUB3G', null]);
  });

  test("that was allowed in Android's own dialog counts while the app's prompt is unanswered", async () => {
    await plugInUnanswered();
    await allowInAndroidsOwnDialog();
    expect(chipText()).toBe('Connected WSUB3G');
  });

  test('can be asked for again while it is pending', async () => {
    const prompt = await plugInUnanswered();
    expect(chipText()).toBe('Connecting');
    expect(screen.getByText('Waiting for USB permission')).toBeOnTheScreen();
    await press('Retry');
    await wait(1000);
    expect([chipText(), prompt.mock.calls.length]).toEqual(['Connected WSUB3G', 2]);
  });
});

test('a trip to the share sheet hands the analyzer back, and leaves a paused trace in colour', async () => {
  const unit = await launchScanning();
  await press('Pause');
  const frozen = drawn('trace');
  let closeShareSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));
  await press('Export');
  await press('Export CSV');
  await setAppState('background');
  await wait(3000);
  expect([unit.isOnHold, usb().isOpen]).toEqual([true, false]);
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
  closeShareSheet();
  await setAppState('active');
  await wait(3000);
  expect(screen.getByLabelText('Export CSV')).toBeEnabled();
  await press('Close');
  expect([colourOf('trace', 'stroke'), drawn('trace'), chipText()]).toEqual([
    Colors.trace,
    frozen,
    'Connected WSUB3G',
  ]);
  await press('Play');
  await wait(1000);
  expect(drawn('trace')).not.toEqual(frozen);
});

test('no input lets the keyboard take the whole screen', async () => {
  await launchScanning();
  const flags = [];
  for (const [open, close] of [
    ['Settings', 'Cancel'],
    ['Export', 'Close'],
  ]) {
    await press(open);
    flags.push(
      ...screen.UNSAFE_getAllByType(TextInput).map(({ props }) => props.disableFullscreenUI),
    );
    await press(close);
  }
  expect(flags).toEqual(Array(8).fill(true));
});

test('at the largest text size, controls move to the menu to leave their captions room', async () => {
  await launch(800, 2);
  await press('More');
  expect(screen.getByLabelText('Noise line')).toBeOnTheScreen();
});

test('while the More menu is open, no touch reaches the chart', async () => {
  await launch(640);
  await press('More');
  expect(screen.getByTestId('chart')).toHaveStyle({ pointerEvents: 'none' });
  await back();
  expect(screen.getByTestId('chart')).not.toHaveStyle({ pointerEvents: 'none' });
});

test('each question puts the keyboard away first', async () => {
  await launchScanning();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Settings');
  await type({ 'Start (MHz)': '96' });
  await back();
  expect(dismiss).toHaveBeenCalledTimes(1);
  for (const label of ['Keep editing', 'Measure', 'Apply']) await press(label);
  expect(dismiss).toHaveBeenCalledTimes(2);
});

test('the view that greys the waterfall is never flattened, so its strips keep their bitmaps', async () => {
  await launchScanning();
  await outside(() => usb().unplug());
  const [greyed] = screen
    .getByLabelText('Waterfall')
    .findAll(({ props }) => props.style?.opacity < 1);
  expect(greyed.props.collapsable).toBe(false);
});

test('a tap that opens a view shields its spot, and neither a plain action nor Back does', async () => {
  await launch();
  const touch = (label) =>
    fireEvent(screen.getByLabelText(label), 'startShouldSetResponderCapture', {
      nativeEvent: { pageX: 9, pageY: 9 },
    });
  const isShielded = () => screen.queryAllByTestId('tap-shield').length > 0;
  const seen = [];
  for (const label of ['Settings', 'FM broadcast']) {
    touch(label);
    await press(label);
    seen.push(isShielded());
    await wait(600);
  }
  await outside(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect([...seen, isShielded()]).toEqual([true, false, false]);
});

test('a denial says so once: in its toast, and after that in the hint', async () => {
  await launch();
  usb().grantsPermission = false;
  usb().plugIn(COMBO, noisyScene());
  for (const [ms, hasToast] of [
    [100, true],
    [6000, false],
  ]) {
    await wait(ms);
    const counts = [/USB permission denied/, 'Retry'].map((it) => screen.getAllByText(it).length);
    expect([...counts, toast() !== null]).toEqual([1, 1, hasToast]);
  }
});
