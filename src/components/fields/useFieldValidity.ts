import { useCallback, useState } from 'react';

export interface FieldValidity {
  /** True while any field that reports here holds text that is not a valid value. */
  readonly hasInvalidField: boolean;
  readonly setFieldInvalid: (fieldId: string, isInvalid: boolean) => void;
}

/** Collects the state of a form's `QuantityField`s, so that the form does not submit while one shows an error. */
export function useFieldValidity(): FieldValidity {
  const [invalidFieldIds, setInvalidFieldIds] = useState<readonly string[]>([]);
  const setFieldInvalid = useCallback((fieldId: string, isInvalid: boolean) => {
    setInvalidFieldIds((fieldIds) => (isInvalid ? [...fieldIds, fieldId] : fieldIds.filter((id) => id !== fieldId)));
  }, []);
  return { hasInvalidField: invalidFieldIds.length > 0, setFieldInvalid };
}
