import type { LegAction } from '../../../domain/mission/legAction';
import { isInboundKind } from '../../../domain/plan/activities';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanStep } from '../../../domain/plan/planStep';
import type { ProfileLeg } from '../../../domain/terrain/routeProfile';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { describeAction } from '../../route';
import { getRouteAnalysis } from '../../terrain';
import { type DocumentContext, t } from '../documentContext';
import type { Cell, Column, Row, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn } from '../sections/columns';
import { createProgressCells } from './createProgressCells';
import { createAltitudeCells, createWindTriangleCells, lacksObstacleData } from './legCells';

/** From the waypoint's name to the speeds. */
const DESCRIPTION_COLUMN_COUNT = 7;
const WIND_TRIANGLE_COLUMN_COUNT = 4;

interface LegContext extends DocumentContext {
  /** Transit legs by waypoint id, and a leg of each SAR pattern by action id. */
  readonly profileLegsById: ReadonlyMap<string, ProfileLeg>;
}

function listColumns({ getUnitLabel }: DocumentContext): Column[] {
  const [altitudeUnit, speedUnit, fuelUnit] = [getUnitLabel('altitude'), getUnitLabel('speed'), getUnitLabel('fuel')];
  return [
    createNumberColumn('number', 24),
    createTextColumn('waypoint', 118),
    createNumberColumn('altitude', 43, altitudeUnit),
    createNumberColumn('safeAltitude', 69, t('columnNotes.highest', { unit: altitudeUnit })),
    createNumberColumn('course', 40),
    createNumberColumn('wind', 46, t('columnNotes.wind', { unit: speedUnit })),
    createNumberColumn('heading', 43),
    createNumberColumn('groundSpeed', 30, t('columnNotes.airspeed', { unit: speedUnit })),
    createNumberColumn('distance', 42, t('columnNotes.toGo', { unit: getUnitLabel('distance') })),
    createNumberColumn('time', 35, t('columnNotes.elapsed')),
    createNumberColumn('eta', 37, t('columnNotes.utc')),
    createNumberColumn('ata', 42, t('columnNotes.utc')),
    createNumberColumn('fuelUsed', 41, fuelUnit),
    createNumberColumn('fuel', 44, t('columnNotes.minimum', { unit: fuelUnit })),
    createNumberColumn('actualFuel', 42, fuelUnit),
  ];
}

function createLegCells({ waypoint, leg, altFt }: PlanRow, context: LegContext): Cell[] {
  const { plan, profileLegsById, formatFigure } = context;
  const profileLeg = profileLegsById.get(waypoint.id);
  if (!leg || !profileLeg) {
    return [
      { text: formatFigure('altitude', altFt), note: t('legs.elevation') },
      { text: '', columnSpan: DESCRIPTION_COLUMN_COUNT - 1 },
    ];
  }
  const remainingNm = plan.totals.distanceNm - leg.startDistanceNm - leg.distanceNm;
  return [
    ...createAltitudeCells(profileLeg, waypoint.airway, context),
    ...createWindTriangleCells(leg, context),
    { text: formatFigure('distance', leg.distanceNm), note: formatFigure('distance', remainingNm) },
  ];
}

function createWaypointRow(row: PlanRow, context: LegContext): Row {
  const { waypoint, leg, estimate } = row;
  const { timeAt } = waypoint.constraint;
  const notes = [
    context.formatPosition(waypoint),
    ...(timeAt === null ? [] : [t('legs.requiredTime', { time: context.formatTime(timeAt) })]),
  ];
  const progress = {
    usage: leg?.flight ?? null,
    state: estimate?.arrival ?? null,
    minimumFuelKg: estimate?.minimumFuelKg ?? null,
  };
  return {
    cells: [
      String(waypoint.seq + 1),
      { text: waypoint.name, note: notes.join('\n'), emphasis: 'strong' },
      ...createLegCells(row, context),
      ...createProgressCells(progress, context),
    ],
  };
}

function describeStepDetails(
  { action, upliftKg, alternateLeg, timeOnScene }: PlanStep,
  { formatQuantity, formatTime }: DocumentContext,
): string {
  return joinPhrases([
    action?.kind === 'hover' &&
      t('terrain:limits.aboveGround', { height: formatQuantity('altitude', action.params.heightFt) }),
    action?.kind === 'landing' && t(action.params.isRotorsRunning ? 'legs.rotorsRunning' : 'legs.rotorsStopped'),
    upliftKg > 0 && t('legs.uplift', { fuel: formatQuantity('fuel', upliftKg, { rounding: 'up' }) }),
    alternateLeg && t('performance:details.alternate', { name: alternateLeg.alternate.name }),
    timeOnScene &&
      t('legs.leaveBy', {
        time: formatTime(timeOnScene.leaveAtMs),
        fuel: formatQuantity('fuel', timeOnScene.leaveFuelKg, { rounding: 'up' }),
      }),
  ]);
}

function createDescriptionCells(step: PlanStep, row: PlanRow, context: LegContext): Cell[] {
  const { kind, action } = step;
  const text = action?.kind === kind ? describeAction(action, row, context) : t(`legs.steps.${kind}`);
  const note = describeStepDetails(step, context);
  const patternLeg = kind === 'sarPattern' && action && context.profileLegsById.get(action.id);
  if (!patternLeg) return [{ text, note, columnSpan: DESCRIPTION_COLUMN_COUNT }];
  return [
    { text: t('legs.steps.sarPattern') },
    ...createAltitudeCells(patternLeg, null, context),
    { text, note, columnSpan: WIND_TRIANGLE_COLUMN_COUNT },
  ];
}

/** A step before the arrival shows no ETA or fuel: as on the screens, those of the waypoint's row include it. */
function createStepRow(step: PlanStep, row: PlanRow, context: LegContext): Row {
  const { kind, distanceNm, end, minimumFuelKg } = step;
  const hasState = !isInboundKind(kind) && kind !== 'configChange';
  return {
    variant: 'action',
    cells: [
      '',
      ...createDescriptionCells(step, row, context),
      distanceNm > 0 ? context.formatFigure('distance', distanceNm) : '',
      ...createProgressCells(
        { usage: kind === 'configChange' ? null : step, state: hasState ? end : null, minimumFuelKg },
        context,
      ),
    ],
  };
}

function createUnreachedActionRow(action: LegAction, row: PlanRow, context: LegContext): Row {
  const description = { text: describeAction(action, row, context), columnSpan: DESCRIPTION_COLUMN_COUNT };
  const blankCells = createProgressCells({ usage: null, state: null, minimumFuelKg: null }, context);
  return { variant: 'action', cells: ['', description, '', ...blankCells] };
}

function listWaypointRows(row: PlanRow, context: LegContext): Row[] {
  const steps = row.steps.filter(({ kind }) => kind !== 'transit');
  const unreachedActions = row.waypoint.actions.filter(({ id }) => !steps.some(({ action }) => action?.id === id));
  return [
    ...steps.filter(({ kind }) => isInboundKind(kind)).map((step) => createStepRow(step, row, context)),
    createWaypointRow(row, context),
    ...steps.filter(({ kind }) => !isInboundKind(kind)).map((step) => createStepRow(step, row, context)),
    ...unreachedActions.map((action) => createUnreachedActionRow(action, row, context)),
  ];
}

function createTotalRow({ plan: { totals }, formatFigure, formatDuration }: DocumentContext): Row {
  return {
    variant: 'total',
    cells: [
      '',
      { text: t('total'), columnSpan: DESCRIPTION_COLUMN_COUNT },
      formatFigure('distance', totals.distanceNm),
      formatDuration(totals.durationMin),
      { text: '', columnSpan: 2 },
      formatFigure('fuel', totals.tripFuelKg, 'up'),
      { text: '', columnSpan: 2 },
    ],
  };
}

export function createLegTable(context: DocumentContext): Table {
  const { legs } = getRouteAnalysis(context.plan).profile;
  const profileLegsById = new Map(
    legs.map((profileLeg) => [profileLeg.leg.actionId ?? profileLeg.leg.waypointId, profileLeg]),
  );
  const legContext = { ...context, profileLegsById };
  const { corridorHalfWidthNm, clearanceFt } = context.plan.mission.settings;
  const corridor = t('legs.corridor', {
    halfWidth: context.formatQuantity('distance', corridorHalfWidthNm),
    clearance: context.formatQuantity('altitude', clearanceFt),
  });
  return {
    title: t('legs.title'),
    subtitle: joinPhrases([corridor, legs.some(lacksObstacleData) && t('legs.terrainOnlyNote')]),
    hasColumnRules: true,
    columns: listColumns(context),
    rows: [...context.plan.rows.flatMap((row) => listWaypointRows(row, legContext)), createTotalRow(context)],
  };
}
