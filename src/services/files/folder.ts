import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from './folder.types';

/** A folder among the app's documents. */
export function openFolder(folderName: string): Folder {
  const directory = new Directory(Paths.document, folderName);
  const file = (name: string): File => new File(directory, name);
  return {
    list: () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    modifiedAt: (name) => file(name).lastModified ?? undefined,
    exists: (name) => file(name).exists,
    read: (name) => file(name).textSync(),
    write(name, text) {
      directory.create({ idempotent: true });
      file(name).write(text);
    },
    move: (name, target) => file(name).moveSync(file(target)),
    remove(name) {
      if (file(name).exists) file(name).delete();
    },
    uri: (name) => file(name).uri,
  };
}
