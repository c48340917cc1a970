import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, fontFamilies, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';

export interface FieldProps {
  /** Also the control's accessibility label. */
  readonly label: string;
  /** For a field in a table, whose column header is the visible label. */
  readonly isLabelHidden?: boolean;
  readonly hint?: string;
  readonly error?: string;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  return (
    <View style={[fieldStyles.frame, style]}>
      {!isLabelHidden && (
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText variant="secondary" tone="danger" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: 5 },
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  disabledBox: { backgroundColor: colors.transparent },
  value: { flex: 1, fontFamily: fontFamilies.medium, fontSize: 15, color: colors.textPrimary },
  input: { minWidth: 0, minHeight: sizes.touchTarget, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
