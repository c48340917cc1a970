import { NO_VALUE } from '../../../config/timeFormatters';
import { assessOneEngineHover, computeCheckPower } from '../../../domain/plan/hoverDetails';
import type { HoverCheck, PlanRow } from '../../../domain/plan/planRow';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { formatMargin, formatOutsideChart, formatPower } from '../../performance';
import { type DocumentContext, t } from '../documentContext';
import type { Cell, Row, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn, selectEmphasis } from './columns';

function createWorstCaseCell({ worstCase, status }: HoverCheck, context: DocumentContext): Cell {
  if (!worstCase) return { text: NO_VALUE };
  return {
    text: formatMargin(worstCase.assessment, context),
    note: t('performance:details.worstCaseConditions', {
      weight: context.formatQuantity('weight', worstCase.weightKg, { rounding: 'up' }),
      temperature: context.formatQuantity('temperature', worstCase.tempC),
    }),
    emphasis: selectEmphasis(status === 'marginal'),
  };
}

function createCheckRow(check: HoverCheck, { waypoint }: PlanRow, context: DocumentContext): Row {
  const { plan, formatFigure } = context;
  const { phase, basis, air, state, assessment, status } = check;
  const oneEngine = assessOneEngineHover(plan.model, check);
  const limitNote =
    assessment?.status === 'chartEdge' ? t('performance:row.chartEdge') : formatOutsideChart(assessment);
  return {
    cells: [
      String(waypoint.seq + 1),
      {
        text: waypoint.name,
        note: joinPhrases([t(`performance:roles.${phase}`), t(`performance:bases.${basis}`)]),
        emphasis: 'strong',
      },
      { text: formatFigure('altitude', air?.altFt), note: formatFigure('altitude', air?.pressureAltFt) },
      { text: formatFigure('temperature', air?.tempC), note: air && t(`hover.sources.${air.tempSource}`) },
      String(state.load.personCount),
      formatFigure('weight', state.weightKg, 'up'),
      { text: formatFigure('weight', assessment?.limitKg, 'down'), note: limitNote },
      {
        text: formatMargin(assessment, context),
        note:
          !oneEngine || oneEngine.marginKg === null
            ? null
            : t('performance:row.oneEngine', { margin: formatMargin(oneEngine, context) }),
        emphasis: selectEmphasis(status === 'failed', 'strong'),
      },
      createWorstCaseCell(check, context),
      formatPower(computeCheckPower(plan.model, check), false, context),
      { text: t(`performance:statuses.${status}`), emphasis: selectEmphasis(status !== 'passed') },
    ],
  };
}

/** Every take-off, hover and landing, with its weight limit and margin. */
export function createHoverTable(context: DocumentContext): Table {
  const { plan, getUnitLabel } = context;
  const weightUnit = getUnitLabel('weight');
  return {
    title: t('hover.title'),
    columns: [
      createTextColumn('number', 26),
      createTextColumn('site', 116),
      createNumberColumn('altitude', 62, t('columnNotes.pressureAltitude', { unit: getUnitLabel('altitude') })),
      createNumberColumn('temperature', 46, getUnitLabel('temperature')),
      createNumberColumn('personsOnBoard', 32),
      createNumberColumn('weight', 50, weightUnit),
      createNumberColumn('limit', 58, weightUnit),
      createNumberColumn('margin', 66, weightUnit),
      createNumberColumn('worstCase', 96, weightUnit),
      createNumberColumn('torque', 70, t('columnNotes.torque')),
      createNumberColumn('result', 74),
    ],
    rows: plan.rows.flatMap((row) =>
      (row.estimate?.hoverChecks ?? [])
        .filter(({ phase }) => phase !== 'flyOver')
        .map((check) => createCheckRow(check, row, context)),
    ),
  };
}
