import { z } from 'zod';

import { publishedPackSchema, regionSchema } from '../../../contract/packCatalogueSchema';
import {
  getPackKey,
  PACK_KINDS,
  type PackRef,
  PART_SIZE_BYTES,
  type PublishedPack,
  type RegionPack,
} from '../../../domain/packs/dataPack';
import { getPackFilePath } from '../../../domain/packs/packPaths';
import type { PackFileOpener } from '../../../formats/packs/openPack';
import { concatenateBytes } from '../../../formats/packs/rangeReader';
import type { DocumentDirectory } from '../../../services/files/createDocumentDirectory';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';
import { openUserDirectory } from '../../records';

const MANIFEST_FORMAT = { formatVersion: 1, schema: z.object({ region: regionSchema, pack: publishedPackSchema }) };

/** A byte range of a published file, stored on the device as a file of its own. */
export interface PackPart {
  readonly fileName: string;
  readonly offset: number;
  readonly length: number;
  readonly digest: string;
  readonly path: string;
}

/**
 * Each build has its own directory, so a download never touches the installed version. Writing the installed manifest
 * is the single step that switches versions. Manifests are named by `getPackKey`.
 */
export interface PackStorage {
  readonly installedManifests: DocumentDirectory<RegionPack>;
  readonly downloadManifests: DocumentDirectory<RegionPack>;
  readonly openFile: PackFileOpener;
  listParts(pack: PublishedPack): PackPart[];
  measureStoredBytes(pack: PublishedPack): Promise<number>;
  /** Deletes the builds of one pack that neither of its manifests names. */
  deleteUnusedBuilds(pack: Pick<PackRef, 'regionId' | 'kind'>): Promise<void>;
  /** Skips a pack whose installed manifest is damaged or from a newer app, since its build in use is unknown. */
  deleteAllUnusedBuilds(): Promise<void>;
}

export async function readManifests(manifests: DocumentDirectory<RegionPack>): Promise<RegionPack[]> {
  const regionPacks = await Promise.all((await manifests.listNames()).map(manifests.readDocument));
  return regionPacks.filter((regionPack) => regionPack !== null);
}

function createPackStorage(scope: UserScope): PackStorage {
  const { fileStore } = scope.services;
  const filesDirectory = `${scope.directory}/packs/files`;
  const installedManifests = openUserDirectory(scope, 'packs/installed', MANIFEST_FORMAT);
  const downloadManifests = openUserDirectory(scope, 'packs/downloads', MANIFEST_FORMAT);

  function getPartPath(filePath: string, partIndex: number): string {
    return `${filesDirectory}/${filePath}.${partIndex}`;
  }

  function listParts(pack: PublishedPack): PackPart[] {
    return pack.files.flatMap(({ name, sizeBytes, partDigests }) =>
      partDigests.map((digest, partIndex) => {
        const offset = partIndex * PART_SIZE_BYTES;
        const path = getPartPath(getPackFilePath(pack, name), partIndex);
        return { fileName: name, offset, length: Math.min(PART_SIZE_BYTES, sizeBytes - offset), digest, path };
      }),
    );
  }

  async function readFileRange(filePath: string, offset: number, length: number): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    const endOffset = offset + length;
    for (let position = offset; position < endOffset;) {
      const offsetInPart = position % PART_SIZE_BYTES;
      const chunkLength = Math.min(PART_SIZE_BYTES - offsetInPart, endOffset - position);
      const partPath = getPartPath(filePath, Math.floor(position / PART_SIZE_BYTES));
      chunks.push(await fileStore.readRange(partPath, offsetInPart, chunkLength));
      position += chunkLength;
    }
    return concatenateBytes(chunks);
  }

  async function deleteUnusedBuilds(pack: Pick<PackRef, 'regionId' | 'kind'>): Promise<void> {
    const packDirectory = `${filesDirectory}/${pack.regionId}/${pack.kind}`;
    // A build is listed before the manifests are read, and they are read in the order in which they are written, so a
    // download that starts or finishes meanwhile is never taken for unused.
    const buildIds = await fileStore.listDirectory(packDirectory);
    const download = await downloadManifests.readDocument(getPackKey(pack));
    const installed = await installedManifests.readDocument(getPackKey(pack));
    for (const buildId of buildIds) {
      const isUsed = buildId === download?.pack.buildId || buildId === installed?.pack.buildId;
      if (!isUsed) await fileStore.deleteDirectory(`${packDirectory}/${buildId}`);
    }
  }

  async function hasUnreadableManifest(packKey: string): Promise<boolean> {
    const hasManifest = (await installedManifests.listNames()).includes(packKey);
    return hasManifest && (await installedManifests.readDocument(packKey)) === null;
  }

  return {
    installedManifests,
    downloadManifests,
    listParts,
    deleteUnusedBuilds,
    openFile: (filePath) => (offset, length) => readFileRange(filePath, offset, length),
    async measureStoredBytes(pack) {
      const sizes = await Promise.all(listParts(pack).map(({ path }) => fileStore.getFileSize(path)));
      return sizes.reduce<number>((totalBytes, sizeBytes) => totalBytes + (sizeBytes ?? 0), 0);
    },
    async deleteAllUnusedBuilds() {
      for (const regionId of await fileStore.listDirectory(filesDirectory)) {
        for (const kind of PACK_KINDS) {
          const pack = { regionId, kind };
          if (!(await hasUnreadableManifest(getPackKey(pack)))) await deleteUnusedBuilds(pack);
        }
      }
    },
  };
}

export const getPackStorage = memoizeByScope(createPackStorage);
