import type { BackupTransfer } from '@print-studio/mobile/src/lib/services';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const browserBackupTransfer: BackupTransfer = {
  async shareFile(fileName, chunks) {
    const blob = new Blob(
      Array.from(chunks, (chunk) => chunk.slice()),
      { type: 'application/json' },
    );
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;

      function finishPick(): void {
        const file = input.files?.[0];
        input.remove();
        resolve(file && { byteLength: file.size, readText: () => file.text() });
      }
      input.addEventListener('change', finishPick);
      input.addEventListener('cancel', finishPick);
      // Attached, because a detached input can be garbage-collected while the chooser is open.
      document.body.append(input);
      input.click();
    }),
};
