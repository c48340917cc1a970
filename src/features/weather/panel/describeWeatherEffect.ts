import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { PlanTotals } from '../../../domain/plan/missionPlan';
import type { QuantityKind } from '../../../domain/units/displayUnit';

type EffectTotals = Pick<PlanTotals, 'durationMin' | 'tripFuelKg' | 'hoverMarginKg'>;

/** `+4 min, +46 kg, hover margin −80 kg` */
export function describeWeatherEffect(before: EffectTotals, after: EffectTotals, formatters: Formatters): string {
  if (after.durationMin === null) return i18n.t('weather:effect.notFlyable');
  if (before.durationMin === null) return i18n.t('weather:effect.flyable');

  function formatChange(kind: QuantityKind, key: keyof EffectTotals): string | null {
    const [earlier, later] = [before[key], after[key]];
    if (earlier === null || later === null || Math.abs(later - earlier) <= 0.5) return null;
    return formatters.formatQuantity(kind, later - earlier, { isSigned: true });
  }

  function describeHoverMargin(): string | null {
    if (after.hoverMarginKg === null)
      return before.hoverMarginKg === null ? null : i18n.t('weather:effect.noHoverData');
    if (before.hoverMarginKg === null) {
      return i18n.t('weather:effect.newHoverMargin', {
        margin: formatters.formatQuantity('weight', after.hoverMarginKg, { rounding: 'down' }),
      });
    }
    const change = formatChange('weight', 'hoverMarginKg');
    return change && i18n.t('weather:effect.hoverMargin', { change });
  }

  const changes = [formatChange('duration', 'durationMin'), formatChange('fuel', 'tripFuelKg'), describeHoverMargin()];
  return changes.filter(Boolean).join(', ') || i18n.t('weather:effect.none');
}
