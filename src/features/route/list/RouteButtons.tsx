import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { colors, radii, spacing } from '../../../config/theme';
import { MIN_WAYPOINT_COUNT } from '../../../domain/mission/missionLimits';
import { reverseRoute } from '../../../domain/mission/waypointEdits';
import { useMissionEditor } from '../../missionEditor';

export function RouteButtons({ onAddWaypoint }: { readonly onAddWaypoint: () => void }): ReactElement {
  const { t } = useTranslation('route');
  const { storedMission, editMission, openTab } = useMissionEditor();
  const isIncomplete = storedMission.waypoints.length < MIN_WAYPOINT_COUNT;

  return (
    <View style={styles.row}>
      <Button icon={Plus} label={t('addWaypoint')} onPress={onAddWaypoint} style={styles.button} />
      <Button
        icon={Waypoints}
        label={t('ifrRouter')}
        isDisabled={isIncomplete}
        onPress={() => openTab('IfrOptions')}
        style={styles.button}
      />
      <IconButton
        icon={ArrowDownUp}
        accessibilityLabel={t('reverse')}
        isDisabled={isIncomplete}
        onPress={() => editMission(reverseRoute)}
        style={styles.iconButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  iconButton: { borderRadius: radii.control, backgroundColor: colors.outline },
});
