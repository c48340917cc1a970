import type { FieldValidity } from '../../components/fields/useFieldValidity';

/** The props that every `QuantityField` of one sheet shares. */
export interface FieldState {
  readonly validity: FieldValidity;
  readonly isDisabled: boolean;
}
