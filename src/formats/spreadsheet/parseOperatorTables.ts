import { AIRCRAFT_RANGES, MAX_NAME_LENGTH } from '../../domain/aircraft/aircraftRanges';
import type { StationFigures } from '../../domain/aircraft/identifyStations';
import type { EnvelopeVertex, FuelArm, LateralEnvelope, StationKind } from '../../domain/aircraft/loadingData';
import { parseColumnTable, type TableRecord } from './parseColumnTable';
import type { CellQuantity, PasteUnits } from './parseQuantityCell';
import { PastedTableError } from './PastedTableError';

const ARM: CellQuantity = { kind: 'arm', range: AIRCRAFT_RANGES.armM };
const LATERAL_ARM: CellQuantity = { kind: 'arm', range: AIRCRAFT_RANGES.lateralArmM };
const WEIGHT: CellQuantity = { kind: 'weight', range: AIRCRAFT_RANGES.weightKg };
const ITEM_WEIGHT: CellQuantity = { kind: 'weight', range: AIRCRAFT_RANGES.itemWeightKg };
const FUEL: CellQuantity = { kind: 'fuel', range: AIRCRAFT_RANGES.fuelKg };

const ARM_COLUMN = { key: 'arm', heading: /^(?!.*\blat).*(arm|\bc\.?g|\bsta\b|longitudinal)/i } as const;
const LATERAL_ARM_COLUMN = { key: 'lateralArm', heading: /\blat|\bbl\b/i } as const;
const WEIGHT_COLUMN = { key: 'weight', heading: /weight|mass/i } as const;

/** In order of precedence: "Cargo hook" is a hook, and "Baggage under pilot" is baggage. */
const STATION_KIND_PATTERNS: readonly (readonly [StationKind, RegExp])[] = [
  ['hook', /hook|sling/i],
  ['baggage', /bag|luggage|hold|boot/i],
  ['cargo', /cargo|freight/i],
  ['crew', /crew|pilot|captain/i],
  ['passenger', /passenger|pax|seat|^\d+[a-z]?$/i],
];

export function parseEnvelopeTable(text: string, pasteUnits: PasteUnits): EnvelopeVertex[] {
  return parseColumnTable(text, [ARM_COLUMN, WEIGHT_COLUMN], pasteUnits).map((record) => ({
    armM: record.readQuantity('arm', ARM),
    weightKg: record.readQuantity('weight', WEIGHT),
  }));
}

export function parseLateralEnvelopeTable(
  text: string,
  axis: LateralEnvelope['axis'],
  pasteUnits: PasteUnits,
): LateralEnvelope {
  if (axis === 'arm') {
    const vertices = parseColumnTable(text, [LATERAL_ARM_COLUMN, ARM_COLUMN], pasteUnits).map((record) => ({
      lateralArmM: record.readQuantity('lateralArm', LATERAL_ARM),
      armM: record.readQuantity('arm', ARM),
    }));
    return { axis, vertices };
  }
  const onlyArmColumn = { key: 'lateralArm', heading: /\blat|\bbl\b|arm|\bc\.?g/i } as const;
  const vertices = parseColumnTable(text, [onlyArmColumn, WEIGHT_COLUMN], pasteUnits).map((record) => ({
    lateralArmM: record.readQuantity('lateralArm', LATERAL_ARM),
    weightKg: record.readQuantity('weight', WEIGHT),
  }));
  return { axis, vertices };
}

/** Fuel with no lateral arm is on the centreline. */
export function parseFuelArmTable(text: string, pasteUnits: PasteUnits): FuelArm[] {
  const columns = [
    { key: 'fuel', heading: /fuel|quantity|weight|mass|volume/i },
    ARM_COLUMN,
    { ...LATERAL_ARM_COLUMN, isOptional: true },
  ] as const;
  return parseColumnTable(text, columns, pasteUnits)
    .map((record) => ({
      fuelKg: record.readQuantity('fuel', FUEL),
      armM: record.readQuantity('arm', ARM),
      lateralArmM: record.readOptionalQuantity('lateralArm', LATERAL_ARM) ?? 0,
    }))
    .sort((left, right) => left.fuelKg - right.fuelKg);
}

function readStationKind(record: TableRecord<'kind' | 'name'>): StationKind {
  const text = record.readText('kind') || record.readText('name');
  const match = STATION_KIND_PATTERNS.find(([, pattern]) => pattern.test(text));
  if (!match) throw new PastedTableError('unknownStationKind', { rowNumber: record.rowNumber, text });
  return match[0];
}

/** A station with no kind takes it from its name. */
export function parseStationTable(text: string, pasteUnits: PasteUnits): StationFigures[] {
  const columns = [
    { key: 'name', heading: /name|station|seat|item/i },
    ARM_COLUMN,
    { ...LATERAL_ARM_COLUMN, isOptional: true },
    { key: 'limit', heading: /limit|max/i, isOptional: true },
    { key: 'kind', heading: /kind|type|\buse\b/i, isOptional: true },
  ] as const;
  return parseColumnTable(text, columns, pasteUnits).map((record) => ({
    name: record.readText('name', MAX_NAME_LENGTH),
    armM: record.readQuantity('arm', ARM),
    lateralArmM: record.readOptionalQuantity('lateralArm', LATERAL_ARM),
    maxWeightKg: record.readOptionalQuantity('limit', ITEM_WEIGHT),
    kind: readStationKind(record),
  }));
}
