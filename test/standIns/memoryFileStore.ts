import type { FileStore } from '@print-studio/storage';
import type { MemoryDisk } from './memoryDisk';

export function createMemoryFileStore(disk: MemoryDisk, { writeDelayMs = 0 } = {}): FileStore {
  return {
    listFileNames: async () => disk.list(),
    getSize: async (fileName) => disk.getSize(fileName),
    readText: async (fileName) => disk.read(fileName).toString(),
    readBytes: async (fileName) => disk.read(fileName),
    async writeFile(fileName, chunks) {
      disk.create(fileName);
      for (const chunk of chunks) {
        if (writeDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
        disk.append(fileName, chunk);
      }
    },
    moveFile: async (sourceName, destinationName) => disk.move(sourceName, destinationName),
    async deleteFile(fileName) {
      if (disk.getSize(fileName) !== undefined) disk.delete(fileName);
    },
  };
}
