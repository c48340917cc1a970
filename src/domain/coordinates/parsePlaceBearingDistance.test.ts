import { describe, expect, it } from 'vitest';

import { parsePlaceBearingDistance } from './parsePlaceBearingDistance';

describe('parsePlaceBearingDistance', () => {
  it.each([
    ['BRK/270/12', 'BRK', 270, 'magnetic', 12],
    ['brk / 090t / 4,5 nm', 'brk', 90, 'true', 4.5],
    ['BRK270012', 'BRK', 270, 'magnetic', 12],
    ['BRK270/12', 'BRK', 270, 'magnetic', 12],
    ['Hütte 2/5/0.8', 'Hütte 2', 5, 'magnetic', 0.8],
  ])('parses %s', (text, place, bearingDeg, bearingReference, distanceNm) => {
    expect(parsePlaceBearingDistance(text)).toEqual({ place, bearingDeg, bearingReference, distanceNm });
  });

  it.each(['BRK', 'BRK/270', 'BRK/361/12', 'BRK/270/-3', '/270/12', 'BRK27012', 'BRK/270/1,250'])(
    'returns null for %s',
    (text) => {
      expect(parsePlaceBearingDistance(text)).toBeNull();
    },
  );
});
