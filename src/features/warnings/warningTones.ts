import type { Tone } from '../../config/theme';
import type { CheckStatus } from '../../domain/plan/planRow';
import type { PlanWarning } from '../../domain/plan/planWarning';
import { ROW_STATUS_BY_WARNING_KIND } from '../../domain/plan/rowStatus';

export const CHECK_STATUS_TONES: Record<CheckStatus, Tone> = {
  passed: 'success',
  noData: 'neutral',
  marginal: 'caution',
  failed: 'danger',
};

/** A warning has the colour of the rows that it names. */
export function getWarningTone({ kind, severity }: PlanWarning): Tone {
  return severity === 'caution' ? 'caution' : CHECK_STATUS_TONES[ROW_STATUS_BY_WARNING_KIND[kind] ?? 'failed'];
}
