import type { ItemFault } from '../../domain/ifr/validation/flightPlanFault';
import { type FlightPlanMessage, INDICATORS } from './flightPlanMessage';

const INDICATOR = `(?:${INDICATORS.join('|')})/`;
const ENTRY_BOUNDARY = new RegExp(` (?=${INDICATOR})`);

/** In the order of the message. */
const ITEM_PATTERNS = [
  { item: 7, pattern: /^([A-Z\d]{2,7})$/ },
  { item: 8, pattern: /^([IVYZ])([SNGMX])$/ },
  { item: 9, pattern: /^\d{0,2}([A-Z][A-Z\d]{1,3})\/([LMHJ])$/ },
  { item: 10, pattern: /^((?:[A-Z]\d?)+)\/((?:[A-Z]\d?)+)$/ },
  { item: 13, pattern: /^([A-Z]{4})((?:[01]\d|2[0-3])[0-5]\d)$/ },
  { item: 15, pattern: /^([A-Z\d]+ [A-Z\d/ ]+)$/ },
  { item: 16, pattern: /^([A-Z]{4})(\d\d[0-5]\d)((?: [A-Z]{4}){0,2})$/ },
  { item: 18, pattern: new RegExp(`^(0|${INDICATOR}[^/()]+(?: ${INDICATOR}[^/()]+)*)$`) },
] as const;

function parseOtherInformation(text: string): FlightPlanMessage['otherInformation'] {
  return text === '0' ? {} : Object.fromEntries(text.split(ENTRY_BOUNDARY).map((entry) => entry.split('/')));
}

/** Splits an FPL message into its fields, or returns the items whose syntax is wrong. `parseRouteText` reads item 15. */
export function parseFlightPlan(text: string): FlightPlanMessage | ItemFault[] {
  const [, body] = /^\(FPL-(.*)\)$/.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
  const itemTexts = body?.split('-') ?? [];
  if (itemTexts.length !== ITEM_PATTERNS.length) return [{ kind: 'malformedMessage' }];

  const matchesByItem = new Map<number, RegExpExecArray | null>(
    ITEM_PATTERNS.map(({ item, pattern }, index) => [item, pattern.exec(itemTexts[index]?.trim() ?? '')]),
  );
  const malformedItems = ITEM_PATTERNS.filter(({ item }) => !matchesByItem.get(item));
  if (malformedItems.length > 0) return malformedItems.map(({ item }) => ({ kind: 'malformedItem', item }));

  const getField = (item: number, groupIndex = 1): string => matchesByItem.get(item)?.[groupIndex] ?? '';
  return {
    identification: getField(7),
    flightRules: getField(8),
    flightType: getField(8, 2),
    aircraftType: getField(9),
    wakeCategory: getField(9, 2),
    equipment: getField(10),
    surveillance: getField(10, 2),
    departure: getField(13),
    departureTime: getField(13, 2),
    route: getField(15),
    destination: getField(16),
    totalTime: getField(16, 2),
    alternates: getField(16, 3).split(' ').slice(1),
    otherInformation: parseOtherInformation(getField(18)),
  };
}
