import type { BalanceModel } from './assessBalance';
import { computePolygonSpan, getEnvelopePolygon } from './envelopePolygon';

export interface CgLimits {
  readonly forwardArmM: number;
  readonly aftArmM: number;
}

/** Returns null without an envelope, or when `weightKg` is beyond it. A hook load adds the type's restrictions. */
export function computeCgLimits(
  { envelope, externalLoadLimits }: Pick<BalanceModel, 'envelope' | 'externalLoadLimits'>,
  weightKg: number,
  hasHookLoad: boolean,
): CgLimits | null {
  const span = computePolygonSpan(getEnvelopePolygon(envelope), weightKg);
  const hookSpan =
    hasHookLoad && externalLoadLimits
      ? computePolygonSpan(getEnvelopePolygon(externalLoadLimits.envelope), weightKg)
      : span;
  if (!span || !hookSpan) return null;
  return { forwardArmM: Math.max(span.minX, hookSpan.minX), aftArmM: Math.min(span.maxX, hookSpan.maxX) };
}
