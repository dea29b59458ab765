import type { Folder } from './folder.types';

/** Browsers have no document folder, so each file is an entry of localStorage. */
export function openFolder(folderName: string): Folder {
  const uri = (name: string): string => `rf-spectrum-companion/${folderName}/${name}`;
  const read = (name: string): string => {
    const text = localStorage.getItem(uri(name));
    if (text === null) throw new Error(`${name} does not exist`);
    return text;
  };
  return {
    list: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(uri('')))
        .map((key) => key.slice(uri('').length)),
    modifiedAt: () => undefined,
    exists: (name) => localStorage.getItem(uri(name)) !== null,
    read,
    write: (name, text) => localStorage.setItem(uri(name), text),
    move(name, target) {
      localStorage.setItem(uri(target), read(name));
      localStorage.removeItem(uri(name));
    },
    remove: (name) => localStorage.removeItem(uri(name)),
    uri,
  };
}
