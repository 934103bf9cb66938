import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupTransfer } from '../lib/services';
import { createDeviceFileStore } from './fileStore';

export const deviceBackupTransfer: BackupTransfer = {
  async shareFile(fileName, chunks) {
    const exportDirectory = new Directory(Paths.cache, 'exports');
    // The last export is deleted only now: its receiver may read it after the share sheet closes.
    if (exportDirectory.exists) exportDirectory.delete();
    await createDeviceFileStore(exportDirectory).writeFile(fileName, chunks);
    await shareAsync(new File(exportDirectory, fileName).uri, { mimeType: 'application/json' });
  },

  async pickFile() {
    // Any type, because Android providers often report a backup as application/octet-stream.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.canceled ? undefined : result.assets[0];
    if (!asset) return undefined;

    // `asset.size` can be absent on Android, so the cached copy is measured.
    const file = new File(asset.uri);
    return {
      byteLength: file.size,
      readText: () => file.text(),
      dispose: () => {
        if (file.exists) file.delete();
      },
    };
  },
};
