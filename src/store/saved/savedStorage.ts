import type { PersistStorage, StorageValue } from 'zustand/middleware';
import { openFolder } from '../../services/files/folder';
import { KeyValueFile, type Stored } from '../../services/files/keyValueFile';
import { showToast } from '../views/toastStore';
import { recordsOfFolder } from './exportFolder';
import { isFromNewerVersion, readSavedFile } from './savedFile';
import { DEFAULT_SAVED_STATE, SAVED_VERSION, type SavedState } from './savedState';

/** The saved store's file. One that may hold more than could be read is never written over. */
export class SavedStorage implements PersistStorage<SavedState> {
  private readonly file = new KeyValueFile(openFolder('settings'));
  private isLeftAlone = false;

  getItem(key: string): StorageValue<SavedState> {
    this.isLeftAlone = false;
    const saved = this.load(key);
    return { version: SAVED_VERSION, state: { ...saved, exports: recordsOfFolder(saved.exports) } };
  }

  setItem(key: string, value: StorageValue<SavedState>): void {
    try {
      if (!this.isLeftAlone) this.file.write(key, value);
    } catch {
      showToast('Settings could not be saved. Is the storage full?');
    }
  }

  removeItem(key: string): void {
    this.file.remove(key);
  }

  private load(key: string): SavedState {
    let stored: Stored | undefined;
    try {
      stored = this.file.read(key);
    } catch {
      return this.leaveAlone('Saved settings could not be read');
    }
    if (!stored) return DEFAULT_SAVED_STATE;
    if (isFromNewerVersion(stored.json))
      return this.leaveAlone('Settings are from a newer version');

    const { state, isMended } = readSavedFile(stored.json);
    if (!isMended) return state;
    showToast('Saved settings were damaged, so some are back to their defaults');
    try {
      this.file.keepDamaged(key);
      this.file.write(key, { version: SAVED_VERSION, state });
    } catch {
      // The next change saves the mended settings, or says that it cannot.
    }
    return state;
  }

  private leaveAlone(reason: string): SavedState {
    this.isLeftAlone = true;
    showToast(`${reason}. They are left as they are, and changes are not saved.`);
    return DEFAULT_SAVED_STATE;
  }
}
