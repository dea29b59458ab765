/** expo-file-system in memory, with the semantics of its Android source. */
export const disk = {
  files: new Map(),
  changes: 0,
  /** After this many more changes the disk fails, and a write is left half done. */
  failsAfter: Infinity,
  /** A killed app gets no further, where a full disk can still delete. */
  isKilled: false,
  failingReads: 0,
  /** Writes to a path that matches fail. */
  refuses: undefined,
  reset() {
    Object.assign(disk, { failingReads: 0, refuses: undefined });
    Object.assign(disk, { files: new Map(), changes: 0, failsAfter: Infinity, isKilled: false });
  },
  namesIn: (folder) =>
    [...disk.files.keys()]
      .filter((it) => it.includes(`/${folder}/`))
      .map((it) => it.split('/').at(-1)),
};

function change(isAllowed = false) {
  disk.changes++;
  if (disk.failsAfter-- <= 0 && !isAllowed) throw new Error('No space left on device');
}

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class Directory extends Path {
  exists = true;

  create() {}

  list() {
    return disk.namesIn(this.uri.split('/').at(-1)).map((name) => ({ name }));
  }
}

export class File extends Path {
  lastModified = new Date(2027, 0, 5, 18, 30).getTime();

  get exists() {
    return disk.files.has(this.uri);
  }

  textSync() {
    if (disk.failingReads-- > 0) throw new Error('I/O error');
    return this.content();
  }

  content() {
    if (!this.exists) throw new Error('No such file');
    return disk.files.get(this.uri);
  }

  write(text) {
    disk.files.set(this.uri, text.slice(0, text.length / 2));
    change();
    if (disk.refuses?.test(this.uri)) throw new Error('No space left on device');
    disk.files.set(this.uri, text);
  }

  moveSync(target) {
    if (target.exists) throw new Error('Destination already exists');
    change();
    disk.files.set(target.uri, this.content());
    disk.files.delete(this.uri);
  }

  delete() {
    this.content();
    change(!disk.isKilled);
    disk.files.delete(this.uri);
  }
}

export const Paths = { document: 'file:///documents' };
