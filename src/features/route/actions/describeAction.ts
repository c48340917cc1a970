import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import { sumWeightKg } from '../../../domain/loading/stations';
import type { LegAction } from '../../../domain/mission/legAction';
import type { LoadItem } from '../../../domain/mission/mission';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanStep } from '../../../domain/plan/planStep';

const t = i18n.getFixedT(null, 'route');

/** Returns null when the plan stops before the action, at a leg that cannot be flown. */
export function findActionStep(row: PlanRow, action: LegAction): PlanStep | null {
  return row.steps.find((step) => step.kind === action.kind && step.action?.id === action.id) ?? null;
}

function describeLoadChange(items: readonly LoadItem[], direction: 'On' | 'Off', formatters: Formatters): string[] {
  const cargo = items.filter(({ kind }) => kind !== 'crew' && kind !== 'passenger');
  const personCount = items.length - cargo.length;
  const cargoKg = sumWeightKg(cargo);
  return [
    ...(personCount > 0 ? [t(`action.persons${direction}`, { count: personCount })] : []),
    ...(cargo.length > 0
      ? [t(`action.load${direction}`, { weight: formatters.formatQuantity('weight', cargoKg) })]
      : []),
  ];
}

/** One line, such as `Hover 10 min · +2 on board`. */
export function describeAction(action: LegAction, row: PlanRow, formatters: Formatters): string {
  if (action.kind === 'configChange') return action.params.name.trim() || t('action.titles.configChange');

  const step = findActionStep(row, action);
  if (action.kind === 'sarPattern') {
    const duration = formatters.formatQuantity('duration', step?.durationMin ?? null);
    return `${t(`pattern.types.${action.params.pattern.type}`)} · ${duration}`;
  }
  const title = t(`action.shortTitles.${action.kind}`);
  return [
    action.durationMin === 0 ? title : `${title} ${formatters.formatQuantity('duration', action.durationMin)}`,
    ...describeLoadChange(step?.itemsOn ?? [], 'On', formatters),
    ...describeLoadChange(step?.itemsOff ?? [], 'Off', formatters),
    ...(step && step.upliftKg > 0 ? [t('action.refuel')] : []),
  ].join(' · ');
}
