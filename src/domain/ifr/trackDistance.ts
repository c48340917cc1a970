import { sumBy } from '../collections/sumBy';
import type { LatLon } from '../geodesy/latLon';
import {
  computeChordNm,
  computeDistanceToChordNm,
  convertToEarthVector,
  type EarthVector,
  interpolateVectors,
} from './earthVector';

const SAME_TRACK_TOLERANCE_NM = 2;
const SAMPLE_COUNT = 50;

interface TrackChord {
  readonly from: EarthVector;
  readonly to: EarthVector;
  readonly lengthNm: number;
}

function listChords(track: readonly LatLon[]): TrackChord[] {
  const vectors = track.map(convertToEarthVector);
  return vectors.flatMap((to, index) => {
    const from = vectors[index - 1];
    return from ? { from, to, lengthNm: computeChordNm(from, to) } : [];
  });
}

function sampleEvenly(chords: readonly TrackChord[]): EarthVector[] {
  const spacingNm = sumBy(chords, ({ lengthNm }) => lengthNm) / SAMPLE_COUNT;
  const samples: EarthVector[] = [];
  let offsetNm = spacingNm / 2;
  for (const { from, to, lengthNm } of chords) {
    for (; offsetNm < lengthNm; offsetNm += spacingNm) samples.push(interpolateVectors(from, to, offsetNm / lengthNm));
    offsetNm -= lengthNm;
  }
  return samples;
}

function measureDistanceNm(point: EarthVector, chords: readonly TrackChord[]): number {
  return Math.min(...chords.map(({ from, to }) => computeDistanceToChordNm(point, from, to)));
}

/** Returns a function that gives the distance from a position to the nearest point of `track`. */
export function createTrackDistanceMeasure(track: readonly LatLon[]): (position: LatLon) => number {
  const chords = listChords(track);
  return (position) => measureDistanceNm(convertToEarthVector(position), chords);
}

/** Returns the share of `track` that lies along `otherTrack`. Fixes cannot decide this: RNAV routes overlie VOR airways. */
export function computeSharedFraction(track: readonly LatLon[], otherTrack: readonly LatLon[]): number {
  const otherChords = listChords(otherTrack);
  const sharedSamples = sampleEvenly(listChords(track)).filter(
    (sample) => measureDistanceNm(sample, otherChords) <= SAME_TRACK_TOLERANCE_NM,
  );
  return sharedSamples.length / SAMPLE_COUNT;
}
