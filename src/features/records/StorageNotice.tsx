import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { colors, spacing, tones } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useUserScope } from '../../hooks/useUserScope';
import { getStorageHealthStore } from './storageHealthStore';

/** Clears the screen header and the in-flight instruments. */
const TOP_OFFSET = 136;

/** Collapses to one button, so that it need not cover the moving map or the controls that free storage. */
function SaveFailureNotice({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(false);
  if (isCollapsed) {
    return (
      <Button
        variant="danger"
        icon={TriangleAlert}
        label={t('storage.notSaved')}
        onPress={() => setIsCollapsed(false)}
        style={styles.toggle}
      />
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        title={t('storage.saveFailedTitle')}
        message={t('storage.saveFailedMessage')}
        action={{ label: t('storage.retrySave'), onPress: onRetry }}
        style={[styles.raised, styles.danger]}
      />
      <Button label={t('storage.collapse')} onPress={() => setIsCollapsed(true)} style={styles.toggle} />
    </>
  );
}

/** Floats over every screen while a write has failed or a file could not be read. */
export function StorageNotice(): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useLayout().contentInsets;
  const healthStore = getStorageHealthStore(useUserScope());
  const { fileProblems, failedWrites } = useStore(healthStore);
  const writeRetries = Object.values(failedWrites);
  const unreadableCount = fileProblems.filter(({ reason }) => reason === 'unreadable').length;
  const dismissAction = { label: t('storage.dismiss'), onPress: () => healthStore.setState({ fileProblems: [] }) };

  return (
    <View style={[styles.container, { top: top + TOP_OFFSET, left, right }]}>
      {writeRetries.length > 0 && (
        <SaveFailureNotice onRetry={() => writeRetries.forEach((retryWrite) => void retryWrite())} />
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
  toggle: { alignSelf: 'flex-start' },
  // A notice has the colour of a card, and would blend into the cards below it.
  raised: { boxShadow: `0 8px 28px ${colors.backdrop}` },
  danger: { backgroundColor: tones.danger.container, borderColor: tones.danger.foreground },
  caution: { backgroundColor: tones.caution.container, borderColor: tones.caution.foreground },
});
