import type { Folder } from './folder.types';
import { unusedName } from './fileNames';

/**
 * One JSON file a key. The file system has no atomic replace, so a new value is written beside
 * the old one, which goes only once the new one is whole.
 */
export class KeyValueFile {
  constructor(private readonly folder: Folder) {}

  /** `parse` throws on a value that it cannot use, and the file is then set aside. */
  read<Value>(key: string, parse: (json: unknown) => Value): Value | 'missing' | 'damaged' {
    const { folder } = this;
    const load = (name: string): Value => parse(JSON.parse(folder.read(name)));
    const [current, next] = namesOf(key);
    if (folder.exists(current)) {
      try {
        return load(current);
      } catch {
        folder.move(current, unusedName(`${key}.damaged`, '.json', folder.exists));
        return 'damaged';
      }
    }
    if (!folder.exists(next)) return 'missing';
    let value: Value;
    try {
      value = load(next);
    } catch {
      // The very first write was cut short, so nothing had been saved.
      folder.remove(next);
      return 'missing';
    }
    folder.move(next, current);
    return value;
  }

  write(key: string, value: unknown): void {
    const { folder } = this;
    const [current, next] = namesOf(key);
    // If the last write failed at its end, `next` is the only copy.
    if (!folder.exists(current) && folder.exists(next)) folder.move(next, current);
    folder.write(next, JSON.stringify(value));
    folder.remove(current);
    folder.move(next, current);
  }

  remove(key: string): void {
    namesOf(key).forEach((name) => this.folder.remove(name));
  }
}

function namesOf(key: string): [current: string, next: string] {
  return [`${key}.json`, `${key}.next.json`];
}
