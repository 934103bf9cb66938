import type { FileStore } from '@print-studio/storage';
import { File, type Directory } from 'expo-file-system';

// Not `setTimeout`: Android suspends timers in the background, which would stall a save in progress.
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 50 }));
}

export function createDeviceFileStore(directory: Directory): FileStore {
  // A new object for every operation, because `move` repoints a `File` at its destination.
  function getFile(fileName: string): File {
    return new File(directory, fileName);
  }

  return {
    listFileNames: async () => directory.list().map((entry) => entry.name),

    async getSize(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : undefined;
    },

    readText: (fileName) => getFile(fileName).text(),

    readBytes: (fileName) => getFile(fileName).bytes(),

    async writeFile(fileName, chunks) {
      const file = getFile(fileName);
      file.create({ overwrite: true, intermediates: true });
      const handle = file.open();
      try {
        let isFirstChunk = true;
        for (const chunk of chunks) {
          if (!isFirstChunk) await yieldToEventLoop();
          handle.writeBytes(chunk);
          isFirstChunk = false;
        }
      } finally {
        handle.close();
      }
    },

    moveFile: (sourceName, destinationName) => getFile(sourceName).move(getFile(destinationName)),

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
