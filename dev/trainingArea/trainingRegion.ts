import type { Region } from '../../src/domain/packs/dataPack';

/** Open ocean in the North Atlantic, where no real pack has a feature. */
export const TRAINING_REGION: Region = {
  id: 'training',
  name: 'Training Area (fictional)',
  bounds: { west: -36, south: 44, east: -34.5, north: 45 },
};
