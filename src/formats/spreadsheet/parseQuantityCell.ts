import type { ValueRange } from '../../domain/aircraft/aircraftRanges';
import { convertFromDisplay, getDisplayUnit } from '../../domain/units/displayUnit';
import { parseNumberEntry } from '../../domain/units/parseNumberEntry';
import type { UnitPreferences } from '../../domain/units/unitPreferences';
import { PastedTableError, type CellLocation } from './PastedTableError';

export type CellKind = 'weight' | 'fuel' | 'arm' | 'altitude' | 'temperature';

export interface CellQuantity {
  readonly kind: CellKind;
  readonly range: ValueRange;
}

/** `units` apply where neither a cell nor its heading names a unit. */
export interface PasteUnits {
  readonly units: UnitPreferences;
  readonly fuelDensityKgPerL: number | null;
}

const WEIGHT_WORDS = { kg: /^(kgs?|kilos?|kilograms?)$/, lb: /^(lbs?|pounds?)$/ };
const METRE_WORD = /^(m|metres?|meters?)$/;
const UNIT_WORDS: { readonly [Kind in CellKind]: Record<UnitPreferences[Kind], RegExp> } = {
  weight: WEIGHT_WORDS,
  fuel: { ...WEIGHT_WORDS, l: /^(l|litres?|liters?)$/, usGal: /^(usg|gal|gallons?)$/ },
  arm: { m: METRE_WORD, mm: /^mm$/, in: /^(in|inch|inches)$/ },
  altitude: { ft: /^(ft|feet)$/, m: METRE_WORD },
  temperature: { c: /^(c|celsius)$/, f: /^(f|fahrenheit)$/ },
};
const WORD_SEPARATOR = /[\s()[\]/\\,.:;_°º-]+/;
const NUMBER_WITH_SUFFIX = /^(.*?)[ °º]*([a-z]*)$/i;

/** Returns the last unit that `text` names, so that "Arm in m" is in metres. */
function findUnitId(kind: CellKind, text: string): string | undefined {
  const words = text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(WORD_SEPARATOR);
  const patterns = Object.entries<RegExp>(UNIT_WORDS[kind]);
  return words.flatMap((word) => patterns.filter(([, pattern]) => pattern.test(word))).at(-1)?.[0];
}

export function isUnitCell(text: string): boolean {
  const word = text.toLowerCase().split(WORD_SEPARATOR).join('');
  return Object.values(UNIT_WORDS).some((patterns) => Object.values(patterns).some((pattern) => pattern.test(word)));
}

export function isNumberCell(text: string): boolean {
  const { status } = parseNumberEntry(NUMBER_WITH_SUFFIX.exec(text)?.[1] ?? '');
  return status === 'valid' || status === 'ambiguous';
}

/** Returns the cell's value in stored units. "10,500" is accepted only when a single reading of it is plausible. */
export function parseQuantityCell(
  cell: CellLocation,
  heading: string,
  { kind, range }: CellQuantity,
  { units, fuelDensityKgPerL }: PasteUnits,
): number {
  const [, numberText = '', suffix = ''] = NUMBER_WITH_SUFFIX.exec(cell.text) ?? [];
  const unitId = findUnitId(kind, suffix || heading);
  if (suffix && !unitId) throw new PastedTableError('notNumber', cell);
  const unit = getDisplayUnit(kind, { ...units, [kind]: unitId ?? units[kind] }, fuelDensityKgPerL);

  const entry = parseNumberEntry(numberText);
  let readings: number[];
  if (entry.status === 'valid') readings = [entry.value];
  else if (entry.status !== 'ambiguous') throw new PastedTableError('notNumber', cell);
  else if (kind === 'altitude' || unit.id === 'mm') readings = [entry.groupedValue];
  else readings = [entry.groupedValue, entry.decimalValue];

  const [value, otherValue] = readings
    .map((reading) => convertFromDisplay(reading, unit))
    .filter((reading) => reading >= range.min && reading <= range.max);
  if (value === undefined) throw new PastedTableError('outOfRange', cell);
  if (otherValue !== undefined) throw new PastedTableError('ambiguousNumber', cell);
  return value;
}
