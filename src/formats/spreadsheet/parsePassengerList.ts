import type { ListedPassenger } from '../../domain/loading/boardPassengers';
import { MAX_ITEM_NAME_LENGTH, PERSON_WEIGHT_RANGE_KG } from '../../domain/loading/standardWeights';
import { parseColumnTable } from './parseColumnTable';
import type { CellQuantity, PasteUnits } from './parseQuantityCell';

const PERSON_WEIGHT: CellQuantity = { kind: 'weight', range: PERSON_WEIGHT_RANGE_KG };
const BAGGAGE_WEIGHT: CellQuantity = { kind: 'weight', range: { min: 0, max: 500 } };

const COLUMNS = [
  {
    key: 'name',
    heading: /^((first|last|given|family|full|sur|passenger|pax)[ _-]?)?names?$|^(passengers?|pax)$/i,
    isJoined: true,
  },
  { key: 'weight', heading: /weight|mass|\b(wt|kgs?|lbs?)\b/i },
  { key: 'seat', heading: /seat/i, isOptional: true },
  { key: 'baggage', heading: /bag|luggage/i, isOptional: true },
  { key: 'from', heading: /^(from|on|origin|boards?( at)?)$/i, isOptional: true },
  { key: 'to', heading: /^(to|off|dest|destination|leaves?( at)?)$/i, isOptional: true },
] as const;

/** Throws `PastedTableError`. */
export function parsePassengerList(text: string, pasteUnits: PasteUnits): ListedPassenger[] {
  return parseColumnTable(text, COLUMNS, pasteUnits).map((record) => ({
    name: record.readText('name', MAX_ITEM_NAME_LENGTH),
    weightKg: record.readQuantity('weight', PERSON_WEIGHT),
    seatName: record.readText('seat') || null,
    baggageKg: record.readOptionalQuantity('baggage', BAGGAGE_WEIGHT),
    fromName: record.readText('from') || null,
    toName: record.readText('to') || null,
  }));
}
