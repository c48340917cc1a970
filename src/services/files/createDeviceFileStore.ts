import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from './FileStore';

/** Resolves a `FileStore` path, for device services that pass a file to native code. */
export function getDeviceFile(path: string): File {
  return new File(Paths.document, path);
}

function writeDeviceFile(path: string, content: string | Uint8Array, options: { append: boolean }): void {
  const file = getDeviceFile(path);
  if (!file.exists) file.create({ intermediates: true });
  file.write(content, options);
}

export function createDeviceFileStore(): FileStore {
  return {
    readText: async (path) => getDeviceFile(path).text(),
    readBytes: async (path) => getDeviceFile(path).bytes(),
    async readRange(path, offset, length) {
      const handle = getDeviceFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    writeFile: async (path, content) => writeDeviceFile(path, content, { append: false }),
    appendFile: async (path, content) => writeDeviceFile(path, content, { append: true }),
    async getFileSize(path) {
      const file = getDeviceFile(path);
      return file.exists ? file.size : null;
    },
    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteFile(path) {
      const file = getDeviceFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) directory.delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
