import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../config/theme';
import { moveWaypoint } from '../../../domain/mission/waypointEdits';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useLayout } from '../../../hooks/useLayout';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { MissingRegionOffer } from '../../packs';
import { MissionStatusActions } from '../../warnings';
import type { RouteToolProps } from '../routeTool';
import { RouteButtons } from './RouteButtons';
import { useScrollToSelection } from './useScrollToSelection';
import { WaypointRow } from './WaypointRow';

/** Below this window height, the sheet is too short for an illustrated empty state. */
const MIN_ILLUSTRATED_HEIGHT = 800;
/** Every mounted row renders on each frame of a drag on the map. */
const RENDERED_SCREEN_COUNT = 5;
/** The default is translucent, which lets the text of the rows below show through. */
const DRAGGED_ROW_STYLE = { opacity: 1 };

function EmptyRoute({ onAddWaypoint }: { readonly onAddWaypoint: () => void }): ReactElement {
  const { t } = useTranslation('route');
  const { isWide, height } = useLayout();
  const { isReadOnly } = useMissionEditor();
  const action = { variant: 'primary', icon: Plus, label: t('addWaypoint'), onPress: onAddWaypoint } as const;
  const content = isReadOnly
    ? { title: t('empty.readOnlyTitle') }
    : { title: t('empty.title'), message: t('empty.message'), action };

  return (
    <ScrollContent>
      {isWide || height >= MIN_ILLUSTRATED_HEIGHT ? (
        <EmptyState icon={Route} {...content} style={styles.emptyState} />
      ) : (
        <Notice tone="neutral" icon={Route} {...content} />
      )}
    </ScrollContent>
  );
}

export function WaypointList({ onOpenTool }: RouteToolProps): ReactElement {
  const { isWide } = useLayout();
  const { hasFooterActions } = useEditorFrame();
  const { plan, storedMission, isReadOnly, selectedWaypointId, selectWaypoint, editMission } = useMissionEditor();
  const { rows } = plan;
  const scrollProps = useScrollToSelection<PlanRow>(
    rows.findIndex(({ waypoint }) => waypoint.id === selectedWaypointId),
  );
  const openSearch = (): void => onOpenTool({ kind: 'search', waypointId: null });

  const reorderWaypoint = useCallback(
    (fromIndex: number, toIndex: number) => {
      if (toIndex >= 0 && toIndex < rows.length) editMission((mission) => moveWaypoint(mission, fromIndex, toIndex));
    },
    [editMission, rows.length],
  );

  if (rows.length === 0) return <EmptyRoute onAddWaypoint={openSearch} />;

  const routeButtons = !isReadOnly && <RouteButtons onAddWaypoint={openSearch} />;
  const list = (
    <ReorderableList
      {...scrollProps}
      data={[...rows]}
      keyExtractor={({ waypoint }) => waypoint.id}
      renderItem={({ item }) => (
        <WaypointRow
          row={item}
          plan={plan}
          isSelected={item.waypoint.id === selectedWaypointId}
          isReadOnly={isReadOnly}
          onSelect={selectWaypoint}
          onReorder={reorderWaypoint}
          onOpenTool={onOpenTool}
        />
      )}
      onReorder={({ from, to }) => reorderWaypoint(from, to)}
      ListFooterComponent={
        <View style={styles.footer}>
          {!isWide && routeButtons}
          {!isReadOnly && <MissingRegionOffer positions={storedMission.waypoints} />}
          {!hasFooterActions && <MissionStatusActions isStretched />}
        </View>
      }
      cellAnimations={DRAGGED_ROW_STYLE}
      windowSize={RENDERED_SCREEN_COUNT}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );

  return (
    <>
      {list}
      {isWide && <View style={styles.pinnedButtons}>{routeButtons}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  list: { flex: 1 },
  pinnedButtons: { paddingHorizontal: spacing.md, paddingTop: 6 },
  footer: { gap: spacing.md },
  emptyState: { padding: spacing.xs },
});
