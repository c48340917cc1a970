import { sumWeightKg } from '../../../domain/loading/stations';
import { reconcileLoadItems } from '../../../domain/mission/loadSchedule';
import type { LoadItem, LoadItemKind } from '../../../domain/mission/mission';
import type { PlanSector } from '../../../domain/plan/missionPlan';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Section, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn, selectEmphasis } from '../sections/columns';
import { createDataTable } from '../sections/createDataTable';
import { createSignatureTable } from '../sections/createSignatureTable';
import { createSummaryCell, createSummaryTable } from '../sections/createSummaryTable';
import { createWarningTable } from '../sections/createWarningTable';
import { createItemTable } from './createItemTable';

function selectItems(items: readonly LoadItem[], ...kinds: LoadItemKind[]): LoadItem[] {
  return items.filter(({ kind }) => kinds.includes(kind));
}

function createSectorRow(sector: PlanSector, { getWaypointName, formatFigure, formatEta }: DocumentContext): Row {
  const { items, takeOff, landing } = sector;
  const formatTotal = (kind: LoadItemKind): string =>
    formatFigure('weight', sumWeightKg(selectItems(items, kind)), 'up');
  return {
    cells: [
      String(sector.index + 1),
      { text: getWaypointName(sector.fromWaypointIndex), note: formatEta(takeOff.timeMs), emphasis: 'strong' },
      { text: getWaypointName(sector.toWaypointIndex), note: formatEta(landing?.timeMs ?? null), emphasis: 'strong' },
      String(selectItems(items, 'crew').length),
      { text: String(selectItems(items, 'passenger').length), emphasis: 'strong' },
      formatTotal('passenger'),
      formatTotal('baggage'),
      formatTotal('cargo'),
      {
        text: formatFigure('weight', takeOff.weightKg, 'up'),
        emphasis: selectEmphasis(takeOff.balance.overweightKg > 0),
      },
    ],
  };
}

function createSectorTable(context: DocumentContext): Table {
  const { sectors } = context.plan;
  const unit = context.getUnitLabel('weight');
  const hasHoistedItem = sectors.some(({ items, takeOff }) => items.length > takeOff.load.items.length);
  return {
    title: t('manifest.sectors'),
    subtitle: hasHoistedItem ? t('manifest.sectorsNote') : undefined,
    columns: [
      createTextColumn('number', 28),
      createTextColumn('from', 140),
      createTextColumn('to', 140),
      createNumberColumn('crew', 40),
      createNumberColumn('passengers', 70),
      createNumberColumn('passengers', 70, unit),
      createNumberColumn('baggage', 62, unit),
      createNumberColumn('cargo', 56, unit),
      createNumberColumn('takeOffWeight', 90, unit),
    ],
    rows: sectors.map((sector) => createSectorRow(sector, context)),
  };
}

export function createManifest(context: DocumentContext): Section[] {
  const { mission } = context.plan;
  // The sectors end at a leg that cannot be flown, so the lists come from the mission itself.
  const items = reconcileLoadItems(mission.loadItems, mission.waypoints);
  const formatTotal = (kind: LoadItemKind): string =>
    context.formatQuantity('weight', sumWeightKg(selectItems(items, kind)), { rounding: 'up' });
  const figures = [
    createSummaryCell(t('columns.passengers'), String(selectItems(items, 'passenger').length)),
    createSummaryCell(t('summary.crewCount'), String(selectItems(items, 'crew').length)),
    createSummaryCell(t('summary.passengerWeight'), formatTotal('passenger')),
    createSummaryCell(t('columns.baggage'), formatTotal('baggage')),
    createSummaryCell(t('columns.cargo'), formatTotal('cargo')),
    createSummaryCell(t('summary.personsAtTakeOff'), String(context.firstTakeOff.load.personCount)),
  ];
  return [
    createSummaryTable(figures, context),
    createDataTable(context),
    createItemTable('passengers', selectItems(items, 'passenger'), context),
    createItemTable('crew', selectItems(items, 'crew'), context),
    createItemTable('freight', selectItems(items, 'baggage', 'cargo'), context),
    createSectorTable(context),
    createWarningTable({ hasCautions: false }, context),
    createSignatureTable(['preparer', 'commander']),
  ];
}
