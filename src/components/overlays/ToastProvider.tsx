import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { colors, radii, sizes, spacing, type Tone, typography } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { AppText } from '../AppText';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const MAX_TOAST_WIDTH = 420;

interface Toast {
  readonly message: string;
  readonly tone?: Tone;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { isWide, width: windowWidth } = useLayout();
  // On iOS, Paper's surface is two nested views, and the outer one ignores maxWidth.
  const width = Math.min(MAX_TOAST_WIDTH, windowWidth - 2 * spacing.md);
  const [toast, setToast] = useState<(Toast & { readonly sequenceNumber: number }) | null>(null);
  const showToast = useCallback((nextToast: Toast) => {
    setToast((current) => ({ ...nextToast, sequenceNumber: (current?.sequenceNumber ?? 0) + 1 }));
  }, []);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.sequenceNumber}
          visible
          duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
          onDismiss={() => setToast((current) => (current === toast ? null : current))}
          action={
            toast.action && {
              ...toast.action,
              textColor: colors.accent,
              labelStyle: typography.strong,
              contentStyle: styles.action,
            }
          }
          wrapperStyle={[styles.wrapper, { bottom: sizes.tabBarHeight + (isWide ? sizes.panelInset : 0) }]}
          style={[styles.snackbar, { width }]}
        >
          <View>
            <AppText variant="strong" tone={toast.tone}>
              {toast.message}
            </AppText>
          </View>
        </Snackbar>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingHorizontal: spacing.md },
  snackbar: {
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.card,
    backgroundColor: colors.outline,
  },
  action: { minHeight: sizes.touchTarget },
});
