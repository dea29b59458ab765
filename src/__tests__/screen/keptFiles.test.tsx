import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { flatScene } from '../../services/standIn/scenes';
import { exportFolder } from '../../store/saved/exportFolder';
import version1 from '../store/savedVersion1.json';
import { launch, launchScanning, press, quit, toast, type, undo, wait } from '../support/app';
import { disk } from '../support/disk';

const STATE = 'file:///documents/settings/state.json';
const NEXT = 'file:///documents/settings/state.next.json';
const HALL = 'file:///documents/exports/hall.csv';
const SAVED = JSON.stringify(version1);
const CSV = '470.000000,-101.0\n584.000000,-60.0\n698.000000,-102.0\n';

const rows = () => screen.queryAllByTestId('past-export');

async function shownSettings() {
  await press('Settings');
  const labels = ['Start (MHz)', 'Smoothing window', 'Waterfall depth (rows)'];
  const values = labels.map((label) => screen.getByLabelText(label).props.value);
  await press('Cancel');
  return values;
}

async function exportAs(...names) {
  await press('Export');
  for (const name of names) {
    await type({ 'File name': name });
    await press('Export CSV');
  }
}

async function restart() {
  await quit();
  await launch();
}

test.each([
  ['of version 1', { [STATE]: SAVED }, 0, ['470', '7', '450'], false],
  [
    'with an invalid field',
    { [STATE]: SAVED.replace('Window":7', 'Window":8') },
    0,
    ['470', '5', '450'],
    true,
  ],
  [
    'with an invalid record',
    { [STATE]: SAVED.replace('"maxhold"', '7') },
    0,
    ['470', '7', '450'],
    true,
  ],
  [
    'that is cut short',
    { [STATE]: SAVED.slice(0, SAVED.indexOf('450') + 2) },
    0,
    ['470', '5', '300'],
    true,
  ],
  ['that is empty', { [STATE]: '' }, 0, ['470', '5', '300'], true],
  [
    'cut short beside a whole next one',
    { [STATE]: '{"ver', [NEXT]: SAVED },
    0,
    ['470', '7', '450'],
    false,
  ],
  ['whose first read fails', { [STATE]: SAVED }, 1, ['470', '7', '450'], false],
])(
  'a saved file %s keeps what it can, and every export',
  async (_, files, failingReads, settings, isDamaged) => {
    Object.assign(disk, {
      files: new Map(Object.entries({ ...files, [HALL]: CSV })),
      failingReads,
    });
    await launch();
    expect(screen.queryByText(/Saved settings were damaged/) !== null).toBe(isDamaged);
    expect(disk.files.get(STATE.replace('.json', '.damaged.json'))).toBe(
      isDamaged ? files[STATE] : undefined,
    );
    await restart();
    expect([await shownSettings(), toast()]).toEqual([settings, null]);
    await press('Export');
    expect(rows()[0]).toHaveTextContent(/hall\.csv.*470–698 MHz/);
    await press('Share hall.csv');
    expect(shareAsync.mock.calls[0][0]).toBe(HALL);
    await press('Delete hall.csv');
    expect([rows(), disk.namesIn('exports')]).toEqual([[], []]);
  },
);

test.each([
  [
    'is from a newer version',
    SAVED.replace('"version":1', '"version":2'),
    0,
    /from a newer version/,
  ],
  ['cannot be read', SAVED, 3, /could not be read/],
])('a saved file that %s is left untouched', async (_, text, failingReads, message) => {
  Object.assign(disk, {
    files: new Map([
      [STATE, text],
      [HALL, CSV],
    ]),
    failingReads,
  });
  await launch();
  expect(toast()).toHaveTextContent(message);
  await press('Density');
  await press('Export');
  expect([rows().length, disk.namesIn('settings'), disk.files.get(STATE)]).toEqual([
    1,
    ['state.json'],
    text,
  ]);
});

test('while records cannot be written, an export and a delete both outlast a restart', async () => {
  await launchScanning(flatScene(-90));
  await exportAs('old');
  disk.refuses = /settings/;
  await exportAs('new');
  await press('Delete old.csv');
  await restart();
  await press('Export');
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/^new\.csv95–104\.99999 MHz · 112 points · Jan 5, 2027/);
});

test('one Undo does not cancel another, and a problem cancels none', async () => {
  await launchScanning(flatScene(-90));
  await exportAs('a', 'b');
  const files = new Map([...disk.files].filter(([path]) => path.endsWith('.csv')));
  await press('Delete a.csv');
  await press('Delete b.csv');
  shareAsync.mockRejectedValueOnce(new Error('Another share is open'));
  await exportAs('c');
  await wait(5500);
  for (const text of [/Deleted b\.csv/, /Deleted a\.csv/]) {
    await wait(4000);
    expect(toast()).toHaveTextContent(text);
    await undo();
  }
  expect(rows()).toHaveLength(3);
  for (const [path, csv] of files) expect(disk.files.get(path)).toBe(csv);
});

test('an Undo that meets a full disk is offered again', async () => {
  await launchScanning(flatScene(-90));
  await exportAs('a');
  await press('Delete a.csv');
  disk.refuses = /exports/;
  await undo();
  expect(toast()).toHaveTextContent(/a\.csv could not be restored/);
  disk.refuses = undefined;
  await undo();
  expect(disk.namesIn('exports')).toEqual(['a.csv']);
});

test.each([
  ['a backslash in its name', 'a\\b.csv', CSV],
  ['an infinite frequency', 'far.csv', `${'9'.repeat(400)}.0,-100.0\n`],
])('a stray file with %s is listed, and damages no settings', async (_, name, csv) => {
  disk.files.set(`file:///documents/exports/${name}`, csv);
  await launch();
  await press('Density');
  await restart();
  expect([toast(), disk.namesIn('settings')]).toEqual([null, ['state.json']]);
  await press('Export');
  expect(rows()[0]).toHaveTextContent(name, { exact: false });
  expect(rows()[0]).not.toHaveTextContent(/Infinity/);
});

test('a stray file whose record could not be read back is listed, and its record not saved', async () => {
  disk.files.set(HALL, CSV);
  jest.spyOn(exportFolder, 'modifiedAt').mockReturnValueOnce(-1);
  await launch();
  await press('Density');
  await restart();
  await press('Export');
  expect([toast(), rows().length]).toEqual([null, 1]);
});

test('a name that was not edited holds the time of the export', async () => {
  await launchScanning(flatScene(-90));
  await press('Export');
  jest.setSystemTime(new Date(2027, 0, 6, 9, 30, 15));
  await press('Export CSV');
  expect(disk.namesIn('exports')).toEqual(['scan_20270106_093015.csv']);
});
