import type { Formatters, ValueParts } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import type { Tone } from '../../config/theme';
import type { PlanTotals } from '../../domain/plan/missionPlan';
import type { CheckStatus } from '../../domain/plan/planRow';

const t = i18n.getFixedT(null, ['performance', 'common']);

export const CHECK_STATUS_TONES: Record<CheckStatus, Tone> = {
  passed: 'success',
  noData: 'neutral',
  marginal: 'caution',
  failed: 'danger',
};

/** The mission's least hover margin, for the editor, the Performance tab and the documents. */
export function describeHoverMargin(
  { hoverMarginKg, isHoverMarginAtChartEdge, hoverStatus }: PlanTotals,
  { formatQuantityParts }: Pick<Formatters, 'formatQuantityParts'>,
): ValueParts & { readonly tone: Tone } {
  const tone = CHECK_STATUS_TONES[hoverStatus];
  if (hoverMarginKg === null) {
    return { value: t(hoverStatus === 'failed' ? 'totals.offChart' : 'common:noData'), unit: '', tone };
  }
  const { value, unit } = formatQuantityParts('weight', hoverMarginKg, { isSigned: true, rounding: 'down' });
  return { value: isHoverMarginAtChartEdge ? t('row.atLeast', { value }) : value, unit, tone };
}
