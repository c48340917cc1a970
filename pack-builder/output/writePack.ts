import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import {
  BYTES_PER_MB,
  computePackSizeBytes,
  type PackFile,
  PART_SIZE_BYTES,
  type PublishedPack,
} from '../../src/domain/packs/dataPack';
import { getPackDirectory } from '../../src/domain/packs/packPaths';

const BUILD_ID_LENGTH = 16;

export type PackEdition = Pick<PublishedPack, 'version' | 'expiresAt' | 'credits'>;

export interface PackContent extends PackEdition, Pick<PublishedPack, 'kind'> {
  /** By file name, the function that writes the file. */
  readonly fileWriters: Readonly<Record<string, (outputPath: string) => Promise<void>>>;
}

export async function describePackFile(filePath: string): Promise<PackFile> {
  const { size: sizeBytes } = await stat(filePath);
  const partDigests: string[] = [];
  for (let start = 0; start < sizeBytes; start += PART_SIZE_BYTES) {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(filePath, { start, end: start + PART_SIZE_BYTES - 1 }))
      hash.update(chunk);
    partDigests.push(hash.digest('hex'));
  }
  return { name: path.basename(filePath), sizeBytes, partDigests };
}

/** Writes a pack into the store, in a directory that is named after its content and appears only when it is complete. */
export async function writePack(
  storeDirectory: string,
  regionId: string,
  content: PackContent,
): Promise<PublishedPack> {
  const { kind, version, expiresAt, credits } = content;
  const kindDirectory = path.join(storeDirectory, regionId, kind);
  await mkdir(kindDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(kindDirectory, 'staging-'));
  try {
    const files: PackFile[] = [];
    for (const [fileName, writePackFile] of Object.entries(content.fileWriters)) {
      await writePackFile(path.join(stagingDirectory, fileName));
      files.push(await describePackFile(path.join(stagingDirectory, fileName)));
    }
    const buildId = createHash('sha256')
      .update(JSON.stringify([version, expiresAt, files]))
      .digest('hex')
      .slice(0, BUILD_ID_LENGTH);
    const pack = {
      regionId,
      kind,
      buildId,
      version,
      expiresAt,
      sizeMb: computePackSizeBytes({ files }) / BYTES_PER_MB,
      files,
      credits,
    };
    const packDirectory = path.join(storeDirectory, getPackDirectory(pack));
    if (!existsSync(packDirectory)) await rename(stagingDirectory, packDirectory);
    return pack;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
