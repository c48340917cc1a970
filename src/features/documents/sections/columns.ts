import type { documents } from '../../../config/i18n/en/documents';
import { t } from '../documentContext';
import type { Cell, Column } from '../layout/documentContent';

type ColumnKey = keyof typeof documents.columns;

export function createTextColumn(key: ColumnKey, width: number, note?: string): Column {
  return { title: t(`columns.${key}`), width, note };
}

export function createNumberColumn(key: ColumnKey, width: number, note?: string): Column {
  return { ...createTextColumn(key, width, note), isNumeric: true };
}

export function selectEmphasis(isAlert: boolean, usualEmphasis?: Cell['emphasis']): Cell['emphasis'] {
  return isAlert ? 'alert' : usualEmphasis;
}
