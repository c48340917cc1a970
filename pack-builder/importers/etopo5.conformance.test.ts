import path from 'node:path';

import { expect, it } from 'vitest';

import { PACK_SOURCE_DIRECTORY } from '../../dev/testing/conformanceFiles';
import { parseSourceBytes } from '../sources/readSource';
import { parseEtopo5 } from './etopo5';

const raster = await parseSourceBytes(path.join(PACK_SOURCE_DIRECTORY, 'elevation/world/etopo5.cdf.gz'), parseEtopo5);

it.each([
  ['Pikes Peak', 38.8405, -105.0442, 3085],
  ['Mont Blanc', 45.8326, 6.8652, 1782],
])('reads the cell nearest to %s', (_, lat, lon, expectedM) => {
  const window = {
    row: Math.round((90 - lat) * 12),
    column: Math.round((lon + 180) * 12),
    rowCount: 1,
    columnCount: 1,
  };

  expect([...raster.readWindow(window, 1)]).toEqual([expectedM]);
});
