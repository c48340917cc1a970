import type { PositionDecoder, PositionFix } from '../../domain/position/positionFix';
import { MS_PER_DAY } from '../../domain/units/conversionFactors';
import { createNmeaSentenceReader } from './nmeaFraming';
import { type GgaSentence, parseNmeaSentence, type RmcSentence } from './parseNmeaSentence';

/** Some receivers send one sentence type less often than the other. Its values are reused up to this age. */
const MAX_SENTENCE_AGE_MS = 2000;

/** The sentences that share one time of day. */
interface Cycle {
  readonly timeOfDayMs: number | null;
  rmc?: RmcSentence;
  gga?: GgaSentence;
}

/**
 * Merges the RMC and GGA sentences of one time into a fix. A fix is held until its cycle has every sentence type that
 * the previous cycle had, or the next cycle starts.
 */
export function createNmeaDecoder(): PositionDecoder {
  const readSentences = createNmeaSentenceReader();
  let cycle: Cycle = { timeOfDayMs: null };
  let previousCycle = cycle;
  let heldFix: PositionFix | null = null;
  let lastDatedTimeMs: number | null = null;
  let lastRmc: RmcSentence | null = null;
  let lastGga: GgaSentence | null = null;

  function isRecent({ timeOfDayMs }: Pick<Cycle, 'timeOfDayMs'>): boolean {
    if (timeOfDayMs === null || cycle.timeOfDayMs === null) return timeOfDayMs === cycle.timeOfDayMs;
    return (cycle.timeOfDayMs - timeOfDayMs + MS_PER_DAY) % MS_PER_DAY <= MAX_SENTENCE_AGE_MS;
  }

  /** GGA has no date, so a time of day takes the date that puts it nearest to the last dated sentence. */
  function resolveTimeMs(timeOfDayMs: number | null): number | null {
    if (timeOfDayMs === null || lastDatedTimeMs === null) return null;
    return Math.round((lastDatedTimeMs - timeOfDayMs) / MS_PER_DAY) * MS_PER_DAY + timeOfDayMs;
  }

  function buildFix(): PositionFix | null {
    const position = cycle.rmc?.position ?? cycle.gga?.position;
    if (!position || cycle.rmc?.position === null || cycle.gga?.position === null) return null;

    const rmc = lastRmc?.position && isRecent(lastRmc) ? lastRmc : null;
    const altFt = lastGga?.position && isRecent(lastGga) ? lastGga.altFt : null;
    return {
      ...position,
      altFt,
      altitudeDatum: altFt === null ? null : 'msl',
      gsKt: rmc?.gsKt ?? null,
      trackTrueDeg: rmc?.trackTrueDeg ?? null,
      timeMs: resolveTimeMs(cycle.timeOfDayMs),
    };
  }

  function storeSentence(sentence: RmcSentence | GgaSentence): void {
    if (sentence.type === 'gga') {
      cycle.gga = sentence;
      lastGga = sentence;
      return;
    }
    cycle.rmc = sentence;
    lastRmc = sentence;
    const { position, dateMs, timeOfDayMs } = sentence;
    if (position && dateMs !== null && timeOfDayMs !== null) lastDatedTimeMs = dateMs + timeOfDayMs;
  }

  function handleSentence(sentence: RmcSentence | GgaSentence | null): PositionFix[] {
    if (!sentence) return [];

    const fixes: PositionFix[] = [];
    if (sentence.timeOfDayMs !== cycle.timeOfDayMs || cycle[sentence.type]) {
      previousCycle = cycle;
      cycle = { timeOfDayMs: sentence.timeOfDayMs };
      if (heldFix && isRecent(previousCycle)) fixes.push(heldFix);
    }
    storeSentence(sentence);

    const fix = buildFix();
    const isComplete = (cycle.rmc || !previousCycle.rmc) && (cycle.gga || !previousCycle.gga);
    heldFix = isComplete ? null : fix;
    return isComplete && fix ? [...fixes, fix] : fixes;
  }

  return { decodeBytes: (bytes) => readSentences(bytes).map(parseNmeaSentence).flatMap(handleSentence) };
}
