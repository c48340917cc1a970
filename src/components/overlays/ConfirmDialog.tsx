import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors, radii, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Columns } from '../layout/Columns';
import { ScreenPortal } from './ScreenPortal';

const MAX_DIALOG_WIDTH = 420;

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly isLoading?: boolean;
  readonly onConfirm: () => void;
  /** Without it the dialog has one button and cannot be dismissed. */
  readonly onCancel?: () => void;
  readonly children?: ReactNode;
}

/** A dialog that is open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isLoading, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  // On iOS, Paper's surface is two nested views, and the outer one ignores maxWidth.
  const width = Math.min(MAX_DIALOG_WIDTH, useLayout().width - 2 * spacing.lg);
  return (
    <ScreenPortal>
      <Modal
        visible
        dismissable={onCancel !== undefined}
        onDismiss={onCancel}
        style={styles.wrapper}
        contentContainerStyle={[styles.dialog, { width }]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText tone="neutral">{message}</AppText>
          {children}
          <Columns gap={spacing.sm}>
            {onCancel && <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} />}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </Columns>
        </ScrollView>
      </Modal>
    </ScreenPortal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: spacing.lg },
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  content: { gap: spacing.md, padding: 20 },
});
