import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  DEFAULT_SAVED_STATE,
  SAVED_SCHEMAS,
  SAVED_VERSION,
  type SavedState,
  type ScanConfig,
  type Toggle,
} from './savedState';
import { SavedStorage } from './savedStorage';

/** Every change to this store is a write, so nothing live belongs in it. */
export const useSavedStore = create<SavedState>()(
  persist(() => DEFAULT_SAVED_STATE, {
    name: 'state',
    version: SAVED_VERSION,
    storage: new SavedStorage(),
    // A stray file's record may be one that could not be read back. Its file lists it again.
    partialize: (state) => ({
      ...state,
      exports: state.exports.filter((it) => SAVED_SCHEMAS.exportRecord.safeParse(it).success),
    }),
  }),
);

export function saveConfig(change: Partial<ScanConfig>): void {
  useSavedStore.setState(({ lastConfig }) => ({ lastConfig: { ...lastConfig, ...change } }));
}

export function flipMode(): void {
  saveConfig({ mode: useSavedStore.getState().lastConfig.mode === 'dBm' ? 'SNR' : 'dBm' });
}

export function flipToggle(name: Toggle): void {
  useSavedStore.setState(({ toggles }) => ({ toggles: { ...toggles, [name]: !toggles[name] } }));
}
