import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '../overlays/ActionMenu';
import type { ChoiceFieldProps } from './choiceOption';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends ChoiceFieldProps<Value> {
  readonly placeholder?: string;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={ChevronDown}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          actions={options.map((option) => ({
            title: option.label,
            subtitle: option.description,
            icon: option.icon,
            isDisabled: option.isDisabled,
            isSelected: option === selectedOption,
            onPress: () => onChange(option.value),
          }))}
        />
      )}
    </>
  );
}
