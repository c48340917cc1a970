import type { LucideIcon } from 'lucide-react-native';

import type { FieldProps } from './FieldFrame';

export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: LucideIcon;
  /** Shown by `SelectField` only. */
  readonly description?: string;
  readonly isDisabled?: boolean;
}

export interface ChoiceFieldProps<Value> extends FieldProps {
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}
