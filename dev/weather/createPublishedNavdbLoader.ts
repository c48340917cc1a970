import { readPublishedRegions } from '../../server/packs/readPublishedRegions';
import { mergeRegionalNavdbs } from '../../src/domain/navdb/mergeNavdbs';
import type { Navdb } from '../../src/domain/navdb/navdb';
import type { PublishedRegion } from '../../src/domain/packs/dataPack';
import { openNavdbPack } from '../../src/formats/packs/openPack';
import type { RangeReader } from '../../src/formats/packs/rangeReader';
import { directoryPackStore } from '../functions/directoryPackStore';

function openPackFile(packPath: string): RangeReader {
  const content = directoryPackStore.readFile(packPath);
  return async (offset, length) => new Uint8Array((await content)?.subarray(offset, offset + length) ?? []);
}

async function openNavdbs(regions: readonly PublishedRegion[]): Promise<Navdb> {
  const regionalNavdbs = regions.flatMap(({ bounds, packs }) =>
    packs
      .filter(({ kind }) => kind === 'navdb')
      .map(async (pack) => ({ bounds, navdb: await openNavdbPack(pack, openPackFile) })),
  );
  return mergeRegionalNavdbs(await Promise.all(regionalNavdbs));
}

/** Returns a function that gives the merged navdb of the development packs, and reopens it when the catalogue changes. */
export function createPublishedNavdbLoader(): () => Promise<Navdb> {
  let opened: { catalogue: string; navdb: Promise<Navdb> } | null = null;
  return async () => {
    const regions = await readPublishedRegions(directoryPackStore);
    const catalogue = JSON.stringify(regions);
    if (opened?.catalogue !== catalogue) opened = { catalogue, navdb: openNavdbs(regions) };
    return opened.navdb;
  };
}
