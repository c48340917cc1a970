import type { SarPatternAction } from '../../../domain/mission/legAction';
import type { Waypoint } from '../../../domain/mission/mission';
import type { PlanLeg } from '../../../domain/plan/planStep';
import { SECONDS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn } from '../sections/columns';
import { formatMagneticHeading } from './legCells';

function createSearchLegRow(leg: PlanLeg, legIndex: number, context: DocumentContext): Row {
  const { formatBearing, formatFigure, formatPosition, formatStopwatch } = context;
  return {
    cells: [
      leg.kind === 'patternReturn' ? t('search.return') : String(legIndex + 1),
      formatPosition(leg.to),
      formatBearing(leg.courseMagneticDeg, 'M'),
      { text: formatMagneticHeading(leg, context), emphasis: 'strong' },
      formatFigure('speed', leg.flight?.groundSpeedKt),
      formatFigure('distance', leg.distanceNm),
      { text: formatStopwatch(leg.flight && leg.flight.durationMin * SECONDS_PER_MINUTE), emphasis: 'strong' },
      '',
    ],
  };
}

function createSearchTable({ id, params }: SarPatternAction, { name }: Waypoint, context: DocumentContext): Table {
  const { plan, getUnitLabel, formatQuantity } = context;
  return {
    title: t('terrain:details.pattern', { name }),
    subtitle: t('search.basis', {
      pattern: t(`route:pattern.types.${params.pattern.type}`),
      speed: formatQuantity('speed', params.speedKt),
    }),
    hasColumnRules: true,
    columns: [
      createNumberColumn('leg', 44),
      createTextColumn('turnAt', 170),
      createNumberColumn('course', 56),
      createNumberColumn('heading', 56),
      createNumberColumn('groundSpeed', 46, getUnitLabel('speed')),
      createNumberColumn('distance', 46, getUnitLabel('distance')),
      createNumberColumn('time', 52, t('columnNotes.minutesSeconds')),
      createTextColumn('remarks', 226),
    ],
    rows: plan.legs
      .filter(({ actionId }) => actionId === id)
      .map((leg, legIndex) => createSearchLegRow(leg, legIndex, context)),
  };
}

/** One table of legs for each SAR pattern. */
export function listSearchTables(context: DocumentContext): Table[] {
  return context.plan.mission.waypoints.flatMap((waypoint) =>
    waypoint.actions
      .filter((action) => action.kind === 'sarPattern')
      .map((action) => createSearchTable(action, waypoint, context)),
  );
}
