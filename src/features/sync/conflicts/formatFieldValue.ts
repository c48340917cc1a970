import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { QuantityKind } from '../../../domain/units/displayUnit';

/** Every numeric field's name ends with its stored unit. The first matching pattern applies. */
const QUANTITY_KINDS: readonly (readonly [fieldNamePattern: RegExp, kind: QuantityKind])[] = [
  [/KgPerH$/, 'fuelFlow'],
  [/KgPerL$/, 'density'],
  [/FtPerMin$/, 'verticalSpeed'],
  [/[fF]uelKg$/, 'fuel'],
  [/Kg$/, 'weight'],
  [/Ft$/, 'altitude'],
  [/Nm$/, 'distance'],
  [/Kt$/, 'speed'],
  [/Min$/, 'duration'],
  [/Pct$/, 'percent'],
  [/Deg$/, 'trueBearing'],
  [/Hpa$/, 'pressure'],
  [/M$/, 'arm'],
  [/C$/, 'temperature'],
];
const ENUM_FIELD_NAMES = [
  'altitudeReference',
  'basis',
  'flightRules',
  'marginBasis',
  'status',
  'turnDirection',
  'type',
];
/** Identifiers inside a nested value. */
const HIDDEN_FIELD_NAMES = ['axis', 'kind', 'lat', 'lon', 'navRef', 'seat'];

function formatText(fieldName: string, text: string, formatters: Formatters): string {
  const enumLabels: Record<string, string> = i18n.t('values', { ns: 'sync', returnObjects: true });
  if (ENUM_FIELD_NAMES.includes(fieldName)) return enumLabels[text] ?? text;
  return fieldName.endsWith('At') ? formatters.formatDateTime(text) : text;
}

/** Formats any field of a record in the user's units. A nested value is flattened, and an array has a line per row. */
export function formatFieldValue(fieldName: string, value: unknown, formatters: Formatters): string {
  if (value === null || value === undefined || value === '') return i18n.t('conflicts.notSet', { ns: 'sync' });
  if (typeof value === 'boolean') return i18n.t(value ? 'conflicts.yes' : 'conflicts.no', { ns: 'sync' });
  if (typeof value === 'string') return formatText(fieldName, value, formatters);
  if (typeof value === 'number') {
    return formatters.formatQuantity(
      QUANTITY_KINDS.find(([pattern]) => pattern.test(fieldName))?.[1] ?? 'count',
      value,
    );
  }
  if (Array.isArray(value)) {
    const separator = value.some((item) => item instanceof Object) ? '\n' : ', ';
    return (
      value.map((item) => formatFieldValue(fieldName, item, formatters)).join(separator) ||
      formatFieldValue(fieldName, null, formatters)
    );
  }
  const entries = Object.entries(value).filter(([name, item]) => item !== null && !HIDDEN_FIELD_NAMES.includes(name));
  const separator = entries.some(([, item]) => Array.isArray(item)) ? '\n' : ' · ';
  return entries.map(([name, item]) => formatFieldValue(name, item, formatters)).join(separator);
}
