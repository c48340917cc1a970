import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { colors } from '../../config/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps, fieldStyles } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  readonly valueText: string | undefined;
  readonly placeholder?: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
}

/** A field whose value is chosen in a sheet. Its accessibility label is `<label>: <value>`. */
export function PickerField({
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('field.notSet');
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        isRow
        accessibilityLabel={`${fieldProps.label}: ${text}`}
        isDisabled={fieldProps.isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, fieldProps.error !== undefined && fieldStyles.invalidBox]}
      >
        <AppText
          numberOfLines={1}
          style={[fieldStyles.value, valueText === undefined && { color: colors.textSecondary }]}
        >
          {text}
        </AppText>
        <Icon size={18} color={colors.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}
