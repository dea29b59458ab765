import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { openFolder } from '../services/files/folder';
import { KeyValueFile } from '../services/files/keyValueFile';
import { MHZ, type Span } from '../services/units';
import {
  DEFAULT_SAVED_STATE,
  parseSavedFile,
  SAVED_VERSION,
  type SavedState,
  type ScanConfig,
  type Toggle,
} from './savedState';
import { showToast } from './toastStore';

/** What the axis and the form show until a span has been chosen or an analyzer seen. */
const PLACEHOLDER_SPAN: Span = { startHz: 470 * MHZ, stopHz: 698 * MHZ };

const file = new KeyValueFile(openFolder('settings'));

const storage: PersistStorage<SavedState> = {
  getItem(key) {
    const saved = file.read(key, parseSavedFile);
    if (saved === 'damaged') showToast('Saved settings were damaged, so the defaults are in use');
    return typeof saved === 'string' ? null : saved;
  },
  setItem(key, value) {
    try {
      file.write(key, value);
    } catch {
      showToast('Settings could not be saved. Is the storage full?');
    }
  },
  removeItem: (key) => file.remove(key),
};

/** Every change to this store is a write, so nothing live belongs in it. */
export const useSavedStore = create<SavedState>()(
  persist(() => DEFAULT_SAVED_STATE, { name: 'state', version: SAVED_VERSION, storage }),
);

export function selectSpan({ lastConfig }: SavedState): Span {
  return lastConfig.span ?? PLACEHOLDER_SPAN;
}

export function saveConfig(change: Partial<ScanConfig>): void {
  useSavedStore.setState(({ lastConfig }) => ({ lastConfig: { ...lastConfig, ...change } }));
}

export function flipMode(): void {
  saveConfig({ mode: useSavedStore.getState().lastConfig.mode === 'dBm' ? 'SNR' : 'dBm' });
}

export function flipToggle(name: Toggle): void {
  useSavedStore.setState(({ toggles }) => ({ toggles: { ...toggles, [name]: !toggles[name] } }));
}
