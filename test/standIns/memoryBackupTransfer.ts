import type { BackupTransfer, PickedFile } from '@print-studio/mobile/src/lib/services';

export function decodeChunks(chunks: Iterable<Uint8Array>) {
  return Buffer.concat(Array.from(chunks, (chunk) => Buffer.from(chunk))).toString();
}

export class MemoryBackupTransfer implements BackupTransfer {
  sharedFiles: { fileName: string; text: string }[] = [];
  /** `undefined` makes the next pick a cancellation. */
  fileToPick: PickedFile | undefined;

  setTextToPick(text: string) {
    this.fileToPick = { byteLength: Buffer.byteLength(text), readText: async () => text };
  }

  async shareFile(fileName, chunks) {
    this.sharedFiles.push({ fileName, text: decodeChunks(chunks) });
  }

  async pickFile() {
    return this.fileToPick;
  }
}
