import path from 'node:path';

import { readBuiltRegions } from '../../pack-builder/output/packStore';
import { createFileRangeReader } from '../../pack-builder/sources/createFileRangeReader';
import type { PackKind, PublishedPack } from '../../src/domain/packs/dataPack';
import type { PackFileOpener } from '../../src/formats/packs/openPack';

export async function getBuiltPack(storeDirectory: string, regionId: string, kind: PackKind): Promise<PublishedPack> {
  const packs = (await readBuiltRegions(storeDirectory)).flatMap((region) => region.packs);
  const pack = packs.find((candidate) => candidate.regionId === regionId && candidate.kind === kind);
  if (!pack) throw new Error(`${storeDirectory} has no ${kind} pack of region ${regionId}`);
  return pack;
}

export function createStoreFileOpener(storeDirectory: string): PackFileOpener {
  return (relativePath) => createFileRangeReader(path.join(storeDirectory, relativePath));
}
