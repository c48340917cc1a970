import type { PlanState } from '../../../domain/plan/planStep';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { computeExcessKg } from '../../../domain/loading/weightRounding';
import type { DocumentContext } from '../documentContext';
import type { Cell } from '../layout/documentContent';
import { selectEmphasis } from '../sections/columns';

const BLANK_CELL: Cell = { text: '' };

export interface Progress {
  /** Null when the row takes no time, or when the plan stops before it. */
  readonly usage: { readonly durationMin: number; readonly fuelUsedKg: number } | null;
  /** The aircraft at the end of the row. */
  readonly state: PlanState | null;
  readonly minimumFuelKg: number | null;
}

/** Time, ETA, a blank for the actual time, fuel used, fuel remaining, and a blank for the actual fuel. */
export function createProgressCells({ usage, state, minimumFuelKg }: Progress, context: DocumentContext): Cell[] {
  const { plan, formatFigure, formatDuration, formatEta } = context;
  const duration = usage ? formatFigure('duration', usage.durationMin) : '';
  const fuelUsedCell = usage ? { text: formatFigure('fuel', usage.fuelUsedKg) } : BLANK_CELL;
  if (!state) return [{ text: duration }, BLANK_CELL, BLANK_CELL, fuelUsedCell, BLANK_CELL, BLANK_CELL];
  return [
    { text: duration, note: usage && formatDuration((state.timeMs - plan.takeOff.timeMs) / MS_PER_MINUTE) },
    { text: formatEta(state.timeMs, 'HH:mm'), emphasis: 'strong' },
    BLANK_CELL,
    fuelUsedCell,
    {
      text: formatFigure('fuel', state.fuelKg, 'down'),
      note: formatFigure('fuel', minimumFuelKg, 'up'),
      emphasis: selectEmphasis(computeExcessKg(minimumFuelKg ?? 0, state.fuelKg) > 0, 'strong'),
    },
    BLANK_CELL,
  ];
}
