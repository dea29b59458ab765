import { openFolder } from '../../services/files/folder';
import { KeyValueFile } from '../../services/files/keyValueFile';
import { parseSavedFile } from '../../store/savedState';
import { disk } from '../support/disk';
import version1 from './savedVersion1.json';

jest.mock('expo-file-system', () => jest.requireActual('../support/disk'));

const PATH = 'file:///documents/settings/state.json';
const file = new KeyValueFile(openFolder('settings'));
const read = (parse = (json) => json) => file.read('state', parse);

function killedWhileWriting(value, step) {
  Object.assign(disk, { failsAfter: step, isKilled: true });
  expect(() => file.write('state', value)).toThrow();
  disk.failsAfter = Infinity;
}

beforeEach(() => disk.reset());

test('a file of version 1 opens whole', () => {
  disk.files.set(PATH, JSON.stringify(version1));
  expect(read(parseSavedFile)).toEqual(version1);
});

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'new'],
])('a kill at step %d of a write leaves the %s value, even after a second kill', (step, kept) => {
  file.write('state', { value: 'old' });
  killedWhileWriting({ value: 'new' }, step);
  expect(read()).toEqual({ value: kept });
  killedWhileWriting({ value: 'newer' }, 0);
  expect(read()).toEqual({ value: kept });
});

test('a write whose last step failed is not put at risk by the next one', () => {
  file.write('state', { value: 'old' });
  killedWhileWriting({ value: 'new' }, 2);
  killedWhileWriting({ value: 'newer' }, 1);
  expect(read()).toEqual({ value: 'new' });
});

test('a kill in the very first write is a fresh install', () => {
  killedWhileWriting({ value: 'first' }, 0);
  expect(read()).toBe('missing');
});

test('every unusable file is set aside under its own name', () => {
  const evenWindow = JSON.stringify(version1).replace('"smoothWindow":7', '"smoothWindow":8');
  const texts = ['', 'null', evenWindow, JSON.stringify({ ...version1, version: 2 })];
  for (const text of texts) {
    disk.files.set(PATH, text);
    expect(read(parseSavedFile)).toBe('damaged');
  }
  expect([...disk.files.values()]).toEqual(texts);
});
