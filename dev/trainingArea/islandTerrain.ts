import { createNoise2D } from 'simplex-noise';

import { RADIANS_PER_DEGREE } from '../../src/domain/geodesy/angles';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { createSeededRandom } from './createSeededRandom';

const SEED = 2027;
const CENTER: LatLon = { lat: 44.5, lon: -35.38 };
const LAT_RADIUS_DEG = 0.31;
const LON_RADIUS_DEG = 0.46;
const COASTAL_PLAIN_M = 220;
const MOUNTAIN_HEIGHT_M = 3500;
/** The mountains end at this fraction of the distance from the centre to the coast. */
const MOUNTAIN_RADIUS = 0.92;
/** No part of the coast is farther from the centre, in island radii. */
const MAX_COAST_RADIUS = 1.4;
const COAST_OCTAVE_COUNT = 8;
const RIDGE_OCTAVE_COUNT = 6;

const computeNoise = createNoise2D(createSeededRandom(SEED));

/** Fewer octaves give a smoother outline. */
function computeCoastRadius(east: number, north: number, octaveCount: number): number {
  let radius = 1;
  for (let octave = 0; octave < octaveCount; octave++) {
    const frequency = 2 ** octave;
    radius +=
      (Math.min(1, octaveCount - octave) * 0.15 * computeNoise(east * frequency, north * frequency)) / frequency;
  }
  return radius;
}

/** Ridged fractal noise from 0 to 1. Each octave is weighted by the previous one, which leaves the valleys smooth. */
function computeRidges(x: number, y: number): number {
  let height = 0;
  let weight = 1;
  for (let octave = 0; octave < RIDGE_OCTAVE_COUNT; octave++) {
    const frequency = 1.6 * 2 ** octave;
    const ridge = (1 - Math.abs(computeNoise(x * frequency + 7 * octave, y * frequency))) ** 2 * weight;
    height += ridge / 2 ** (octave + 1);
    weight = Math.min(1, 0.3 + 1.5 * ridge);
  }
  return height;
}

/** Returns the position at `coastFraction` of the way from the centre to the coast, rounded to 5 decimals. */
export function computeIslandPosition(
  bearingDeg: number,
  coastFraction: number,
  octaveCount: number = COAST_OCTAVE_COUNT,
): LatLon {
  const east = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const radius = coastFraction * computeCoastRadius(east, north, octaveCount);
  return {
    lat: Number((CENTER.lat + north * radius * LAT_RADIUS_DEG).toFixed(5)),
    lon: Number((CENTER.lon + east * radius * LON_RADIUS_DEG).toFixed(5)),
  };
}

export function computeIslandElevationM({ lat, lon }: LatLon): number {
  const x = (lon - CENTER.lon) / LON_RADIUS_DEG;
  const y = (lat - CENTER.lat) / LAT_RADIUS_DEG;
  const radius = Math.sqrt(x * x + y * y) || Number.EPSILON;
  if (radius > MAX_COAST_RADIUS) return 0;
  const coastFraction = radius / computeCoastRadius(x / radius, y / radius, COAST_OCTAVE_COUNT);
  if (coastFraction >= 1) return 0;

  // The coast's detail fades inland, where it would otherwise show as radial ridges.
  const inlandFraction = Math.min(1, radius / computeCoastRadius(x / radius, y / radius, 3 * coastFraction ** 2));
  const mountainWeight = Math.cos((Math.min(1, inlandFraction / MOUNTAIN_RADIUS) * Math.PI) / 2) ** 1.3;
  const ridges = computeRidges(x, y);
  return 1 + COASTAL_PLAIN_M * (1 - inlandFraction) + MOUNTAIN_HEIGHT_M * mountainWeight * (0.25 + 0.75 * ridges);
}
