import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from './FileStore';

/** Resolves a `FileStore` path, for device services that pass a file to native code. */
export function getDeviceFile(path: string): File {
  return new File(Paths.document, path);
}

function ensureDeviceFile(path: string): File {
  const file = getDeviceFile(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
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
    writeFile: async (path, content) => ensureDeviceFile(path).write(content),
    // On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full, which ends the process.
    async appendFile(path, content) {
      const handle = ensureDeviceFile(path).open(FileMode.Append);
      try {
        handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
      } finally {
        handle.close();
      }
    },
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
