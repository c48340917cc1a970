import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { colors, spacing, tones } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useUserScope } from '../../hooks/useUserScope';
import { getStorageHealthStore } from './storageHealthStore';

/** Clears the screen header and the in-flight instruments. */
const TOP_OFFSET = 136;

/** Floats over every screen while a write has failed or a file could not be read. */
export function StorageNotice(): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useLayout().contentInsets;
  const healthStore = getStorageHealthStore(useUserScope());
  const { fileProblems, failedWrites } = useStore(healthStore);
  const writeRetries = Object.values(failedWrites);
  const unreadableCount = fileProblems.filter(({ reason }) => reason === 'unreadable').length;
  const retryAction = {
    label: t('storage.retrySave'),
    onPress: () => writeRetries.forEach((retryWrite) => void retryWrite()),
  };
  const dismissAction = { label: t('storage.dismiss'), onPress: () => healthStore.setState({ fileProblems: [] }) };

  return (
    <View style={[styles.container, { top: top + TOP_OFFSET, left, right }]}>
      {writeRetries.length > 0 && (
        <Notice
          tone="danger"
          title={t('storage.saveFailedTitle')}
          message={t('storage.saveFailedMessage')}
          action={retryAction}
          style={[styles.raised, styles.danger]}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title={t('storage.unreadableTitle', { count: unreadableCount })}
          message={t('storage.unreadableMessage')}
          action={dismissAction}
          style={[styles.raised, styles.caution]}
        />
      )}
      {fileProblems.length > unreadableCount && (
        <Notice
          tone="caution"
          title={t('storage.newerFormatTitle')}
          message={t('storage.newerFormatMessage')}
          action={dismissAction}
          style={[styles.raised, styles.caution]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', maxWidth: 480, gap: spacing.sm, pointerEvents: 'box-none' },
  // A notice has the colour of a card, and would blend into the cards below it.
  raised: { boxShadow: `0 8px 28px ${colors.backdrop}` },
  danger: { backgroundColor: tones.danger.container, borderColor: tones.danger.foreground },
  caution: { backgroundColor: tones.caution.container, borderColor: tones.caution.foreground },
});
