import { unusedName } from './fileNames';
import type { Folder } from './folder.types';

/** Its `json` is undefined if the file is not whole. */
export interface Stored {
  json: unknown;
}

const READ_TRIES = 3;

/**
 * One JSON file a key. The file system has no atomic replace, so a new value is written beside
 * the old one, which goes only once the new one is whole.
 */
export class KeyValueFile {
  constructor(private readonly folder: Folder) {}

  /** Changes no file, and throws when one that is there cannot be read. */
  read(key: string): Stored | undefined {
    const [current, next] = namesOf(key);
    const newer = this.load(next);
    return newer?.json ? newer : this.load(current);
  }

  write(key: string, value: unknown): void {
    const { folder } = this;
    const [current, next] = namesOf(key);
    const promote = (): void => {
      folder.remove(current);
      folder.move(next, current);
    };
    // If the last write failed at its end, `next` holds the newest whole value.
    if (this.load(next)?.json) promote();
    folder.write(next, JSON.stringify(value));
    promote();
  }

  /** Copies the file as it is, before a mended value replaces it. */
  keepDamaged(key: string): void {
    const { folder } = this;
    const [current] = namesOf(key);
    if (!folder.exists(current)) return;
    folder.write(unusedName(`${key}.damaged`, '.json', folder.exists), folder.read(current));
  }

  remove(key: string): void {
    namesOf(key).forEach((name) => this.folder.remove(name));
  }

  private load(name: string, tries = READ_TRIES): Stored | undefined {
    try {
      return this.folder.exists(name) ? parsed(this.folder.read(name)) : undefined;
    } catch (error) {
      if (tries === 1) throw error;
      return this.load(name, tries - 1);
    }
  }
}

function namesOf(key: string): [current: string, next: string] {
  return [`${key}.json`, `${key}.next.json`];
}

function parsed(text: string): Stored {
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { json: undefined };
  }
}
