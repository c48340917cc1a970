import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { radii, spacing, tones } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSubscription } from '../account';
import { useMissionEditor } from '../missionEditor';
import { useMissionCommands } from './useMissionCommands';

/** Says why the open mission cannot be edited, and offers the remedy. Renders nothing for an editable mission. */
export function ReadOnlyBar(): ReactElement | null {
  const { t } = useTranslation(['missions', 'account']);
  const { storedMission, isReadOnly } = useMissionEditor();
  const { status } = useSubscription();
  const { openSubscriptionGate } = useAppNavigation();
  const { openDuplicate } = useMissionCommands();
  if (!isReadOnly) return null;

  const isSubscribed = status === 'active';
  const tone = isSubscribed ? 'info' : 'caution';
  const statusReason = storedMission.status === 'archived' ? 'archived' : 'flown';
  return (
    <View style={[styles.bar, { backgroundColor: tones[tone].container }]}>
      <Lock size={16} color={tones[tone].foreground} />
      <AppText role="status" variant="caption" tone={tone} style={styles.reason}>
        {t(`editor.readOnly.${isSubscribed ? statusReason : 'subscription'}`)}
      </AppText>
      {isSubscribed ? (
        <Button
          variant="plain"
          icon={Copy}
          label={t('menu.duplicate')}
          accessibilityLabel={t('editor.duplicateToEdit')}
          onPress={() => openDuplicate(storedMission)}
        />
      ) : (
        <Button variant="plain" label={t(`account:subscription.open.${status}`)} onPress={openSubscriptionGate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  reason: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
});
