export const UNIT_OPTIONS = {
  distance: ['nm', 'km', 'sm'],
  speed: ['kt', 'kmh', 'mph'],
  altitude: ['ft', 'm'],
  weight: ['kg', 'lb'],
  arm: ['m', 'mm', 'in'],
  fuel: ['kg', 'lb', 'l', 'usGal'],
  temperature: ['c', 'f'],
  pressure: ['hpa', 'inHg'],
  coordinates: ['degreesMinutes', 'degreesMinutesSeconds', 'decimalDegrees', 'mgrs'],
} as const;

export type UnitPreferences = { readonly [Kind in keyof typeof UNIT_OPTIONS]: (typeof UNIT_OPTIONS)[Kind][number] };

export const DEFAULT_UNIT_PREFERENCES: UnitPreferences = {
  distance: 'nm',
  speed: 'kt',
  altitude: 'ft',
  weight: 'kg',
  arm: 'm',
  fuel: 'kg',
  temperature: 'c',
  pressure: 'hpa',
  coordinates: 'degreesMinutes',
};
