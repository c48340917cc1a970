import { Directory, File } from 'expo-file-system';
import { z } from 'zod';

import { GTN_ROUTE_DIRECTORY } from '../../formats/garmin/createCardFiles';
import { type FmsCard, type FmsLink, splitCardPath } from './FmsLink';
import { FmsLinkError } from './FmsLinkError';

/** For any other MIME type, Android appends that type's extension to the file name. */
const BINARY_MIME_TYPE = 'application/octet-stream';
/** The rejections of a dismissed picker on Android and iOS. */
const pickerCancellationSchema = z.object({ code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) });

/**
 * FAT ignores case. On Android, `entry.name` comes from the document id, which for an entry in the root includes the
 * volume: `1A2B-3C4D:user.wpt`.
 */
function hasName(entry: Directory | File, name: string): boolean {
  return entry.name.replace(/^.*:/, '').toUpperCase() === name.toUpperCase();
}

/** A child's content URI cannot be derived from its parent's, so children are found by listing. */
function findDirectory(parent: Directory, name: string): Directory | undefined {
  return parent.list().find((entry): entry is Directory => entry instanceof Directory && hasName(entry, name));
}

function findFile(root: Directory, path: string): File | undefined {
  const { directoryName, fileName } = splitCardPath(path);
  const directory = directoryName === null ? root : findDirectory(root, directoryName);
  return directory?.list().find((entry): entry is File => entry instanceof File && hasName(entry, fileName));
}

function replaceFile(root: Directory, path: string, bytes: Uint8Array): void {
  const { directoryName, fileName } = splitCardPath(path);
  const directory =
    directoryName === null ? root : (findDirectory(root, directoryName) ?? root.createDirectory(directoryName));
  // Android opens a content URI in mode "w", which does not truncate longer content.
  findFile(root, path)?.delete();
  const file = directory.createFile(fileName, BINARY_MIME_TYPE);
  try {
    file.write(bytes);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

function createDirectoryCard(root: Directory): FmsCard {
  async function accessFile<Result>(path: string, runOperation: () => Result | Promise<Result>): Promise<Result> {
    try {
      return await runOperation();
    } catch (error) {
      throw new FmsLinkError(root.exists ? 'refused' : 'disconnected', `Access to ${path} failed`, { cause: error });
    }
  }
  return {
    readFile: (path) => accessFile(path, () => findFile(root, path)?.bytes() ?? null),
    writeFile: (path, bytes) => accessFile(path, () => replaceFile(root, path, bytes)),
    deleteFile: (path) => accessFile(path, () => findFile(root, path)?.delete()),
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (pickerCancellationSchema.safeParse(error).success) return null;
    throw new FmsLinkError('disconnected', 'The directory picker failed', { cause: error });
  }
}

/** A card reader on the device's port. The picker opens for every export, because an iOS grant lasts one launch. */
export const cardReaderLink: FmsLink = {
  async openCard() {
    const root = await pickDirectory();
    if (root === null) return null;
    if (hasName(root, GTN_ROUTE_DIRECTORY)) {
      throw new FmsLinkError('notCardRoot', `Expected the root of the card, got its ${GTN_ROUTE_DIRECTORY} directory`);
    }
    return createDirectoryCard(root);
  },
};
