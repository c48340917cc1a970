import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../fields/TextField';
import { useFormField } from './FormProvider';

interface FormTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> {
  readonly name: string;
}

export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { onChange, ...field } = useFormField<string>(name);
  return <TextField {...field} onChangeText={onChange} {...fieldProps} />;
}
