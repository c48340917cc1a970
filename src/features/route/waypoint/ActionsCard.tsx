import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { colors, radii, spacing } from '../../../config/theme';
import { moveAction } from '../../../domain/mission/actionEdits';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { ACTION_ICONS } from '../actions/actionKinds';
import { AddActionButtons } from '../actions/AddActionButtons';
import { describeAction } from '../actions/describeAction';

interface ActionsCardProps {
  readonly row: PlanRow;
  readonly onOpenAction: (actionId: string) => void;
}

/** The waypoint's actions in the order in which they run. */
export function ActionsCard({ row, onOpenAction }: ActionsCardProps): ReactElement | null {
  const { t } = useTranslation('route');
  const formatters = useFormatters();
  const { isReadOnly, editMission } = useMissionEditor();
  const { actions } = row.waypoint;
  if (isReadOnly && actions.length === 0) return null;

  return (
    <Card title={t('waypoint.actions')} style={styles.card}>
      {actions.map((action, actionIndex) => {
        const title = describeAction(action, row, formatters);
        return (
          <View key={action.id} style={styles.row}>
            <ListRow
              icon={ACTION_ICONS[action.kind]}
              tone="info"
              title={title}
              hasChevron
              onPress={() => onOpenAction(action.id)}
              style={styles.action}
            />
            {actionIndex > 0 && !isReadOnly && (
              <IconButton
                icon={ArrowUp}
                accessibilityLabel={t('waypoint.runEarlier', { action: title })}
                onPress={() => editMission((mission) => moveAction(mission, action, actionIndex - 1))}
              />
            )}
          </View>
        );
      })}
      {!isReadOnly && (
        <View style={styles.row}>
          <AddActionButtons row={row} onAdded={onOpenAction} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { flex: 1, borderRadius: radii.control, backgroundColor: colors.control },
});
