import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import type { PlanRow } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { RowCard } from './RowCard';
import { summarizeRow } from './summarizeRow';
import { TableRow } from './TableRow';

interface PerformanceListProps extends Pick<
  FlatListProps<PlanRow>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'contentContainerStyle'
> {
  readonly variant: 'table' | 'cards';
  readonly onOpenRow: (waypointId: string) => void;
}

/** One row for each waypoint of the open mission. */
export function PerformanceList({ variant, onOpenRow, ...listProps }: PerformanceListProps): ReactElement {
  const formatters = useFormatters();
  const { plan, selectedWaypointId } = useMissionEditor();

  function renderRow(row: PlanRow): ReactElement {
    const { id, seq } = row.waypoint;
    const rowProps = {
      row,
      summary: summarizeRow(row, plan, formatters),
      isSelected: id === selectedWaypointId,
      onPress: () => onOpenRow(id),
    };
    return variant === 'table' ? (
      <TableRow {...rowProps} isLast={seq === plan.rows.length - 1} />
    ) : (
      <RowCard {...rowProps} />
    );
  }

  return (
    <FlatList
      data={plan.rows}
      keyExtractor={({ waypoint }) => waypoint.id}
      renderItem={({ item }) => renderRow(item)}
      windowSize={5}
      indicatorStyle="white"
      {...listProps}
    />
  );
}
