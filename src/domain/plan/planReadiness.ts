import type { PlanWarning } from './planWarning';

export type PlanReadiness = 'loading' | 'blocked' | 'needsAcknowledgement' | 'ready';

/** While terrain or weather loads, `warnings` is incomplete, so the mission cannot be marked planned. */
export function getPlanReadiness(warnings: readonly PlanWarning[], isLoading: boolean): PlanReadiness {
  if (isLoading) return 'loading';
  if (warnings.some(({ severity }) => severity === 'error')) return 'blocked';
  return warnings.some(({ severity }) => severity === 'warning') ? 'needsAcknowledgement' : 'ready';
}
