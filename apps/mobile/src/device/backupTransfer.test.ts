import { mountDisk } from '@print-studio/test/standIns/expoFileSystem';
import { MemoryDisk } from '@print-studio/test/standIns/memoryDisk';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { deviceBackupTransfer } from './backupTransfer';

jest.mock('expo-file-system', () => jest.requireActual('@print-studio/test/standIns/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let disk;

beforeEach(() => {
  disk = new MemoryDisk();
  mountDisk(disk);
});

function pickCachedFile(text) {
  disk.setText('cache/picked', text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/picked', mimeType: 'application/octet-stream' }],
  });
  return deviceBackupTransfer.pickFile();
}

test('shares a JSON file from the cache', async () => {
  await deviceBackupTransfer.shareFile('backup.json', [Buffer.from('{}')]);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/backup.json', {
    mimeType: 'application/json',
  });
  expect(disk.getText('cache/exports/backup.json')).toBe('{}');
});

test('deletes the previous export', async () => {
  await deviceBackupTransfer.shareFile('first.json', []);
  await deviceBackupTransfer.shareFile('second.json', []);
  expect(disk.list()).toEqual(['cache/exports/second.json']);
});

test('lets a file of any type be picked', async () => {
  expect(await (await pickCachedFile('{}')).readText()).toBe('{}');
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('measures a picked file whose size the picker omits', async () => {
  expect((await pickCachedFile('12345')).byteLength).toBe(5);
});

test("deletes the picker's copy when disposed", async () => {
  (await pickCachedFile('{}')).dispose();
  expect(disk.list()).toEqual([]);
});

test('a cancelled pick gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupTransfer.pickFile()).toBeUndefined();
});
