import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import type { Site } from '../../src/domain/navdb/navPoint';

const CELL_SIZE_DEG = 0.25;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
/** Coverage reaches 3° from a site, which takes in offshore platforms. */
const MARGIN_CELL_COUNT = 12;

export type SiteLocation = Pick<Site, 'lat' | 'lon' | 'countryCode'>;

/** Cells are numbered in rows, from the south-west. */
function getCellIndex({ lat, lon }: SiteLocation): number {
  return Math.floor((lat + 90) / CELL_SIZE_DEG) * COLUMN_COUNT + Math.floor((lon + 180) / CELL_SIZE_DEG);
}

function getCellBox(cellIndex: number): BoundingBox {
  const west = (cellIndex % COLUMN_COUNT) * CELL_SIZE_DEG - 180;
  const south = Math.floor(cellIndex / COLUMN_COUNT) * CELL_SIZE_DEG - 90;
  return { west, south, east: west + CELL_SIZE_DEG, north: south + CELL_SIZE_DEG };
}

function listSurroundingCells(cellIndexes: ReadonlySet<number>): number[] {
  const surroundingIndexes = new Set<number>();
  for (const cellIndex of cellIndexes) {
    for (let row = -MARGIN_CELL_COUNT; row <= MARGIN_CELL_COUNT; row++) {
      for (let column = -MARGIN_CELL_COUNT; column <= MARGIN_CELL_COUNT; column++) {
        surroundingIndexes.add(cellIndex + row * COLUMN_COUNT + column);
      }
    }
  }
  return [...surroundingIndexes].sort((first, second) => first - second);
}

/**
 * Returns the grid cells that contain a site of one of the countries, or whose nearest site is one, joined into rows.
 * A single box around a country would also take in its neighbours' airports.
 */
export function computeCountryCoverage(sites: readonly SiteLocation[], countryCodes: readonly string[]): BoundingBox[] {
  const isDomestic = (site: SiteLocation | undefined): boolean => countryCodes.includes(site?.countryCode ?? '');
  const domesticCells = new Set(sites.filter(isDomestic).map(getCellIndex));
  const spatialIndex = new KDBush(sites.length);
  for (const { lon, lat } of sites) spatialIndex.add(lon, lat);
  spatialIndex.finish();

  const isNearestSiteDomestic = ({ west, south, east, north }: BoundingBox): boolean =>
    around(spatialIndex, (west + east) / 2, (south + north) / 2, 1).some((siteIndex) => isDomestic(sites[siteIndex]));

  const boxes: BoundingBox[] = [];
  for (const cellIndex of listSurroundingCells(domesticCells)) {
    const cell = getCellBox(cellIndex);
    if (!domesticCells.has(cellIndex) && !isNearestSiteDomestic(cell)) continue;
    const lastBox = boxes.at(-1);
    const isAdjacent = lastBox?.south === cell.south && lastBox.east === cell.west;
    if (isAdjacent) boxes.pop();
    boxes.push(isAdjacent ? { ...cell, west: lastBox.west } : cell);
  }
  return boxes;
}
