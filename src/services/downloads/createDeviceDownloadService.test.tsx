import { createHash } from 'node:crypto';

import { File } from 'expo-file-system';

import { createDeviceFileStore } from '../files/createDeviceFileStore';
import { createDeviceDownloadService } from './createDeviceDownloadService';
import type { RangeDownload } from './DownloadService';

const mockCreateHash = createHash;

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: async (algorithm: string, bytes: Uint8Array) =>
    new Uint8Array(mockCreateHash(algorithm).update(bytes).digest()).buffer,
}));

const fileStore = createDeviceFileStore();
const downloadService = createDeviceDownloadService();

function createDownload(overrides: Partial<RangeDownload> = {}): RangeDownload {
  const { signal } = new AbortController();
  return {
    url: 'http://127.0.0.1/pack',
    offset: 100,
    length: 50,
    path: 'packs/build/part.0',
    signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

it('requests an inclusive byte range and replaces an existing file', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  await downloadService.downloadRange(createDownload());

  expect(downloadFile.mock.lastCall?.[2]).toMatchObject({ headers: { Range: 'bytes=100-149' }, idempotent: true });
});

it('stores the response at the FileStore path and reports its size', async () => {
  const download = createDownload();

  await downloadService.downloadRange(download);

  expect(download.onProgress).toHaveBeenLastCalledWith(await fileStore.getFileSize(download.path));
});

it('rejects when the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadService.downloadRange(createDownload({ signal: controller.signal }))).rejects.toMatchObject({
    name: 'AbortError',
  });
});

it('computes the digest of the FIPS 180 example "abc"', async () => {
  await fileStore.writeFile('abc.txt', 'abc');

  expect(await downloadService.computeFileDigest('abc.txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
