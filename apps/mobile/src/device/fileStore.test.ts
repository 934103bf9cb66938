import { describeFaultTolerance } from '@print-studio/test/describeFaultTolerance';
import { mountDisk, Paths } from '@print-studio/test/standIns/expoFileSystem';
import { MemoryDisk } from '@print-studio/test/standIns/memoryDisk';
import { createDeviceFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@print-studio/test/standIns/expoFileSystem'));

globalThis.requestIdleCallback = jest.fn((callback) => callback());

function createFileStore(disk) {
  mountDisk(disk);
  return createDeviceFileStore(Paths.document);
}

describeFaultTolerance(createFileStore);

test('a write yields between chunks', async () => {
  requestIdleCallback.mockClear();
  await createFileStore(new MemoryDisk()).writeFile('file', [
    Buffer.from('a'),
    Buffer.from('b'),
    Buffer.from('c'),
  ]);
  expect(requestIdleCallback).toHaveBeenCalledTimes(2);
});
