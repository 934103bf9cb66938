/** One flat directory of files. The phone, the browser preview and the tests each implement it. */
export interface FileStore {
  listFileNames(): Promise<string[]>;

  /** Returns the size in bytes, or `undefined` when the file does not exist. */
  getSize(fileName: string): Promise<number | undefined>;

  readText(fileName: string): Promise<string>;

  readBytes(fileName: string): Promise<Uint8Array>;

  /**
   * Replaces the file's content with `chunks`, and yields to the event loop between them.
   * A chunk's buffer is reused for the next chunk, so it must not be retained.
   */
  writeFile(fileName: string, chunks: Iterable<Uint8Array>): Promise<void>;

  /** Rejects when `destinationName` exists. Not atomic: a failure can leave a partial destination. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;

  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export async function hasFile(files: FileStore, fileName: string): Promise<boolean> {
  return (await files.getSize(fileName)) !== undefined;
}
