import { memo, type ReactElement } from 'react';

import { QuantityField, type QuantityFieldProps } from '../fields/QuantityField';
import { useFormField, useFormOptions } from './FormProvider';

/** A keystroke changes the form's context; only the edited cell of a large table renders its input again. */
const MemoizedQuantityField = memo(QuantityField);

interface FormQuantityFieldProps extends Omit<QuantityFieldProps, 'value' | 'onChange'> {
  readonly name: string;
}

export function FormQuantityField({ name, ...fieldProps }: FormQuantityFieldProps): ReactElement {
  const { value = null, ...field } = useFormField<number | null | undefined>(name);
  return <MemoizedQuantityField {...field} value={value} validity={useFormOptions().validity} {...fieldProps} />;
}
