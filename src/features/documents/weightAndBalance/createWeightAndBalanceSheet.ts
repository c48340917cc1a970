import { describeHoverMargin } from '../../plan';
import { type DocumentContext, t } from '../documentContext';
import { createEnvelopeFigure } from '../figures/createEnvelopeFigure';
import type { Cell, Section, Table } from '../layout/documentContent';
import { createDataTable } from '../sections/createDataTable';
import { createHoverTable } from '../sections/createHoverTable';
import { createSignatureTable } from '../sections/createSignatureTable';
import { createSummaryCell, createSummaryTable } from '../sections/createSummaryTable';
import { createWarningTable } from '../sections/createWarningTable';
import { createLoadTable } from './createLoadTable';

function listSummaryCells(context: DocumentContext): Cell[] {
  const { firstTakeOff: takeOff, formatQuantity } = context;
  const { totals } = context.plan;
  const { weightKg, maxWeightKg, overweightKg } = takeOff.balance;
  const { value, unit } = describeHoverMargin(totals, context);
  const hoverMargin = unit ? `${value} ${unit}` : value;
  return [
    createSummaryCell(
      t('balance.zeroFuel'),
      formatQuantity('weight', takeOff.load.zeroFuelLoad.weightKg, { rounding: 'up' }),
    ),
    createSummaryCell(t('balance.takeOff'), formatQuantity('weight', weightKg, { rounding: 'up' }), overweightKg > 0),
    createSummaryCell(t('performance:details.mtow'), formatQuantity('weight', maxWeightKg, { rounding: 'down' })),
    createSummaryCell(t('summary.tripFuel'), formatQuantity('fuel', totals.tripFuelKg, { rounding: 'up' })),
    createSummaryCell(
      t('summary.leastHoverMargin'),
      hoverMargin,
      totals.hoverStatus === 'failed' || totals.hoverStatus === 'marginal',
    ),
    createSummaryCell(t('summary.personsAtTakeOff'), String(takeOff.load.personCount)),
  ];
}

function listLoadTables(context: DocumentContext): Table[] {
  const { plan, getWaypointName, formatEta, formatQuantity } = context;
  if (plan.sectors.length === 0) {
    return [
      { ...createLoadTable({ takeOff: plan.takeOff, landing: null }, context), title: t('balance.departureLoad') },
    ];
  }
  return plan.sectors.map((sector) => ({
    ...createLoadTable(sector, context),
    title: t('balance.sector', {
      number: sector.index + 1,
      from: getWaypointName(sector.fromWaypointIndex),
      to: getWaypointName(sector.toWaypointIndex),
    }),
    subtitle: t('balance.sectorDetails', {
      time: formatEta(sector.takeOff.timeMs),
      persons: sector.takeOff.load.personCount,
      density: formatQuantity('density', plan.aircraft.fuelDensityKgPerL),
    }),
  }));
}

export function createWeightAndBalanceSheet(context: DocumentContext): Section[] {
  return [
    createSummaryTable(listSummaryCells(context), context),
    createDataTable(context),
    createWarningTable({ hasCautions: false }, context),
    {
      figures: [createEnvelopeFigure('longitudinal', context), createEnvelopeFigure('lateral', context)],
      heightPx: 176,
    },
    ...listLoadTables(context),
    createHoverTable(context),
    createSignatureTable(['preparer', 'loadingSupervisor', 'commander']),
  ];
}
