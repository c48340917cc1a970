import { MS_PER_HOUR } from '../units/conversionFactors';

export const AIRAC_CYCLE_MS = 28 * 24 * MS_PER_HOUR;
/** Effective date of cycle 2001. */
const REFERENCE_EFFECTIVE_MS = Date.UTC(2020, 0, 2);

export interface AiracCycle {
  /** Two digits of the year and two of the cycle's number in it: "2611". */
  readonly ident: string;
  /** ISO 8601, at 00:00 UTC. */
  readonly effectiveAt: string;
  readonly expiresAt: string;
}

function computeFirstEffectiveMs(year: number): number {
  const cycleCount = Math.ceil((Date.UTC(year, 0, 1) - REFERENCE_EFFECTIVE_MS) / AIRAC_CYCLE_MS);
  return REFERENCE_EFFECTIVE_MS + cycleCount * AIRAC_CYCLE_MS;
}

/** Returns the cycle that is in effect at `timeMs`. */
export function computeAiracCycle(timeMs: number): AiracCycle {
  const effectiveMs =
    REFERENCE_EFFECTIVE_MS + Math.floor((timeMs - REFERENCE_EFFECTIVE_MS) / AIRAC_CYCLE_MS) * AIRAC_CYCLE_MS;
  const year = new Date(effectiveMs).getUTCFullYear();
  const cycleNumber = (effectiveMs - computeFirstEffectiveMs(year)) / AIRAC_CYCLE_MS + 1;
  return {
    ident: String((year % 100) * 100 + cycleNumber).padStart(4, '0'),
    effectiveAt: new Date(effectiveMs).toISOString(),
    expiresAt: new Date(effectiveMs + AIRAC_CYCLE_MS).toISOString(),
  };
}

export function parseAiracCycle(ident: string): AiracCycle {
  if (/^\d{4}$/.test(ident)) {
    const firstEffectiveMs = computeFirstEffectiveMs(2000 + Number(ident.slice(0, 2)));
    const cycle = computeAiracCycle(firstEffectiveMs + (Number(ident.slice(2)) - 1) * AIRAC_CYCLE_MS);
    if (cycle.ident === ident) return cycle;
  }
  throw new RangeError(`ident must be an AIRAC cycle such as 2611, got ${JSON.stringify(ident)}`);
}
