import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { DateTimeSheet } from './DateTimeSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps {
  /** ISO 8601. */
  readonly value: string | null;
  /** Where the picker opens while `value` is null. */
  readonly defaultValue?: string;
  readonly placeholder?: string;
  readonly onChange: (isoTime: string) => void;
  /** Makes the field optional. */
  readonly onClear?: () => void;
}

/** Picks a UTC date and time, and shows the local time beneath. */
export function DateTimeField({
  value,
  defaultValue,
  onChange,
  onClear,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { formatDateTime, formatLocalTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function submitValue(isoTime: string): void {
    setIsOpen(false);
    onChange(isoTime);
  }

  function clearValue(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <>
      <PickerField
        hint={value === null ? undefined : formatLocalTime(value)}
        {...fieldProps}
        icon={CalendarClock}
        valueText={value === null ? undefined : formatDateTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          title={fieldProps.label}
          initialValue={value ?? defaultValue}
          onSubmit={submitValue}
          onClear={onClear && value !== null ? clearValue : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
