import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { Tone } from '../../../config/theme';
import { NO_VALUE } from '../../../config/timeFormatters';
import { assessOneEngineHover, computeCheckCeiling } from '../../../domain/plan/hoverDetails';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { HoverCheck, PlanRow, RowEstimate } from '../../../domain/plan/planRow';
import type { PlanWarning } from '../../../domain/plan/planWarning';
import { listRowWarnings } from '../../../domain/plan/rowStatus';
import { CHECK_STATUS_TONES } from '../../plan';
import { describeWarning, getWarningTone } from '../../warnings';
import { formatCeiling, formatMargin, formatOutsideChart, formatPower, formatRowRole } from '../performanceText';

export const COLUMN_KEYS = ['eta', 'fuel', 'weight', 'cg', 'wind', 'power', 'ceiling', 'margin'] as const;
export type ColumnKey = (typeof COLUMN_KEYS)[number];

/** `text` has no unit; `getColumnUnits` gives them. */
export interface Cell {
  readonly text: string;
  readonly tone?: Tone;
  readonly note?: string;
}

/** The text of one row, shared by the table and the cards. */
export interface RowSummary {
  readonly subtitle: string;
  /** The first warning of the row whose figures no cell shows. */
  readonly fault: { readonly label: string; readonly tone: Tone } | null;
  readonly cells: Record<ColumnKey, Cell>;
}

const t = i18n.getFixedT(null, ['performance', 'common']);
const CELL_WARNING_KINDS: readonly PlanWarning['kind'][] = [
  'hoverLimit',
  'hoverWorstCase',
  'noHoverData',
  'noCgData',
  'noItemArm',
];
const UNREACHED_CELLS = Object.fromEntries(
  COLUMN_KEYS.map((key) => [key, { text: NO_VALUE, tone: 'neutral' }]),
) as RowSummary['cells'];

export function getColumnUnits({ getUnitLabel }: Formatters): Record<ColumnKey, string> {
  return {
    eta: t('columnUnits.eta'),
    fuel: getUnitLabel('fuel'),
    weight: getUnitLabel('weight'),
    cg: getUnitLabel('arm'),
    wind: t('columnUnits.wind', { speed: getUnitLabel('speed') }),
    power: t('columnUnits.power'),
    ceiling: getUnitLabel('altitude'),
    margin: getUnitLabel('weight'),
  };
}

function createMarginCell(check: HoverCheck, { model }: MissionPlan, formatters: Formatters): Cell {
  const { phase, status, assessment, worstCase } = check;
  const oneEngine = assessOneEngineHover(model, check);
  const notes = [formatOutsideChart(assessment)];
  if (assessment?.status === 'chartEdge') notes.push(t('row.chartEdge'));
  if (worstCase && status === 'marginal') {
    const margin = formatMargin(worstCase.assessment, formatters);
    notes.push(worstCase.assessment.marginKg === null ? t('row.worstCaseUnknown') : t('row.worstCase', { margin }));
  }
  if (oneEngine && oneEngine.marginKg !== null)
    notes.push(t('row.oneEngine', { margin: formatMargin(oneEngine, formatters) }));
  return {
    text: formatMargin(assessment, formatters),
    tone: phase === 'flyOver' ? 'neutral' : CHECK_STATUS_TONES[status],
    note: notes.filter(Boolean).join('\n') || undefined,
  };
}

/** At a site the margin decides the row, so hover power takes the margin's colour, or none on another basis than OGE. */
function createPowerCell({ power, governingHover, cruiseChecks }: RowEstimate, formatters: Formatters): Cell {
  const isCruise = governingHover.phase === 'flyOver';
  const isExceeded = isCruise && cruiseChecks[0]?.power.isExceeded === true;
  const text = formatPower(power, isExceeded, formatters);
  if (isExceeded) return { text, tone: 'danger' };
  if (!power || power.requiredPct === null || power.availablePct === null) return { text, tone: 'neutral' };
  if (isCruise) return { text, tone: 'success' };
  if (governingHover.basis === 'oge') return { text, tone: CHECK_STATUS_TONES[governingHover.status] };
  return { text, tone: power.requiredPct <= power.availablePct ? 'success' : 'neutral', note: t('row.ogePower') };
}

function createCells(
  row: PlanRow,
  estimate: RowEstimate,
  warnings: readonly PlanWarning[],
  plan: MissionPlan,
  formatters: Formatters,
): RowSummary['cells'] {
  const { formatQuantityParts, formatEta, formatWind } = formatters;
  const { arrival, heaviest, governingHover } = estimate;
  const { wind } = governingHover;
  const noDataCell: Cell = { text: t('common:noData'), tone: 'neutral' };
  const uplift = row.steps.find((step) => step.upliftKg > 0);
  const ceiling = computeCheckCeiling(plan.model, governingHover);

  function findTone(...kinds: PlanWarning['kind'][]): Tone | undefined {
    const warning = warnings.find(({ kind }) => kinds.includes(kind));
    return warning && getWarningTone(warning);
  }

  return {
    eta: { text: formatEta(arrival.timeMs, 'HH:mm') },
    fuel: {
      text: formatQuantityParts('fuel', arrival.fuelKg, { rounding: 'down' }).value,
      tone: findTone('fuelExhausted', 'fuelBelowReserve', 'fuelAboveCapacity', 'belowMinimumFuel'),
      note: uplift && t('row.refuelled', { fuel: formatQuantityParts('fuel', uplift.end.fuelKg).value }),
    },
    weight: {
      text: formatQuantityParts('weight', heaviest.weightKg, { rounding: 'up' }).value,
      tone: findTone('overMtow'),
    },
    cg:
      heaviest.balance.armM === null
        ? noDataCell
        : { text: formatQuantityParts('arm', heaviest.balance.armM).value, tone: findTone('outsideEnvelope') },
    wind: wind.source === 'standard' ? noDataCell : { text: formatWind(wind.windDirDeg, wind.windKt) },
    power: createPowerCell(estimate, formatters),
    ceiling: {
      text: formatCeiling(ceiling, (altFt) => formatQuantityParts('altitude', altFt, { rounding: 'down' }).value),
      tone: ceiling.status === 'noData' || governingHover.phase === 'flyOver' ? 'neutral' : undefined,
    },
    margin: createMarginCell(governingHover, plan, formatters),
  };
}

/** An `overMtow` warning has the balance of its heaviest waypoint, whereas a row shows its own excess. */
function applyRowBalance(warning: PlanWarning, { estimate }: PlanRow): PlanWarning {
  return warning.kind === 'overMtow' && estimate ? { ...warning, balance: estimate.heaviest.balance } : warning;
}

export function summarizeRow(row: PlanRow, plan: MissionPlan, formatters: Formatters): RowSummary {
  const warnings = listRowWarnings(plan.warnings, row.waypoint.id);
  const fault = warnings.find(({ kind }) => !CELL_WARNING_KINDS.includes(kind));
  return {
    subtitle: formatRowRole(row),
    fault: fault
      ? { label: describeWarning(applyRowBalance(fault, row), plan, formatters).label, tone: getWarningTone(fault) }
      : null,
    cells: row.estimate ? createCells(row, row.estimate, warnings, plan, formatters) : UNREACHED_CELLS,
  };
}
