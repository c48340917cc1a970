import { i18n } from '../../config/i18n/i18n';
import { clampNumber } from '../../domain/math/clampNumber';
import { convertFromDisplay, convertToDisplay, type DisplayUnit } from '../../domain/units/displayUnit';
import { formatNumber, roundNumber, type Rounding } from '../../domain/units/formatNumber';
import { parseNumberEntry } from '../../domain/units/parseNumberEntry';

export interface QuantityRules {
  /** Inclusive bounds, in the stored unit. */
  readonly min: number;
  readonly max: number;
  readonly isOptional?: boolean;
}

export type QuantityEntry = { readonly value: number | null } | { readonly error: string };

/** Entry shows one more decimal than display, and no digit groups. */
export function formatQuantityEntry(storedValue: number | null, unit: DisplayUnit): string {
  return storedValue === null ? '' : String(roundNumber(convertToDisplay(storedValue, unit), unit.decimals + 1));
}

function formatBound(storedValue: number, unit: DisplayUnit, rounding: Rounding): string {
  return formatNumber(convertToDisplay(storedValue, unit), { decimals: unit.decimals + 1, rounding }).replace(
    /\.?0+$/,
    '',
  );
}

/** Returns the entry in the stored unit, or the message for the user. */
export function parseQuantityEntry(
  text: string,
  unit: DisplayUnit,
  { min, max, isOptional }: QuantityRules,
): QuantityEntry {
  const entry = parseNumberEntry(text, { hasThreeDecimals: unit.decimals >= 2 });
  switch (entry.status) {
    case 'empty':
      return isOptional ? { value: null } : { error: i18n.t('field.required') };
    case 'invalid':
      return { error: i18n.t('field.notANumber') };
    case 'ambiguous':
      return {
        error: i18n.t('field.ambiguous', { grouped: entry.groupedValue, decimal: roundNumber(entry.decimalValue, 2) }),
      };
    case 'valid': {
      if (unit.id === 'count' && !Number.isInteger(entry.value)) return { error: i18n.t('field.notAWholeNumber') };
      // Nine decimals remove the conversion's floating-point error, so that a bound typed in another unit is accepted.
      const value = convertFromDisplay(entry.value, unit);
      if (roundNumber(value - min, 9) >= 0 && roundNumber(max - value, 9) >= 0)
        return { value: clampNumber(value, min, max) };
      return {
        error: i18n.t('field.range', { min: formatBound(min, unit, 'up'), max: formatBound(max, unit, 'down') }),
      };
    }
  }
}
