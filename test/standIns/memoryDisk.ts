export interface Fault {
  /** How many operations succeed first. */
  operationIndex: number;
  /** How much of the faulty operation takes effect. */
  effect: 'none' | 'half' | 'all';
  /** After a crash no later operation takes effect, so no clean-up can run. */
  isCrash: boolean;
}

/** A synchronous disk with a phone's quirks and injectable faults. */
export class MemoryDisk {
  readonly files = new Map<string, Buffer>();
  operationCount = 0;
  fault: Fault | undefined;
  /** While true, each append stores half of its bytes and throws. */
  isFull = false;

  /** The same files, as a restarted app finds them. */
  clone() {
    const disk = new MemoryDisk();
    this.files.forEach((bytes, path) => disk.files.set(path, bytes));
    return disk;
  }

  injectFault(fault: Fault | undefined) {
    this.fault = fault;
    this.operationCount = 0;
  }

  getText(path: string) {
    return this.files.get(path)?.toString();
  }

  setText(path: string, text: string) {
    this.files.set(path, Buffer.from(text));
  }

  list() {
    return this.runOperation(() => [...this.files.keys()]);
  }

  getSize(path: string) {
    return this.runOperation(() => this.files.get(path)?.length);
  }

  read(path: string) {
    return this.runOperation(() => this.getExistingBytes(path));
  }

  create(path: string) {
    this.runOperation(() => this.files.set(path, Buffer.alloc(0)));
  }

  append(path: string, bytes: Uint8Array) {
    const appendPrefix = (length: number) =>
      this.files.set(path, Buffer.concat([this.getExistingBytes(path), bytes.subarray(0, length)]));
    if (this.isFull) {
      appendPrefix(bytes.length / 2);
      throw new Error(`ENOSPC: path=${path}`);
    }
    this.runOperation(
      () => appendPrefix(bytes.length),
      () => appendPrefix(bytes.length / 2),
    );
  }

  /** Copies and then deletes, as Android 7 does, and throws when the destination exists. */
  move(sourcePath: string, destinationPath: string) {
    const copyFraction = (fraction: number) => {
      if (this.files.has(destinationPath)) throw new Error(`EEXIST: destinationPath=${destinationPath}`);
      const bytes = this.getExistingBytes(sourcePath);
      this.files.set(destinationPath, bytes.subarray(0, bytes.length * fraction));
    };
    this.runOperation(
      () => copyFraction(1),
      () => copyFraction(0.5),
    );
    this.delete(sourcePath);
  }

  delete(path: string) {
    this.runOperation(() => {
      this.getExistingBytes(path);
      this.files.delete(path);
    });
  }

  private getExistingBytes(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: path=${path}`);
    return bytes;
  }

  private runOperation<Result>(runAll: () => Result, runHalf?: () => void): Result {
    const operationIndex = this.operationCount;
    this.operationCount += 1;
    const { fault } = this;
    if (!fault || operationIndex < fault.operationIndex) return runAll();
    if (operationIndex > fault.operationIndex && !fault.isCrash) return runAll();

    if (operationIndex === fault.operationIndex && fault.effect === 'half') runHalf?.();
    if (operationIndex === fault.operationIndex && fault.effect === 'all') runAll();
    throw new Error(`Injected fault: operationIndex=${operationIndex}`);
  }
}
