import {
  HPA_PER_INCH_OF_MERCURY,
  KG_PER_POUND,
  LITRES_PER_US_GALLON,
  METRES_PER_FOOT,
  METRES_PER_INCH,
  METRES_PER_KM,
  METRES_PER_NM,
  METRES_PER_STATUTE_MILE,
} from './conversionFactors';
import type { UnitPreferences } from './unitPreferences';

type ConfigurableKind = Exclude<keyof UnitPreferences, 'coordinates'>;
type FixedKind = 'verticalSpeed' | 'duration' | 'trueBearing' | 'percent' | 'density' | 'count';

/**
 * Stored units: distance NM, speed kt, altitude ft, weight and fuel kg, arm m, temperature °C, pressure hPa,
 * fuelFlow kg/h, verticalSpeed ft/min, duration min, trueBearing degrees, density kg/L.
 */
export type QuantityKind = ConfigurableKind | FixedKind | 'fuelFlow';

type UnitId = UnitPreferences[ConfigurableKind] | `${UnitPreferences['fuel']}PerH` | FixedKind;

/** displayed = stored × scale + offset */
export interface DisplayUnit {
  readonly id: UnitId;
  readonly scale: number;
  readonly offset: number;
  readonly decimals: number;
}

function defineUnit(id: UnitId, scale = 1, decimals = 0, offset = 0): DisplayUnit {
  return { id, scale, decimals, offset };
}

const CONFIGURABLE_UNITS: { [Kind in Exclude<ConfigurableKind, 'fuel'>]: Record<UnitPreferences[Kind], DisplayUnit> } =
  {
    distance: {
      nm: defineUnit('nm', 1, 1),
      km: defineUnit('km', METRES_PER_NM / METRES_PER_KM, 1),
      sm: defineUnit('sm', METRES_PER_NM / METRES_PER_STATUTE_MILE, 1),
    },
    speed: {
      kt: defineUnit('kt'),
      kmh: defineUnit('kmh', METRES_PER_NM / METRES_PER_KM),
      mph: defineUnit('mph', METRES_PER_NM / METRES_PER_STATUTE_MILE),
    },
    altitude: { ft: defineUnit('ft'), m: defineUnit('m', METRES_PER_FOOT) },
    weight: { kg: defineUnit('kg'), lb: defineUnit('lb', 1 / KG_PER_POUND) },
    arm: { m: defineUnit('m', 1, 3), mm: defineUnit('mm', 1000), in: defineUnit('in', 1 / METRES_PER_INCH, 1) },
    temperature: { c: defineUnit('c'), f: defineUnit('f', 1.8, 0, 32) },
    pressure: { hpa: defineUnit('hpa'), inHg: defineUnit('inHg', 1 / HPA_PER_INCH_OF_MERCURY, 2) },
  };

function getConfigurableUnit<Kind extends keyof typeof CONFIGURABLE_UNITS>(
  kind: Kind,
  units: UnitPreferences,
): DisplayUnit {
  const unitsById: Record<UnitPreferences[Kind], DisplayUnit> = CONFIGURABLE_UNITS[kind];
  return unitsById[units[kind]];
}

/** A volume needs a density; without one, fuel is shown in the weight unit. */
function getFuelScale(
  units: UnitPreferences,
  densityKgPerL: number | null,
): { id: UnitPreferences['fuel']; scale: number } {
  if (units.fuel === 'kg' || units.fuel === 'lb')
    return { id: units.fuel, scale: CONFIGURABLE_UNITS.weight[units.fuel].scale };
  if (densityKgPerL === null) return getFuelScale({ ...units, fuel: units.weight }, null);
  const litresPerUnit = units.fuel === 'l' ? 1 : LITRES_PER_US_GALLON;
  return { id: units.fuel, scale: 1 / (densityKgPerL * litresPerUnit) };
}

export function getDisplayUnit(
  kind: QuantityKind,
  units: UnitPreferences,
  fuelDensityKgPerL: number | null,
): DisplayUnit {
  switch (kind) {
    case 'fuel':
    case 'fuelFlow': {
      const { id, scale } = getFuelScale(units, fuelDensityKgPerL);
      return defineUnit(kind === 'fuel' ? id : `${id}PerH`, scale);
    }
    case 'density':
      return defineUnit(kind, 1, 3);
    case 'verticalSpeed':
    case 'duration':
    case 'trueBearing':
    case 'percent':
    case 'count':
      return defineUnit(kind);
    default:
      return getConfigurableUnit(kind, units);
  }
}

export function convertToDisplay(storedValue: number, unit: DisplayUnit): number {
  return storedValue * unit.scale + unit.offset;
}

export function convertFromDisplay(displayValue: number, unit: DisplayUnit): number {
  return (displayValue - unit.offset) / unit.scale;
}
