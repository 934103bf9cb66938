import type { FileStore } from '@print-studio/storage';
import { Dexie, type Table } from 'dexie';

interface FileRecord {
  fileId: number;
  fileName: string;
  size: number;
}

interface ChunkRecord {
  fileId: number;
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

interface FileTables {
  files: Table<FileRecord, number, Omit<FileRecord, 'fileId'>>;
  chunks: Table<ChunkRecord, [number, number]>;
}

/** Names and contents are separate tables, so that a move copies no bytes, as on a real file system. */
export function createDexieFileStore(databaseName: string): FileStore {
  const database = new Dexie(databaseName) as Dexie & FileTables;
  database.version(1).stores({ files: '++fileId, &fileName', chunks: '[fileId+offset]' });
  const { files, chunks } = database;

  async function getExistingFile(fileName: string): Promise<FileRecord> {
    const file = await files.get({ fileName });
    if (!file) throw new Error(`No file with fileName=${fileName}`);
    return file;
  }

  function queryChunks({ fileId }: FileRecord): ReturnType<typeof chunks.toCollection> {
    return chunks.where(':id').between([fileId, 0], [fileId, Infinity]);
  }

  async function readBytes(fileName: string): Promise<Uint8Array> {
    const file = await getExistingFile(fileName);
    const content = new Uint8Array(file.size);
    for (const { bytes, offset } of await queryChunks(file).toArray()) content.set(bytes, offset);
    return content;
  }

  function deleteFile(fileName: string): Promise<void> {
    return database.transaction('rw', files, chunks, async () => {
      const file = await files.get({ fileName });
      if (file) await Promise.all([queryChunks(file).delete(), files.delete(file.fileId)]);
    });
  }

  async function writeFile(fileName: string, content: Iterable<Uint8Array>): Promise<void> {
    await deleteFile(fileName);
    const fileId = await files.add({ fileName, size: 0 });
    let offset = 0;
    for (const bytes of content) {
      await chunks.add({ fileId, offset, bytes: bytes.slice() });
      offset += bytes.length;
    }
    await files.update(fileId, { size: offset });
  }

  return {
    listFileNames: async () => (await files.toArray()).map((file) => file.fileName),
    getSize: async (fileName) => (await files.get({ fileName }))?.size,
    readText: async (fileName) => new TextDecoder().decode(await readBytes(fileName)),
    readBytes,

    writeFile: (fileName, content) =>
      database.transaction('rw', files, chunks, () => writeFile(fileName, content)),

    // The unique index on `fileName` rejects a destination that exists.
    async moveFile(sourceName, destinationName) {
      await files.update((await getExistingFile(sourceName)).fileId, { fileName: destinationName });
    },

    deleteFile,
  };
}
