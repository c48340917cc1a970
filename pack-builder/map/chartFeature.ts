import type { Point } from '../../src/domain/geodesy/mercator';
import type { Tile } from './tileGrid';

export type AreaClass = 'builtUpArea' | 'water';
export type LineClass =
  | 'stream'
  | 'river'
  | 'stateBorder'
  | 'countryBorder'
  | 'minorRoad'
  | 'secondaryRoad'
  | 'primaryRoad'
  | 'highway'
  | 'taxiway'
  | 'runway';
export type FeatureClass = AreaClass | LineClass;

export interface ChartFeature {
  readonly featureClass: FeatureClass;
  /** Lines or rings in the tile's pixels. */
  readonly paths: readonly (readonly Point[])[];
}

export type FeatureReader = (tile: Tile) => Promise<ChartFeature[]>;
