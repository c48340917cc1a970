import type { Tone } from '../../config/theme';
import type { PlanWarning } from '../../domain/plan/planWarning';
import { ROW_STATUS_BY_WARNING_KIND } from '../../domain/plan/rowStatus';
import { CHECK_STATUS_TONES } from '../plan';

/** A warning has the colour of the rows that it names. */
export function getWarningTone({ kind, severity }: PlanWarning): Tone {
  return severity === 'caution' ? 'caution' : CHECK_STATUS_TONES[ROW_STATUS_BY_WARNING_KIND[kind] ?? 'failed'];
}
