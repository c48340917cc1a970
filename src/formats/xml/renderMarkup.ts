import { escapeXml } from './serializeXml';

/** HTML or SVG source in which all text is escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | string | number | null | undefined | false | MarkupValue[];

const DECIMAL_COUNT = 2;

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string') return escapeXml(value);
  if (typeof value === 'number') return String(Number(value.toFixed(DECIMAL_COUNT)));
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value ? value.source : '';
}

/** A template tag that escapes every interpolated string, and omits null, undefined and false. */
export function renderMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + serializeValue(values[index - 1]) + literal) };
}
