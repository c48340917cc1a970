import { NO_VALUE } from '../../../config/timeFormatters';
import type { Balance } from '../../../domain/loading/assessBalance';
import { computeCgLimits } from '../../../domain/loading/computeCgLimits';
import { isOutsideEnvelope } from '../../../domain/loading/envelopeTrace';
import { addMoment } from '../../../domain/loading/zeroFuelLoad';
import type { PlanSector } from '../../../domain/plan/missionPlan';
import type { PlanLoad, PlanState } from '../../../domain/plan/planStep';
import { formatNumber } from '../../../domain/units/formatNumber';
import { type DocumentContext, t } from '../documentContext';
import type { Column, Row, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn, selectEmphasis } from '../sections/columns';
import {
  createEmptyAircraftEntry,
  createFuelEntry,
  listChangeEntries,
  listLoadEntries,
  type WeightEntry,
} from './listWeightEntries';

function listColumns({ getUnitLabel }: DocumentContext): Column[] {
  const [weightUnit, armUnit] = [getUnitLabel('weight'), getUnitLabel('arm')];
  const momentUnit = t('columnNotes.moment', { weight: weightUnit, arm: armUnit });
  return [
    createTextColumn('item', 172),
    createTextColumn('station', 92),
    createNumberColumn('weight', 48, weightUnit),
    createNumberColumn('arm', 52, armUnit),
    createNumberColumn('moment', 76, momentUnit),
    createNumberColumn('lateralArm', 52, armUnit),
    createNumberColumn('lateralMoment', 64, momentUnit),
    createNumberColumn('maximum', 56, weightUnit),
    createNumberColumn('cgLimits', 84, armUnit),
  ];
}

function formatMoment(weightKg: number, armM: number | null, { getUnit }: DocumentContext): string {
  const momentKgM = addMoment(0, weightKg, armM);
  return momentKgM === null ? NO_VALUE : formatNumber(momentKgM * getUnit('weight').scale * getUnit('arm').scale);
}

function formatArm(armM: number | null, { formatFigure }: DocumentContext): string {
  return armM === null ? t('common:noData') : formatFigure('arm', armM);
}

function createEntryRow({ name, station, weightKg, armM, lateralArmM }: WeightEntry, context: DocumentContext): Row {
  return {
    cells: [
      name,
      station,
      // An item shows the same figure when it goes off as when it comes on.
      context.formatFigure('weight', weightKg, weightKg < 0 ? 'down' : 'up'),
      formatArm(armM, context),
      formatMoment(weightKg, armM, context),
      formatArm(lateralArmM, context),
      formatMoment(weightKg, lateralArmM, context),
      { text: '', columnSpan: 2 },
    ],
  };
}

function createTotalRow(name: string, balance: Balance, load: PlanLoad, context: DocumentContext): Row {
  const { plan, formatFigure } = context;
  const { weightKg, armM, lateralArmM } = balance;
  const limits = computeCgLimits(plan.model, weightKg, load.zeroFuelLoad.externalKg > 0);
  return {
    variant: 'total',
    cells: [
      { text: name, columnSpan: 2 },
      { text: formatFigure('weight', weightKg, 'up'), emphasis: selectEmphasis(balance.overweightKg > 0) },
      { text: formatArm(armM, context), emphasis: selectEmphasis(isOutsideEnvelope(balance, 'longitudinal')) },
      formatMoment(weightKg, armM, context),
      { text: formatArm(lateralArmM, context), emphasis: selectEmphasis(isOutsideEnvelope(balance, 'lateral')) },
      formatMoment(weightKg, lateralArmM, context),
      formatFigure('weight', balance.maxWeightKg, 'down'),
      limits
        ? t('balance.limits', {
            forward: formatFigure('arm', limits.forwardArmM, 'up'),
            aft: formatFigure('arm', limits.aftArmM, 'down'),
          })
        : t('common:noData'),
    ],
  };
}

function listLandingRows(takeOff: PlanState, landing: PlanState, context: DocumentContext): Row[] {
  const { states } = context.plan;
  const changes = listChangeEntries(states.slice(states.indexOf(takeOff), states.indexOf(landing) + 1), context);
  const { load, balance } = landing;
  return [
    ...changes.map((entry) => createEntryRow(entry, context)),
    ...(changes.length > 0 ? [createTotalRow(t('balance.landingZeroFuel'), load.zeroFuelBalance, load, context)] : []),
    createEntryRow(createFuelEntry(t('balance.landingFuel'), landing, context), context),
    createTotalRow(t('balance.landing'), balance, load, context),
  ];
}

/** Sums the load to the zero-fuel, take-off and landing weights. The arm of each of those is its CG. */
export function createLoadTable(
  { takeOff, landing }: Pick<PlanSector, 'takeOff' | 'landing'>,
  context: DocumentContext,
): Table {
  const { load, balance } = takeOff;
  return {
    columns: listColumns(context),
    rows: [
      ...[createEmptyAircraftEntry(context), ...listLoadEntries(load, context)].map((entry) =>
        createEntryRow(entry, context),
      ),
      createTotalRow(t('balance.zeroFuel'), load.zeroFuelBalance, load, context),
      createEntryRow(createFuelEntry(t('balance.takeOffFuel'), takeOff, context), context),
      createTotalRow(t('balance.takeOff'), balance, load, context),
      ...(landing ? listLandingRows(takeOff, landing, context) : []),
    ],
  };
}
