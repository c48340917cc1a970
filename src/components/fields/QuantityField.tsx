import { type ReactElement, useEffect, useId, useState } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import type { QuantityKind } from '../../domain/units/displayUnit';
import { useFormatters } from '../../hooks/useFormatters';
import type { FieldProps } from './FieldFrame';
import { formatQuantityEntry, parseQuantityEntry, type QuantityRules } from './quantityEntry';
import { TextField } from './TextField';
import type { FieldValidity } from './useFieldValidity';

export interface QuantityFieldProps extends FieldProps, QuantityRules {
  readonly kind: QuantityKind;
  /** In the stored unit of `kind`. */
  readonly value: number | null;
  /**
   * Called on each keystroke. While the text is invalid it receives the value from before the entry, so that a prefix
   * of the text (the `1` of `1,250`) never remains stored.
   */
  readonly onChange: (value: number | null) => void;
  /** The value that applies while an optional field is empty; shown as its placeholder. */
  readonly defaultValue?: number | null;
  readonly placeholder?: string;
  /** For a field in a table, whose column header shows the unit. */
  readonly isUnitHidden?: boolean;
  readonly validity?: FieldValidity;
  readonly autoFocus?: boolean;
  readonly onBlur?: () => void;
}

interface Draft {
  readonly text: string;
  readonly error: string | undefined;
  readonly valueBeforeEntry: number | null;
  readonly reportedValue: number | null;
}

function getKeyboardType(kind: QuantityKind, min: number): KeyboardTypeOptions {
  // The iOS number pads have no minus key.
  if (min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return kind === 'count' ? 'number-pad' : 'decimal-pad';
}

/** The input for every number: converts the user's unit, reads a decimal comma, and shows format and range errors. */
export function QuantityField(props: QuantityFieldProps): ReactElement {
  const {
    kind,
    value,
    onChange,
    min,
    max,
    isOptional,
    defaultValue = null,
    isUnitHidden,
    validity,
    onBlur,
    ...fieldProps
  } = props;
  const { getUnit, getUnitLabel } = useFormatters();
  const unit = getUnit(kind);
  const [draft, setDraft] = useState<Draft | null>(null);

  // A change that this field did not report (undo, a preset button, another unit) replaces the typed text.
  const [rendered, setRendered] = useState({ value, unitScale: unit.scale });
  if (!Object.is(rendered.value, value) || rendered.unitScale !== unit.scale) {
    setRendered({ value, unitScale: unit.scale });
    if (draft?.reportedValue !== value || rendered.unitScale !== unit.scale) setDraft(null);
  }

  const fieldId = useId();
  const isInvalid = draft?.error !== undefined;
  const setFieldInvalid = validity?.setFieldInvalid;
  useEffect(() => {
    if (!isInvalid) return undefined;
    setFieldInvalid?.(fieldId, true);
    return () => setFieldInvalid?.(fieldId, false);
  }, [fieldId, isInvalid, setFieldInvalid]);

  function handleChangeText(text: string): void {
    const entry = parseQuantityEntry(text, unit, { min, max, isOptional });
    const valueBeforeEntry = draft ? draft.valueBeforeEntry : value;
    const reportedValue = 'error' in entry ? valueBeforeEntry : entry.value;
    setDraft({ text, error: 'error' in entry ? entry.error : undefined, valueBeforeEntry, reportedValue });
    if (reportedValue !== value) onChange(reportedValue);
  }

  function handleBlur(): void {
    if (!isInvalid) setDraft(null);
    onBlur?.();
  }

  return (
    <TextField
      placeholder={formatQuantityEntry(defaultValue, unit)}
      {...fieldProps}
      value={draft?.text ?? formatQuantityEntry(value, unit)}
      error={draft?.error ?? fieldProps.error}
      suffix={isUnitHidden ? undefined : getUnitLabel(kind)}
      keyboardType={getKeyboardType(kind, min)}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
