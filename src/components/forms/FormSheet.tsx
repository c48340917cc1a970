import type { FormikContextType } from 'formik';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../config/theme';
import { Button, type ButtonProps } from '../Button';
import { useFieldValidity } from '../fields/useFieldValidity';
import { IconButton } from '../IconButton';
import { Sheet } from '../overlays/Sheet';
import { FormProvider } from './FormProvider';

interface FormSheetProps<Values> {
  readonly title: string;
  readonly subtitle?: string;
  readonly formik: FormikContextType<Values>;
  readonly submitLabel?: string;
  readonly secondaryAction?: ButtonProps;
  readonly isReadOnly?: boolean;
  readonly onDelete?: () => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet around a Formik form. It asks before it discards changes. */
export function FormSheet<Values>(props: FormSheetProps<Values>): ReactElement {
  const { title, subtitle, formik, submitLabel, secondaryAction, isReadOnly, onDelete, onClose, children } = props;
  const { t } = useTranslation();
  const validity = useFieldValidity();

  const footer = (
    <View style={styles.footer}>
      {onDelete && (
        <IconButton icon={Trash2} color={colors.danger} accessibilityLabel={t('delete')} onPress={onDelete} />
      )}
      {secondaryAction && <Button isDisabled={validity.hasInvalidField} style={styles.action} {...secondaryAction} />}
      <Button
        variant="primary"
        label={submitLabel ?? t('save')}
        isDisabled={validity.hasInvalidField}
        onPress={formik.handleSubmit}
        style={styles.action}
      />
    </View>
  );

  return (
    <Sheet
      hasUnsavedChanges={formik.dirty || validity.hasInvalidField}
      title={title}
      subtitle={subtitle}
      footer={isReadOnly ? undefined : footer}
      onClose={onClose}
    >
      <FormProvider formik={formik} validity={validity} isReadOnly={isReadOnly}>
        {children}
      </FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
