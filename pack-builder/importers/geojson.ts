import type { FeatureCollection, Geometry, Position } from 'geojson';

import type { LatLon } from '../../src/domain/geodesy/latLon';
import { type Point, projectToWorld } from '../../src/domain/geodesy/mercator';
import { TILE_IMAGE_SIZE_PX } from '../../src/domain/packs/tileSource';
import type { FeatureClass, FeatureReader } from '../map/chartFeature';
import { convertWorldToPixel } from '../map/tileGrid';

/** A line that runs this far outside a tile can still reach into it. */
const TILE_MARGIN_PX = 8;

export interface GeographicFeature {
  readonly featureClass: FeatureClass;
  readonly paths: readonly (readonly LatLon[])[];
}

function listPaths(geometry: Geometry | null): Position[][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

/** Returns the lines and polygons of a GeoJSON FeatureCollection. */
export function parseGeojsonFeatures(bytes: Uint8Array, featureClass: FeatureClass): GeographicFeature[] {
  const collection = JSON.parse(new TextDecoder().decode(bytes)) as FeatureCollection<Geometry | null>;
  if (collection.type !== 'FeatureCollection')
    throw new RangeError(`type must be FeatureCollection, got ${collection.type}`);
  return collection.features.map(({ geometry }) => ({
    featureClass,
    paths: listPaths(geometry).map((path) => path.map(([lon = 0, lat = 0]) => ({ lat, lon }))),
  }));
}

function computeCorner(points: readonly Point[], selectValue: (first: number, second: number) => number): Point {
  return points.reduce((corner, { x, y }) => ({ x: selectValue(corner.x, x), y: selectValue(corner.y, y) }));
}

export function createGeographicFeatureReader(features: readonly GeographicFeature[]): FeatureReader {
  const projectedFeatures = features
    .filter(({ paths }) => paths.some((path) => path.length > 0))
    .map(({ featureClass, paths }) => {
      const worldPaths = paths.map((path) => path.map(projectToWorld));
      const points = worldPaths.flat();
      return {
        featureClass,
        worldPaths,
        northWest: computeCorner(points, Math.min),
        southEast: computeCorner(points, Math.max),
      };
    });

  return async (unwrappedTile) => {
    const tile = { ...unwrappedTile, x: unwrappedTile.x % 2 ** unwrappedTile.zoom };
    return projectedFeatures
      .filter((feature) => {
        const northWest = convertWorldToPixel(tile, feature.northWest);
        const southEast = convertWorldToPixel(tile, feature.southEast);
        return (
          Math.max(northWest.x, northWest.y) < TILE_IMAGE_SIZE_PX + TILE_MARGIN_PX &&
          Math.min(southEast.x, southEast.y) > -TILE_MARGIN_PX
        );
      })
      .map(({ featureClass, worldPaths }) => ({
        featureClass,
        paths: worldPaths.map((path) => path.map((point) => convertWorldToPixel(tile, point))),
      }));
  };
}
