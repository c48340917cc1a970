import type { aircraft } from '../../../config/i18n/en/aircraft';

export const EDITOR_SECTIONS = ['profile', 'balance', 'cabin', 'hover', 'crew'] as const;
export type EditorSection = (typeof EDITOR_SECTIONS)[number];
export type FieldKey = keyof typeof aircraft.fields;

const SECTIONS_BY_FIELD: Partial<Record<FieldKey, EditorSection>> = {
  envelope: 'balance',
  lateralEnvelope: 'balance',
  fuelArms: 'balance',
  stations: 'cabin',
  hoverIge: 'hover',
  hoverOge: 'hover',
  standardLoad: 'crew',
};

export function getFieldSection(fieldKey: FieldKey): EditorSection {
  return SECTIONS_BY_FIELD[fieldKey] ?? 'profile';
}

/** Maps dotted error paths to the fields and tables that the user sees: `operatorData.envelope.0.armM` is `envelope`. */
export function listInvalidFields(errors: object): FieldKey[] {
  const fieldKeys = Object.keys(errors).map((path) => path.replace(/^(operatorData|icao)\./, '').split('.')[0]);
  return [...new Set(fieldKeys as FieldKey[])];
}
