export interface PlaceBearingDistance {
  /** Identifier or name of the reference point. */
  readonly place: string;
  readonly bearingDeg: number;
  readonly bearingReference: 'magnetic' | 'true';
  readonly distanceNm: number;
}

const SEPARATED_PATTERN = /^([^/]+?) ?\/ ?(\d{1,3}(?:[.,]\d)?)°?([MT])? ?\/ ?(\d{1,3}(?:[.,]\d{1,2})?) ?(?:NM)?$/i;
/** Item 15 of the ICAO flight plan (`BRK270012`), and the form that an FMS scratchpad takes (`BRK270/12`). */
const COMPACT_PATTERN = /^([A-Z]{2,5})(\d{3})([MT])?(?:\/|(?=\d{3}$))(\d{1,3}(?:[.,]\d{1,2})?)$/i;
const MAX_BEARING_DEG = 360;
const MAX_TEXT_LENGTH = 100;

/** Parses `BRK/270/12`. The bearing is magnetic unless it ends in T, and the distance is in nautical miles. */
export function parsePlaceBearingDistance(text: string): PlaceBearingDistance | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const [, place, bearing, reference, distance] =
    SEPARATED_PATTERN.exec(trimmedText) ?? COMPACT_PATTERN.exec(trimmedText) ?? [];
  if (!place || !bearing || !distance) return null;

  const bearingDeg = Number(bearing.replace(',', '.'));
  if (bearingDeg > MAX_BEARING_DEG) return null;
  return {
    place,
    bearingDeg,
    bearingReference: reference?.toUpperCase() === 'T' ? 'true' : 'magnetic',
    distanceNm: Number(distance.replace(',', '.')),
  };
}
