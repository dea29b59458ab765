import { openFolder } from '../../services/files/folder';
import { KeyValueFile } from '../../services/files/keyValueFile';
import { readSavedFile } from '../../store/saved/savedFile';
import { DEFAULT_SAVED_STATE } from '../../store/saved/savedState';
import { disk } from '../support/disk';
import version1 from './savedVersion1.json';

jest.mock('expo-file-system', () => jest.requireActual('../support/disk'));

const PATH = 'file:///documents/settings/state.json';
const file = new KeyValueFile(openFolder('settings'));
const read = () => file.read('state')?.json;

function killedWhileWriting(value, step) {
  Object.assign(disk, { failsAfter: step, isKilled: true });
  expect(() => file.write('state', value)).toThrow();
  disk.failsAfter = Infinity;
}

beforeEach(() => disk.reset());

test('a file of version 1 opens whole', () => {
  disk.files.set(PATH, JSON.stringify(version1));
  expect(readSavedFile(read())).toEqual({ state: version1.state, isMended: false });
});

test.each([
  [0, 'old'],
  [1, 'new'],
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
  expect(read()).toBeUndefined();
});

test.each(['lastConfig', 'toggles'])('an unsound field of %s costs only itself', (group) => {
  for (const field of Object.keys(version1.state[group])) {
    for (const bad of [null, 'x', 1e9, [], undefined]) {
      const state = { ...version1.state, [group]: { ...version1.state[group], [field]: bad } };
      const mended = { ...state[group], [field]: DEFAULT_SAVED_STATE[group][field] };
      expect(readSavedFile({ state }).state).toEqual({ ...state, [group]: mended });
    }
  }
});

test('a top under the bottom falls back, and the bottom stays', () => {
  const lastConfig = { ...version1.state.lastConfig, ampTopDbm: -140 };
  const { state } = readSavedFile({ state: { ...version1.state, lastConfig } });
  expect(state.lastConfig).toEqual({ ...lastConfig, ampTopDbm: -20 });
});
