import { screen } from '@testing-library/react-native';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { flatScene } from '../../services/standIn/scenes';
import {
  apply,
  launch,
  launchScanning,
  outside,
  press,
  quit,
  range,
  type,
  usb,
  wait,
} from '../support/app';
import { disk } from '../support/disk';

const pathOf = (name) => `file:///documents/exports/${name}`;
const rows = () => screen.queryAllByTestId('past-export');

async function exportAs(name) {
  await type({ 'File name': name });
  await press('Export CSV');
}

beforeEach(async () => {
  await launchScanning(flatScene(-90));
});

test('the trace is exported in dBm in SNR mode too, and while unplugged', async () => {
  await press('Mode: dBm');
  await outside(() => usb().unplug());
  await press('Export');
  await exportAs('hall');
  expect(disk.files.get(pathOf('hall.csv'))).toMatch(/^95\.000000,-89\.8\n95\.090090,-89\.8\n/);
});

test('frequencies at 2.4 GHz are exact, and fine bins can be merged into 25 kHz steps', async () => {
  await press('Export');
  expect(screen.queryByText(/25 kHz/)).toBeNull();
  await press('Close');
  usb().analyzer.scene = (bins) => flatScene(-90)(bins).with(6, -50);
  await apply(range('2400.025', '2401.135'));
  await wait(1000);
  await press('Export');
  await exportAs('bins');
  expect(disk.files.get(pathOf('bins.csv'))).toMatch(/^2400\.025000,.*\n2400\.035000,(.*\n){111}$/);
  await press('25 kHz steps');
  await exportAs('steps');
  const steps = Array.from(
    { length: 45 },
    (_, at) => `${(2400.025 + 0.025 * at).toFixed(6)},${at === 2 ? '-50.0' : '-89.8'}\n`,
  );
  expect(disk.files.get(pathOf('steps.csv'))).toBe(steps.join(''));
  expect(rows()[0]).toHaveTextContent(/45 points/);
});

test('the sheet opens on what is shown, and each export gets a fresh name', async () => {
  await press('Export');
  expect(screen.getByRole('radio', { name: 'Current trace' })).toBeChecked();
  await press('Close');
  await press('Max hold');
  await press('Export');
  expect(screen.getByRole('radio', { name: 'Max hold' })).toBeChecked();
  await wait(60_000 - (Date.now() % 60_000));
  await exportAs('hall');
  expect(screen.getByLabelText('File name').props.value).toBe('scan_20270106_090600.csv');
});

test('names that Windows keeps for devices are changed', async () => {
  await press('Export');
  for (const name of ['CON.csv', 'nul', 'com1.stage', 'lpt²', 'Concert']) await exportAs(name);
  expect(disk.namesIn('exports')).toEqual([
    'CON_.csv',
    'nul_.csv',
    'com1_.stage.csv',
    'lpt²_.csv',
    'Concert.csv',
  ]);
});

test('a name never leaves the folder, and never overwrites', async () => {
  await press('Export');
  for (const name of ['Hall', 'hall.CSV', '../settings/state.json']) await exportAs(name);
  expect(disk.namesIn('exports')).toEqual(['Hall.csv', 'hall (2).csv', '_settings_state.json.csv']);
});

test.each([0, 1])(
  'a write that fails at step %d leaves a toast, no record and no file',
  async (step) => {
    await press('Export');
    disk.failsAfter = step;
    await exportAs('a');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Export failed/);
    expect([rows(), disk.namesIn('exports'), shareAsync.mock.calls]).toEqual([[], [], []]);
  },
);

test.each([
  [/Sharing is unavailable/, () => isAvailableAsync.mockResolvedValueOnce(false)],
  [
    /could not be opened/,
    () => shareAsync.mockRejectedValueOnce(new Error('Another share is open')),
  ],
])('%s keeps the file and the record', async (message, arrange) => {
  arrange();
  await press('Export');
  await exportAs('a');
  expect(screen.getByTestId('toast')).toHaveTextContent(message);
  expect([rows().length, disk.namesIn('exports')]).toEqual([1, ['a.csv']]);
});

test('a cancelled share keeps both, and the record can be shared again after a restart', async () => {
  await press('Export');
  // Android resolves a cancelled share like any other.
  await exportAs('a');
  await quit();
  usb().unplug();
  await launch();
  await press('Export');
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
  await press('Share a.csv');
  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([pathOf('a.csv'), pathOf('a.csv')]);
});
