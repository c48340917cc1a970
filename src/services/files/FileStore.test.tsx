import { MemoryFileStore } from '../../../dev/services/MemoryFileStore';
import { createDeviceFileStore } from './createDeviceFileStore';

describe.each([
  ['device', createDeviceFileStore()],
  ['memory', new MemoryFileStore()],
])('the %s FileStore', (_name, fileStore) => {
  beforeEach(() => fileStore.deleteDirectory('root'));

  it('creates the parent directories of a written file', async () => {
    await fileStore.writeFile('root/a/b/file.txt', 'Hütte');

    expect(await fileStore.readText('root/a/b/file.txt')).toBe('Hütte');
  });

  it('replaces longer content', async () => {
    await fileStore.writeFile('root/file.txt', 'longer');
    await fileStore.writeFile('root/file.txt', 'new');

    expect(await fileStore.readText('root/file.txt')).toBe('new');
  });

  it('appends to a file that it creates', async () => {
    await fileStore.appendFile('root/log.txt', 'one');
    await fileStore.appendFile('root/log.txt', 'two');

    expect(await fileStore.readText('root/log.txt')).toBe('onetwo');
  });

  it.each([
    [1, 2, [11, 12]],
    [3, 5, [13]],
  ])('reads the range at offset %d with length %d', async (offset, length, expectedBytes) => {
    await fileStore.writeFile('root/data.bin', Uint8Array.of(10, 11, 12, 13));

    expect([...(await fileStore.readRange('root/data.bin', offset, length))]).toEqual(expectedBytes);
  });

  it('rejects a read of a missing file', async () => {
    await expect(fileStore.readText('root/missing')).rejects.toThrow();
  });

  it('returns null for the size of a deleted file', async () => {
    await fileStore.writeFile('root/file.txt', 'content');
    await fileStore.deleteFile('root/file.txt');

    expect(await fileStore.getFileSize('root/file.txt')).toBeNull();
  });

  it('lists only the direct children of a directory', async () => {
    await fileStore.writeFile('root/file.txt', '');
    await fileStore.writeFile('root/nested/inner.txt', '');

    expect((await fileStore.listDirectory('root')).sort()).toEqual(['file.txt', 'nested']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await fileStore.listDirectory('root')).toEqual([]);
  });
});
