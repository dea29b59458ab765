import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, DeviceEventEmitter, Dimensions, Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '../../../App';
import { usbSerial } from '../../../modules/usb-serial';
import { CROWDED_UHF } from '../../../testkit/scenes';
import { systemClock } from '../../services/clock';
import { COMBO } from '../../services/standIn/personalities';
import { noisyScene, TONE_SCENE } from '../../services/standIn/scenes';
import { StandIn } from '../../services/standIn/standIn';
import { useSavedStore } from '../../store/saved/savedStore';
import { useScanStore } from '../../store/scan/scanStore';
import { useShieldStore } from '../../store/shieldStore';
import { useToastStore } from '../../store/views/toastStore';
import { useViewStore } from '../../store/views/viewStore';
import { disk } from './disk';

/** The width of the frequency axis in a window 915 wide. */
export const AXIS_WIDTH = 853;
export const usb = () => usbSerial.standIn;

// Reanimated does not run under jest, so an open drawer keeps the flag that hides it.
configure({ defaultIncludeHiddenElements: true });

let consoleError;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 5, 0) });
  jest.clearAllMocks();
  // react-native-modal still uses InteractionManager, which warns.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  consoleError = jest.spyOn(console, 'error');
  usbSerial.standIn = new StandIn(systemClock);
  disk.reset();
});

afterEach(async () => {
  await quit();
  jest.clearAllTimers();
  expect(consoleError).not.toHaveBeenCalled();
});

/** Lets time pass, drawing as it goes. */
export async function wait(ms = 0) {
  do await act(() => jest.advanceTimersByTimeAsync(Math.min(ms, 250)));
  while ((ms -= 250) > 0);
}

/** Something happens outside the app. */
export async function outside(event) {
  act(() => void event());
  await wait();
}

let app;

/** Starts the app as a new process would: with nothing but the disk. */
export async function launch(width = 915, fontScale = 1) {
  const { files, failsAfter, failingReads } = disk;
  Object.assign(disk, { files: new Map(), failsAfter: Infinity, failingReads: 0 });
  const stores = [useSavedStore, useScanStore, useViewStore, useShieldStore, useToastStore];
  for (const store of stores) store.setState(store.getInitialState(), true);
  Object.assign(disk, { files, failsAfter, failingReads });
  useToastStore.setState({ toasts: [] });
  useSavedStore.persist.rehydrate();

  const window = { width, height: 412, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
  app = render(<App />);
  await wait();
  fireEvent(screen.getByTestId('chart'), 'layout', {
    nativeEvent: { layout: { width: width - 12, height: 348 } },
  });
  await wait();
}

export async function quit() {
  app?.unmount();
  app = undefined;
  await jest.advanceTimersByTimeAsync(10_000);
  usbSerial.forgetListeners();
}

/** Launches, plugs in a 3G Combo that is on 95-105 MHz, and scans for a while. */
export async function launchScanning(scene = noisyScene(TONE_SCENE), personality = COMBO) {
  await launch();
  const unit = usb().plugIn(personality, scene);
  await wait(2000);
  return unit;
}

/** Takes a label or an element. */
export async function press(target) {
  fireEvent.press(typeof target === 'string' ? screen.getByLabelText(target) : target);
  // A sheet fills after its first paint.
  for (let paint = 0; paint < 2; paint++) await wait(40);
}

export async function type(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function apply(fields, ...taps) {
  await press('Settings');
  await type(fields);
  for (const label of [...taps, 'Apply']) await press(label);
}

export const range = (start, stop) => ({ 'Start (MHz)': start, 'Stop (MHz)': stop });

export async function gesture(testId, ...events) {
  const steps = [
    { state: State.BEGAN },
    ...events.map((it) => ({ state: State.ACTIVE, ...it })),
    { state: State.END, ...events.at(-1) },
  ];
  await outside(() => fireGestureHandler(getByGestureTestId(testId), steps));
}

export const tap = (view, share) => gesture(`${view} tap`, { x: share * AXIS_WIDTH });

export async function setAppState(state) {
  const { calls } = AppState.addEventListener.mock;
  await outside(() => calls.forEach(([name, listener]) => name === 'change' && listener(state)));
}

export const chipText = () => screen.getByTestId('connection-chip').props.accessibilityLabel;

export function svgTexts(testId) {
  const spans = screen.getByTestId(testId).findAll((node) => node.type === 'RNSVGTSpan');
  return spans.map((node) => node.props.content);
}

/** A drawn line's points, with y turned back into dBm in the default amplitude window. */
export function drawn(testId) {
  let x;
  return [...screen.getByTestId(testId).props.d.matchAll(/[ML]([\d.]+) ([\d.]+)|V([\d.]+)/g)].map(
    (it) => {
      x = Number(it[1] ?? x);
      return { x, dbm: -20 - (100 * (Number(it[2] ?? it[3]) - 16)) / 171 };
    },
  );
}

export const highest = (testId) => Math.max(...drawn(testId).map(({ dbm }) => dbm));

export function colourOf(testId, part) {
  return `#${(screen.getByTestId(testId).props[part].payload & 0xffffff).toString(16).padStart(6, '0')}`;
}

export const toast = () => screen.queryByTestId('toast');

export async function undo() {
  await press(screen.getByText('Undo'));
}

/** Exports through the sheet, and gives the file's lines as numbers. */
export async function exported(source) {
  await press('Export');
  await press(screen.getByRole('radio', { name: source }));
  await press('Export CSV');
  await press('Close');
  const lines = disk.files.get(shareAsync.mock.calls.at(-1)[0]).trimEnd().split('\n');
  return lines.map((line) => line.split(',').map(Number));
}

/** Every path of a layer, as its colour and outline. */
export function pathsIn(testId) {
  return screen
    .queryAllByTestId(testId)
    .flatMap((layer) => layer.findAll((node) => node.type === 'RNSVGPath'))
    .map(({ props }) => ({ colour: props.stroke.payload & 0xffffff, d: props.d }));
}

/** Android's Back button. A sheet is a window of its own, which then gets it alone. True if the app was left. */
export async function back() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue().mockClear();
  const window = screen.UNSAFE_queryByType(Modal);
  await outside(() =>
    window ? window.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await wait(500);
  return exitApp.mock.calls.length > 0;
}

/** Scans 470-698 MHz on a 3G Combo, up to the end of its first frame. */
export async function launchOnUhf(air = CROWDED_UHF) {
  await launch();
  await apply({}, 'UHF TV/mics');
  const unit = usb().plugIn(COMBO, noisyScene(air));
  await wait(6750);
  return unit;
}

export const shareOfUhf = (mhz) => (mhz - 470) / 228;

/** The first line of each marker's label or each row of the peak table. */
export const frequenciesOf = (testId) =>
  screen
    .queryAllByTestId(testId)
    .map((it) => it.findAll((node) => node.type === 'Text')[0].props.children);
