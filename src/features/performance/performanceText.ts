import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import type { HoverAssessment } from '../../domain/performance/assessHover';
import type { HoverCeiling } from '../../domain/performance/hoverCeiling';
import type { Power } from '../../domain/performance/power';
import type { PlanRow } from '../../domain/plan/planRow';
import { isSiteRole } from '../../domain/route/waypointRole';

const t = i18n.getFixedT(null, ['performance', 'common']);

/** `Take-off · IGE · ISA` */
export function formatRowRole({ role, estimate }: PlanRow): string {
  const parts: string[] = [t(`roles.${role}`)];
  const check = isSiteRole(role) ? estimate?.governingHover : undefined;
  if (check) parts.push(t(`bases.${check.basis}`));
  if (check?.air?.tempSource === 'standard') parts.push(t('row.isaAssumed'));
  return parts.join(' · ');
}

/** The signed margin without its unit. At a chart's edge it is a lower bound. */
export function formatMargin(assessment: HoverAssessment | null, { formatQuantityParts }: Formatters): string {
  if (!assessment || assessment.marginKg === null) return t('common:noData');
  const { value } = formatQuantityParts('weight', assessment.marginKg, { isSigned: true, rounding: 'down' });
  return assessment.status === 'chartEdge' ? t('row.atLeast', { value }) : value;
}

/** Says which way the conditions are outside the chart; undefined within it and at its edge. */
export function formatOutsideChart(assessment: HoverAssessment | null): string | undefined {
  if (assessment?.status !== 'outsideChart') return undefined;
  return assessment.outsideDirections.map((direction) => t(`row.outsideChart.${direction}`)).join(', ');
}

export function formatCeiling(ceiling: HoverCeiling, formatAltitude: (altFt: number) => string): string {
  if (ceiling.pressureAltFt === null) return t(ceiling.status === 'cannotHover' ? 'row.noCeiling' : 'common:noData');
  const value = formatAltitude(ceiling.pressureAltFt);
  return ceiling.status === 'chartEdge' ? t('row.atLeast', { value }) : value;
}

/** `87 / 96 %`. `isExceeded` means that an uncharted requirement is known to be above the available power. */
export function formatPower(
  power: Power | null,
  isExceeded: boolean,
  { formatQuantity, formatQuantityParts }: Formatters,
): string {
  const available = formatQuantity('percent', power?.availablePct ?? null, { rounding: 'down' });
  if (!power || power.requiredPct === null)
    return isExceeded ? t('row.powerBeyondChart', { available }) : t('common:noData');
  return t('row.power', {
    required: formatQuantityParts('percent', power.requiredPct, { rounding: 'up' }).value,
    available,
  });
}
