import type { SarPattern } from '../mission/legAction';

export const SAR_PATTERN_TYPES = [
  'expandingSquare',
  'sectorSearch',
  'parallelTrack',
  'creepingLine',
  'trackLine',
] as const satisfies readonly SarPattern['type'][];

const DEFAULT_TRACK_SPACING_NM = 0.5;

/** Keeps the course, turn direction and track spacing. The other dimensions are reset. */
export function changeSarPatternType(
  pattern: Pick<SarPattern, 'courseTrueDeg' | 'turnDirection'> & { readonly trackSpacingNm?: number },
  type: SarPattern['type'],
): SarPattern {
  const { courseTrueDeg, turnDirection, trackSpacingNm = DEFAULT_TRACK_SPACING_NM } = pattern;
  const orientation = { courseTrueDeg, turnDirection };
  switch (type) {
    case 'expandingSquare':
      return { ...orientation, type, trackSpacingNm, legCount: 10 };
    case 'sectorSearch':
      return { ...orientation, type, radiusNm: 2 };
    case 'parallelTrack':
      return { ...orientation, type, trackSpacingNm, legLengthNm: 3, legCount: 4 };
    case 'creepingLine':
      return { ...orientation, type, trackSpacingNm, legLengthNm: 1.5, legCount: 8 };
    case 'trackLine':
      return { ...orientation, type, trackSpacingNm, legLengthNm: 5, isReturn: true };
  }
}
