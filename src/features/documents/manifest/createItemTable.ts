import { getStopSpan, listLoadStops, type LoadStop, type StopSpan } from '../../../domain/loading/loadStops';
import { sumWeightKg } from '../../../domain/loading/stations';
import type { LoadItem } from '../../../domain/mission/mission';
import { describePosition } from '../../aircraft';
import { describeStop } from '../../loading';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Table } from '../layout/documentContent';
import { createNumberColumn, createTextColumn } from '../sections/columns';

function formatStop(stop: LoadStop | undefined): string {
  return stop?.kind === 'hover' ? t('manifest.hoverStop', { name: describeStop(stop) }) : describeStop(stop);
}

/** `2`, or `1–3`. It distinguishes the visits to a site that the mission lands at more than once. */
function formatSectorRange(stops: readonly LoadStop[], { onIndex, offIndex }: StopSpan): string {
  const countTakeOffs = (stopCount: number): number =>
    stops.slice(0, stopCount).filter(({ kind }) => kind !== 'hover').length;
  const [first, last] = [countTakeOffs(onIndex + 1), countTakeOffs(offIndex)];
  return last > first ? `${first}–${last}` : String(first);
}

/** Lists `items` in the order in which they come on, with a blank column to tick. */
export function createItemTable(
  group: 'passengers' | 'crew' | 'freight',
  items: readonly LoadItem[],
  context: DocumentContext,
): Table {
  const { plan, formatFigure, getUnitLabel } = context;
  const title = t(`manifest.${group}.title`);
  if (items.length === 0) return { title, columns: [{ width: 1 }], rows: [{ cells: [t(`manifest.${group}.none`)] }] };

  const stops = listLoadStops(plan.mission);
  const rows = items
    .map((item) => ({ item, span: getStopSpan(stops, item) }))
    .sort((first, second) => first.span.onIndex - second.span.onIndex)
    .map(({ item, span }, index): Row => ({
      cells: [
        String(index + 1),
        { text: item.name, emphasis: 'strong' },
        formatFigure('weight', item.weightKg, 'up'),
        describePosition(item, plan.model, context),
        formatStop(stops[span.onIndex]),
        formatStop(stops[span.offIndex]),
        formatSectorRange(stops, span),
        '',
      ],
    }));
  const totalCells = ['', t('total'), formatFigure('weight', sumWeightKg(items), 'up'), { text: '', columnSpan: 5 }];
  const isFreight = group === 'freight';
  return {
    title,
    hasColumnRules: true,
    columns: [
      createNumberColumn('number', 26),
      createTextColumn(isFreight ? 'item' : 'name', 214),
      { title: t('manifest.weight', { unit: getUnitLabel('weight') }), width: 56, isNumeric: true },
      createTextColumn(isFreight ? 'station' : 'seat', 90),
      createTextColumn(isFreight ? 'loadedAt' : 'boardsAt', 112),
      createTextColumn(isFreight ? 'unloadedAt' : 'leavesAt', 112),
      createNumberColumn('sector', 38),
      createTextColumn('checked', 48),
    ],
    rows: rows.length > 1 ? [...rows, { variant: 'total', cells: totalCells }] : rows,
  };
}
