import type { Mission } from '../mission/mission';
import type { PlanWarning } from './planWarning';

export type PlanReadiness = 'loading' | 'blocked' | 'needsAcknowledgement' | 'ready';

/** While terrain or weather loads, `warnings` is incomplete, so the mission cannot be marked planned. */
export function getPlanReadiness(warnings: readonly PlanWarning[], isLoading: boolean): PlanReadiness {
  if (isLoading) return 'loading';
  if (warnings.some(({ severity }) => severity === 'error')) return 'blocked';
  return warnings.some(({ severity }) => severity === 'warning') ? 'needsAcknowledgement' : 'ready';
}

/** A planned mission can gain a warning or an error without an edit, as when an elevation pack is installed. */
export function hasUnacknowledgedWarning({ acknowledgement }: Mission, warnings: readonly PlanWarning[]): boolean {
  const acknowledgedIds = new Set(acknowledgement?.warnings.map(({ id }) => id));
  return warnings.some(({ id, severity }) => severity !== 'caution' && !acknowledgedIds.has(id));
}
