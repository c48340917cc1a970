import type { FuelBreakdown } from '../../../domain/plan/missionPlan';
import { FUEL_PARTS, listFuelParts } from '../../performance';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn, selectEmphasis } from '../sections/columns';

function createBreakdownRow(breakdown: FuelBreakdown, context: DocumentContext): Row {
  const { getWaypointName, formatFigure, formatDuration } = context;
  return {
    cells: [
      getWaypointName(breakdown.fromWaypointIndex),
      getWaypointName(breakdown.toWaypointIndex),
      ...listFuelParts(breakdown, context).map(({ value, fuelKg }) => ({
        text: value,
        emphasis: selectEmphasis(fuelKg < 0),
      })),
      { text: formatFigure('fuel', breakdown.onBoardKg, 'down'), emphasis: 'strong' },
      formatFigure('fuel', breakdown.minimumKg, 'up'),
      formatDuration(Math.floor(breakdown.enduranceMin)),
    ],
  };
}

export function createFuelTable(context: DocumentContext): Table {
  const { plan, formatQuantity, getUnitLabel } = context;
  const { reserveMin, contingencyPct } = plan.mission.settings;
  const unit = getUnitLabel('fuel');
  return {
    title: t('fuel.title'),
    subtitle: t('fuel.basis', {
      flow: formatQuantity('fuelFlow', plan.model.fuelBurnKgPerH),
      reserve: formatQuantity('duration', reserveMin),
      contingency: formatQuantity('percent', contingencyPct),
      density: formatQuantity('density', plan.aircraft.fuelDensityKgPerL),
    }),
    columns: [
      createTextColumn('from', 96),
      createTextColumn('to', 96),
      ...FUEL_PARTS.map((part) => ({
        title: t(`performance:fuel.parts.${part}`),
        note: unit,
        width: part === 'contingency' ? 70 : 52,
        isNumeric: true,
      })),
      createNumberColumn('onBoard', 58, unit),
      createNumberColumn('minimum', 56, unit),
      createNumberColumn('endurance', 60, t('columnNotes.hoursMinutes')),
    ],
    rows: plan.fuelBreakdowns.map((breakdown) => createBreakdownRow(breakdown, context)),
  };
}

export function createAlternateTable(context: DocumentContext): Table {
  const { plan, getWaypointName, getUnitLabel, formatFigure, formatBearing, formatPosition } = context;
  return {
    title: t('fuel.alternates'),
    columns: [
      createTextColumn('from', 2),
      createTextColumn('alternate', 3),
      createTextColumn('position', 4),
      createNumberColumn('course', 1.3),
      createNumberColumn('distance', 1.3, getUnitLabel('distance')),
      createNumberColumn('time', 1.3, getUnitLabel('duration')),
      createNumberColumn('fuel', 1.3, getUnitLabel('fuel')),
    ],
    rows: plan.steps.flatMap(({ waypointIndex, alternateLeg }): Row[] => {
      if (!alternateLeg) return [];
      const { alternate, courseTrueDeg, distanceNm, flight } = alternateLeg;
      const cells: Row['cells'] = [
        getWaypointName(waypointIndex),
        { text: alternate.name, emphasis: 'strong' },
        formatPosition(alternate),
        formatBearing(courseTrueDeg, 'T'),
        formatFigure('distance', distanceNm),
        formatFigure('duration', flight?.durationMin),
        formatFigure('fuel', flight?.fuelUsedKg, 'up'),
      ];
      return [{ cells }];
    }),
  };
}
