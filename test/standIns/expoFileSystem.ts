import { MemoryDisk } from './memoryDisk';

// The part of expo-file-system 57 that the app uses, with the behaviour of its Swift and Kotlin source.

const URI_PREFIX = 'file:///';
let mountedDisk = new MemoryDisk();

/** Objects created afterwards from a URI or from `Paths` use `disk`. */
export function mountDisk(disk: MemoryDisk) {
  mountedDisk = disk;
}

class Entry {
  disk: MemoryDisk;
  path: string;

  constructor(base: Entry | string, ...names: string[]) {
    this.disk = base instanceof Entry ? base.disk : mountedDisk;
    this.path = [base instanceof Entry ? base.path : base.replace(URI_PREFIX, ''), ...names]
      .filter(Boolean)
      .join('/');
  }

  get uri() {
    return URI_PREFIX + this.path;
  }

  get name() {
    return this.path.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return this.disk.getSize(this.path) !== undefined;
  }

  /** 0 for a missing file. */
  get size() {
    return this.disk.getSize(this.path) ?? 0;
  }

  async text() {
    return this.disk.read(this.path).toString();
  }

  async bytes() {
    return this.disk.read(this.path);
  }

  create({ overwrite = false } = {}) {
    if (this.exists) {
      if (!overwrite) throw new Error(`EEXIST: path=${this.path}`);
      this.delete();
    }
    this.disk.create(this.path);
  }

  /** Throws for a missing file, as on iOS. */
  open() {
    this.disk.read(this.path);
    return {
      writeBytes: (bytes: Uint8Array) => this.disk.append(this.path, bytes),
      close: () => this.disk.getSize(this.path),
    };
  }

  /** Asynchronous, throws when the destination exists, and repoints this object at the destination. */
  async move(destination: File) {
    await Promise.resolve();
    this.disk.move(this.path, destination.path);
    this.path = destination.path;
  }

  /** Throws for a missing file. */
  delete() {
    this.disk.delete(this.path);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }

  list() {
    const prefix = this.path && `${this.path}/`;
    return this.disk
      .list()
      .filter((path) => path.startsWith(prefix))
      .map((path) => new File(this, path.slice(prefix.length)));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = {
  get document() {
    return new Directory(URI_PREFIX);
  },
  get cache() {
    return new Directory(URI_PREFIX, 'cache');
  },
};
