import { normalizeBearingDeg } from '../domain/geodesy/angles';
import type { LatLon } from '../domain/geodesy/latLon';
import { padDigits } from '../domain/text/padDigits';
import { convertToDisplay, type DisplayUnit, getDisplayUnit, type QuantityKind } from '../domain/units/displayUnit';
import { formatCoordinates } from '../domain/units/formatCoordinates';
import { formatNumber, type NumberFormat } from '../domain/units/formatNumber';
import type { UnitPreferences } from '../domain/units/unitPreferences';
import { i18n } from './i18n/i18n';
import { NO_VALUE, timeFormatters } from './timeFormatters';

export interface ValueParts {
  readonly value: string;
  readonly unit: string;
}

/** Quantities are passed in their stored unit (see `QuantityKind`). A null value is formatted as a dash. */
export type Formatters = typeof timeFormatters & {
  readonly units: UnitPreferences;
  readonly fuelDensityKgPerL: number | null;
  getUnit(kind: QuantityKind): DisplayUnit;
  getUnitLabel(kind: QuantityKind): string;
  /** `1,140 kg` */
  formatQuantity(kind: QuantityKind, value: number | null, numberFormat?: NumberFormat): string;
  formatQuantityParts(kind: QuantityKind, value: number | null, numberFormat?: NumberFormat): ValueParts;
  /** `024°T`. North is 360. */
  formatBearing(bearingDeg: number | null, reference: 'T' | 'M'): string;
  formatBearingParts(bearingDeg: number | null, reference: 'T' | 'M'): ValueParts;
  /** `270/08`: degrees true, and the speed in the user's unit. */
  formatWind(windDirDeg: number, windKt: number): string;
  formatPosition(position: LatLon): string;
};

export const UNKNOWN_PARTS: ValueParts = { value: NO_VALUE, unit: '' };

function formatBearingParts(bearingDeg: number | null, reference: 'T' | 'M'): ValueParts {
  if (bearingDeg === null || !Number.isFinite(bearingDeg)) return UNKNOWN_PARTS;
  const wholeDegrees = normalizeBearingDeg(Math.round(bearingDeg)) || 360;
  return { value: padDigits(wholeDegrees, 3), unit: `°${reference}` };
}

export function createFormatters(units: UnitPreferences, fuelDensityKgPerL: number | null): Formatters {
  const getUnit = (kind: QuantityKind): DisplayUnit => getDisplayUnit(kind, units, fuelDensityKgPerL);
  const unitLabels = i18n.t('units', { returnObjects: true });

  function formatQuantityParts(kind: QuantityKind, value: number | null, numberFormat?: NumberFormat): ValueParts {
    if (value === null || !Number.isFinite(value)) return UNKNOWN_PARTS;
    const unit = getUnit(kind);
    const decimals = numberFormat?.decimals ?? unit.decimals;
    return {
      value: formatNumber(convertToDisplay(value, unit), { isGrouped: kind !== 'pressure', ...numberFormat, decimals }),
      unit: unitLabels[unit.id],
    };
  }

  return {
    ...timeFormatters,
    units,
    fuelDensityKgPerL,
    getUnit,
    getUnitLabel: (kind) => unitLabels[getUnit(kind).id],
    formatQuantityParts,
    formatQuantity(kind, quantity, numberFormat) {
      const { value, unit } = formatQuantityParts(kind, quantity, numberFormat);
      return unit ? `${value} ${unit}` : value;
    },
    formatBearingParts,
    formatBearing(bearingDeg, reference) {
      const { value, unit } = formatBearingParts(bearingDeg, reference);
      return value + unit;
    },
    formatWind: (windDirDeg, windKt) =>
      `${formatBearingParts(windDirDeg, 'T').value}/${formatQuantityParts('speed', windKt).value.padStart(2, '0')}`,
    formatPosition: (position) => formatCoordinates(position, units.coordinates),
  };
}
