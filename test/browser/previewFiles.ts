import type { Page } from '@playwright/test';

// Direct access to the tables of dev/browser/dexieFileStore.ts. The app must have opened them once.

function openDatabase(page: Page) {
  return page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>((resolve) => {
        const request = indexedDB.open('print-studio-journal');
        request.onsuccess = () => resolve(request.result);
      }),
  );
}

export async function writePreviewFile(page: Page, fileName: string, text: string) {
  await (
    await openDatabase(page)
  ).evaluate(
    (database, file) =>
      new Promise((resolve) => {
        const bytes = new TextEncoder().encode(file.text);
        const transaction = database.transaction(['files', 'chunks'], 'readwrite');
        const request = transaction.objectStore('files').add({ fileName: file.fileName, size: bytes.length });
        request.onsuccess = () =>
          transaction.objectStore('chunks').add({ fileId: request.result, offset: 0, bytes });
        transaction.oncomplete = () => resolve(undefined);
      }),
    { fileName, text },
  );
}

/** Resolves with `undefined` when the file does not exist. */
export async function readPreviewFile(page: Page, fileName: string) {
  return (await openDatabase(page)).evaluate(
    (database, name) =>
      new Promise<string | undefined>((resolve) => {
        const transaction = database.transaction(['files', 'chunks']);
        const file = transaction.objectStore('files').index('fileName').get(name);
        const chunks = transaction.objectStore('chunks').getAll();
        transaction.oncomplete = () => {
          const fileChunks = chunks.result.filter((chunk) => chunk.fileId === file.result?.fileId);
          resolve(file.result && new Blob(fileChunks.map((chunk) => chunk.bytes)).text());
        };
      }),
    fileName,
  );
}

/** Makes every write of a chunk throw, as a browser does when its quota is exceeded. */
export function setQuotaExceeded(page: Page, isExceeded: boolean) {
  return page.evaluate((shouldThrow) => {
    const prototype = IDBObjectStore.prototype;
    prototype.originalAdd ??= prototype.add;
    prototype.add = function add(...args) {
      if (shouldThrow && this.name === 'chunks') throw new DOMException('Injected', 'QuotaExceededError');
      return this.originalAdd(...args);
    };
  }, isExceeded);
}
