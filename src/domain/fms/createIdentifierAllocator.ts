import type { FmsVersion } from './fmsExport';
import { extractAlphanumerics } from './fmsText';
import type { SourcePoint } from './sourcePoints';

const IDENTIFIER_LENGTH = 6;
/** For a name without Latin letters. */
const FALLBACK_STEM = 'USR';
const MAX_GTN_DIGIT_COUNT = 4;
const HASH_LENGTH = 3;
const HASH_RADIX = 36;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a, reduced to three characters of A-Z and 0-9. */
function computeHash(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME) >>> 0;
  return hash.toString(HASH_RADIX).toUpperCase().padStart(HASH_LENGTH, '0').slice(-HASH_LENGTH);
}

/** Splits "Platform 12" into PLATFORM and 12. */
function splitName(name: string, maxDigitCount: number): { stem: string; digits: string } {
  const digits = /\d+$/.exec(name)?.[0].slice(-maxDigitCount) ?? '';
  const stem = extractAlphanumerics(name.slice(0, name.length - digits.length));
  return { stem: stem || FALLBACK_STEM, digits };
}

function appendSuffix(stem: string, suffix: string): string {
  return stem.slice(0, IDENTIFIER_LENGTH - suffix.length) + suffix;
}

/** A GTN flight plan contains positions, not names, so a name that the unit already stores cannot move the route. */
function formatGtnIdentifier({ point }: SourcePoint, collisionCount: number): string {
  const { stem, digits } = splitName(point.name, MAX_GTN_DIGIT_COUNT);
  if (collisionCount === 0) return appendSuffix(stem, digits);
  // The X keeps the second "Pad 7" from reading as "Pad 2".
  return appendSuffix(stem + digits, `${digits === '' ? '' : 'X'}${collisionCount + 1}`);
}

/**
 * A G1000 can keep the coordinates of a stored user waypoint with the same identifier, which would route this mission
 * to an earlier mission's DATUM. The identifier therefore contains a hash of the position.
 */
function formatG1000Identifier({ point, patternKey }: SourcePoint, collisionCount: number): string {
  const { stem, digits } = splitName(point.name, IDENTIFIER_LENGTH - HASH_LENGTH);
  if (patternKey !== null) return appendSuffix(stem, computeHash(`${collisionCount}:${patternKey}`) + digits);
  return appendSuffix(stem, digits + computeHash(`${collisionCount}:${point.lat}:${point.lon}`));
}

const IDENTIFIER_FORMATTERS = { gtn: formatGtnIdentifier, g1000: formatG1000Identifier };

/**
 * Each call of the allocator returns a new identifier that is not in `publishedIdentifiers`. After a collision it also
 * avoids the first choice of every other source point, so that a second "LZ" does not take LZ2 from "LZ 2".
 */
export function createIdentifierAllocator(
  version: FmsVersion,
  sourcePoints: readonly SourcePoint[],
  publishedIdentifiers: readonly string[],
): (sourcePoint: SourcePoint) => string {
  const formatIdentifier = IDENTIFIER_FORMATTERS[version];
  const firstChoices = new Set(sourcePoints.map((sourcePoint) => formatIdentifier(sourcePoint, 0)));
  const usedIdentifiers = new Set(publishedIdentifiers);
  const collisionCounts = new Map<string, number>();

  function findAlternativeIdentifier(sourcePoint: SourcePoint): string {
    // Points with the same first alternative share one counter, so that no search repeats an earlier one.
    const firstAlternative = formatIdentifier(sourcePoint, 1);
    let collisionCount = collisionCounts.get(firstAlternative) ?? 1;
    let identifier = firstAlternative;
    while (usedIdentifiers.has(identifier) || firstChoices.has(identifier)) {
      collisionCount++;
      identifier = formatIdentifier(sourcePoint, collisionCount);
    }
    collisionCounts.set(firstAlternative, collisionCount);
    return identifier;
  }

  return (sourcePoint) => {
    const firstChoice = formatIdentifier(sourcePoint, 0);
    const identifier = usedIdentifiers.has(firstChoice) ? findAlternativeIdentifier(sourcePoint) : firstChoice;
    usedIdentifiers.add(identifier);
    return identifier;
  };
}
