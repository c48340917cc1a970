import { describe, expect, it } from 'vitest';

import { clipChordsToRing } from './clipChordsToRing';

const EASTBOUND_CHORDS = [0, 4].map((lon) => ({ lat: 0, lon, latSpanDeg: 0, lonSpanDeg: 4 }));

/** Parses "lon,lat lon,lat ..." and closes the ring. */
function parseRing(text: string) {
  const vertices = text
    .split(' ')
    .map((pair) => ({ lon: Number(pair.split(',')[0]), lat: Number(pair.split(',')[1]) }));
  return [...vertices, ...vertices.slice(0, 1)];
}

describe('clipChordsToRing', () => {
  it('joins a range that continues over several chords', () => {
    expect(clipChordsToRing(EASTBOUND_CHORDS, parseRing('2,-1 6,-1 6,1 2,1'))).toEqual([
      { startFraction: 0.25, endFraction: 0.75 },
    ]);
  });

  it('returns one range for each arm of a concave ring', () => {
    expect(clipChordsToRing(EASTBOUND_CHORDS, parseRing('1,1 1,-2 7,-2 7,1 6,1 6,-1 2,-1 2,1'))).toEqual([
      { startFraction: 0.125, endFraction: 0.25 },
      { startFraction: 0.75, endFraction: 0.875 },
    ]);
  });

  it('returns the whole leg when it lies inside the ring', () => {
    expect(clipChordsToRing(EASTBOUND_CHORDS, parseRing('-1,-1 9,-1 9,1 -1,1'))).toEqual([
      { startFraction: 0, endFraction: 1 },
    ]);
  });

  it('treats a ring around a pole as containing that pole', () => {
    const chords = [{ lat: -85, lon: 10, latSpanDeg: 1, lonSpanDeg: 0 }];

    expect(clipChordsToRing(chords, parseRing('0,-80 120,-80 -120,-80'))).toHaveLength(1);
  });
});
