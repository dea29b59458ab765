// Stands in for the phone's native modules. Everything above them is the real app.

jest.mock('../../../modules/usb-serial', () => {
  const removals = [];
  const usbSerial = {
    addListener(name, listener) {
      removals.push(usbSerial.standIn.on(name, (value) => listener({ value })));
      return { remove: removals.at(-1) };
    },
    /** The process has ended. */
    forgetListeners: () => removals.splice(0).forEach((remove) => remove()),
  };
  for (const call of [
    'list',
    'hasPermission',
    'requestPermission',
    'open',
    'write',
    'close',
    'closeAfter',
  ]) {
    usbSerial[call] = (...parts) => usbSerial.standIn[call](...parts);
  }
  return { usbSerial };
});
jest.mock('expo-file-system', () => jest.requireActual('./disk'));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => undefined),
  OrientationLock: { LANDSCAPE: 5 },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.json').expo }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
