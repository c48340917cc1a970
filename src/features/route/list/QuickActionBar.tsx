import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import type { PlanRow } from '../../../domain/plan/planRow';
import { AddActionButtons } from '../actions/AddActionButtons';
import type { RouteToolProps } from '../routeTool';
import { ToolButton } from '../ToolButton';
import { useRouteEdits } from '../useRouteEdits';

/** The buttons of the selected row. */
export function QuickActionBar({ row, onOpenTool }: RouteToolProps & { readonly row: PlanRow }): ReactElement {
  const { t } = useTranslation('route');
  const { deleteWaypoint } = useRouteEdits();
  const { waypoint } = row;
  const waypointId = waypoint.id;

  return (
    <View role="toolbar" style={styles.bar}>
      <AddActionButtons
        row={row}
        onAdded={(actionId) => onOpenTool({ kind: 'action', waypointId, actionId, returnTool: null })}
      />
      <ToolButton
        icon={SlidersHorizontal}
        iconColor={colors.textPrimary}
        label={t('row.details')}
        onPress={() => onOpenTool({ kind: 'waypoint', waypointId })}
      />
      <ToolButton
        icon={Trash}
        iconColor={colors.danger}
        label={t('row.remove')}
        accessibilityLabel={t('row.removeWaypoint', { name: waypoint.name })}
        onPress={() => deleteWaypoint(waypoint)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
