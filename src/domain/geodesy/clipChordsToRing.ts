import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';

import type { Chord } from './chords';
import type { LatLon } from './latLon';

/** A part of a leg, as fractions of its length. */
export interface FractionRange {
  readonly startFraction: number;
  readonly endFraction: number;
}

type Coordinates = [lon: number, lat: number];

/** Shifts `lon` by whole turns to the value nearest to `referenceLon`. */
function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Makes longitudes continuous, so that an edge across the antimeridian takes the shorter arc. */
function unwrapRing(ring: readonly LatLon[]): Coordinates[] {
  let previousLon = ring[0]?.lon ?? 0;
  const coordinates = ring.map(({ lat, lon }): Coordinates => {
    previousLon = unwrapLongitude(lon, previousLon);
    return [previousLon, lat];
  });
  const [first] = coordinates;
  if (!first || first[0] === previousLon) return coordinates;

  // The ring encircles a pole: close it along that pole.
  const poleLat = first[1] < 0 ? -90 : 90;
  return [...coordinates, [previousLon, poleLat], [first[0], poleLat], first];
}

/** Returns the fractions of `chord` at which it crosses an edge, in ascending order. */
function findCrossingFractions(chord: Chord, coordinates: readonly Coordinates[]): number[] {
  const fractions: number[] = [];
  let previous: Coordinates | null = null;
  for (const vertex of coordinates) {
    if (previous) {
      const edgeLon = vertex[0] - previous[0];
      const edgeLat = vertex[1] - previous[1];
      const offsetLon = previous[0] - chord.lon;
      const offsetLat = previous[1] - chord.lat;
      const determinant = chord.lonSpanDeg * edgeLat - chord.latSpanDeg * edgeLon;
      const chordFraction = (offsetLon * edgeLat - offsetLat * edgeLon) / determinant;
      const edgeFraction = (offsetLon * chord.latSpanDeg - offsetLat * chord.lonSpanDeg) / determinant;
      if (chordFraction > 0 && chordFraction < 1 && edgeFraction >= 0 && edgeFraction <= 1)
        fractions.push(chordFraction);
    }
    previous = vertex;
  }
  return fractions.sort((first, second) => first - second);
}

/** Returns the parts of a leg that lie inside the closed `ring` or on its edge, in order. */
export function clipChordsToRing(chords: readonly Chord[], ring: readonly LatLon[]): FractionRange[] {
  const coordinates = unwrapRing(ring);
  const area = polygon([coordinates]);
  const longitudes = coordinates.map(([lon]) => lon);
  const centerLon = (Math.min(...longitudes) + Math.max(...longitudes)) / 2;
  const ranges: { startFraction: number; endFraction: number }[] = [];

  chords.forEach((wrappedChord, chordIndex) => {
    const chord = { ...wrappedChord, lon: unwrapLongitude(wrappedChord.lon, centerLon) };
    let start = 0;
    for (const end of [...findCrossingFractions(chord, coordinates), 1]) {
      const middle = (start + end) / 2;
      if (booleanPointInPolygon([chord.lon + middle * chord.lonSpanDeg, chord.lat + middle * chord.latSpanDeg], area)) {
        const startFraction = (chordIndex + start) / chords.length;
        const endFraction = (chordIndex + end) / chords.length;
        const previous = ranges[ranges.length - 1];
        if (previous?.endFraction === startFraction) previous.endFraction = endFraction;
        else ranges.push({ startFraction, endFraction });
      }
      start = end;
    }
  });
  return ranges;
}
