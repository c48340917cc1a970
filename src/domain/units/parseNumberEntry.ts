export type NumberEntry =
  | { readonly status: 'valid'; readonly value: number }
  | { readonly status: 'empty' | 'invalid' }
  | { readonly status: 'ambiguous'; readonly groupedValue: number; readonly decimalValue: number };

interface EntryOptions {
  /** True for a unit whose values have three decimals and never reach 1000, such as an arm in metres. */
  readonly hasThreeDecimals?: boolean;
}

const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the group separator. The decimal separator must differ from it. */
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Parses a number as people type it: decimal point or comma, and optional digit groups. */
export function parseNumberEntry(text: string, { hasThreeDecimals = false }: EntryOptions = {}): NumberEntry {
  const entry = text.trim().replace(/\s/g, ' ').replace(/^[−–]/, '-');
  if (entry === '') return { status: 'empty' };
  if (AMBIGUOUS_NUMBER.test(entry) && !hasThreeDecimals) {
    return { status: 'ambiguous', groupedValue: Number(entry.replace(/[.,]/, '')), decimalValue: parseDecimal(entry) };
  }
  if (PLAIN_NUMBER.test(entry)) return { status: 'valid', value: parseDecimal(entry) };

  const groupSeparator = GROUPED_NUMBER.exec(entry)?.[1];
  if (groupSeparator === undefined) return { status: 'invalid' };
  return { status: 'valid', value: parseDecimal(entry.split(groupSeparator).join('')) };
}
