import { FormikProvider, getIn, useFormikContext, type FormikContextType } from 'formik';
import { createContext, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { FieldValidity } from '../fields/useFieldValidity';

/** Messages by dotted field name. Unlike Formik's nested errors, a table and its cells can each have one. */
export type FormErrors = Record<string, string>;

interface FormOptions {
  readonly validity: FieldValidity;
  readonly isReadOnly: boolean;
}

interface FormField<Value> {
  readonly value: Value;
  readonly error: string | undefined;
  readonly isDisabled: boolean;
  readonly onChange: (value: Value) => void;
  readonly onBlur: () => void;
}

interface FormProviderProps<Values> {
  /** Its `validate` must return `FormErrors`. */
  readonly formik: FormikContextType<Values>;
  readonly validity: FieldValidity;
  readonly isReadOnly?: boolean;
  readonly children: ReactNode;
}

const FormOptionsContext = createContext<FormOptions | null>(null);

export function FormProvider<Values>({
  formik,
  validity,
  isReadOnly = false,
  children,
}: FormProviderProps<Values>): ReactElement {
  const { hasInvalidField, setFieldInvalid } = validity;
  const options = useMemo(
    () => ({ validity: { hasInvalidField, setFieldInvalid }, isReadOnly }),
    [hasInvalidField, setFieldInvalid, isReadOnly],
  );
  return (
    <FormikProvider value={formik}>
      <FormOptionsContext value={options}>{children}</FormOptionsContext>
    </FormikProvider>
  );
}

export function useFormOptions(): FormOptions {
  return useRequiredContext(FormOptionsContext, 'FormOptionsContext');
}

export function useFormErrors(): Partial<FormErrors> {
  return useFormikContext<FormErrors>().errors;
}

/** Binds a field by its dotted name. Its error appears once the field has been left or the form submitted. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { values, touched, submitCount, setFieldValue, setFieldTouched } = useFormikContext();
  const errors = useFormErrors();
  const isErrorShown = submitCount > 0 || getIn(touched, name) === true;
  return {
    value: getIn(values, name),
    error: isErrorShown ? errors[name] : undefined,
    isDisabled: useFormOptions().isReadOnly,
    onChange: useCallback((value: Value) => void setFieldValue(name, value), [name, setFieldValue]),
    onBlur: useCallback(() => void setFieldTouched(name, true, false), [name, setFieldTouched]),
  };
}
