import { sumBy } from '../../domain/collections/sumBy';
import type { FiledRoute, FlightRules } from '../../domain/ifr/filedRoute';
import type { ItemFault } from '../../domain/ifr/validation/flightPlanFault';
import type { FlightPlanMessage, Indicator } from './flightPlanMessage';
import { NO_CODE, parseElapsedTimeMin } from './icaoFields';

/** The PBN codes that rely on a sensor, and the letters of item 10a of which one must then be present. */
const PBN_SENSORS = [
  { codePattern: /[BCDO][12]/, letters: ['G'] },
  { codePattern: /[BCDO][134]/, letters: ['D'] },
  { codePattern: /B[14]/, letters: ['O', 'S'] },
  { codePattern: /B[15]|[CDO][14]/, letters: ['I'] },
];

interface Entry {
  readonly item: number;
  readonly text: string;
  readonly isPresent: boolean;
}

export function getInitialRules({ flightRules }: FlightPlanMessage): FlightRules {
  return flightRules === 'I' || flightRules === 'Y' ? 'ifr' : 'vfr';
}

function checkDependency(entry: Entry, requiredEntry: Entry): ItemFault[] {
  if (!entry.isPresent || requiredEntry.isPresent) return [];
  const { item: otherItem, text: otherEntry } = requiredEntry;
  return [{ kind: 'missingEntry', item: entry.item, entry: entry.text, otherItem, otherEntry }];
}

function findMissingEntries(message: FlightPlanMessage): ItemFault[] {
  const { equipment, otherInformation } = message;
  const getNoCodeEntry = (item: number, codes: readonly string[]): Entry => ({
    item,
    text: NO_CODE,
    isPresent: codes.includes(NO_CODE),
  });
  const getEquipmentEntry = (...letters: string[]): Entry => ({
    item: 10,
    text: letters.join(', '),
    isPresent: letters.some((letter) => equipment.includes(letter)),
  });
  const getIndicatorEntry = (...indicators: Indicator[]): Entry => ({
    item: 18,
    text: indicators.map((indicator) => `${indicator}/`).join(', '),
    isPresent: indicators.some((indicator) => otherInformation[indicator]),
  });

  const mutualDependencies: [Entry, Entry][] = [
    [getNoCodeEntry(9, [message.aircraftType]), getIndicatorEntry('TYP')],
    // A plan filed in the air names its ATS unit in DEP/.
    [getNoCodeEntry(13, [message.departure.replace('AFIL', NO_CODE)]), getIndicatorEntry('DEP')],
    [getNoCodeEntry(16, [message.destination]), getIndicatorEntry('DEST')],
    [getNoCodeEntry(16, message.alternates), getIndicatorEntry('ALTN')],
    [getEquipmentEntry('R'), getIndicatorEntry('PBN')],
    [getEquipmentEntry('Z'), getIndicatorEntry('COM', 'NAV', 'DAT')],
  ];
  return [
    ...mutualDependencies.flatMap(([first, second]) => [
      ...checkDependency(first, second),
      ...checkDependency(second, first),
    ]),
    ...PBN_SENSORS.flatMap(({ codePattern, letters }) => {
      const [code] = codePattern.exec(otherInformation.PBN ?? '') ?? [];
      const pbnEntry = { item: 18, text: `PBN/${code}`, isPresent: code !== undefined };
      return checkDependency(pbnEntry, getEquipmentEntry(...letters));
    }),
  ];
}

function findRvsmConflict({ equipment, otherInformation }: FlightPlanMessage): ItemFault[] {
  if (!equipment.includes('W') || !otherInformation.STS?.includes('NONRVSM')) return [];
  return [{ kind: 'conflictingEntry', item: 10, entry: 'W', otherItem: 18, otherEntry: 'STS/NONRVSM' }];
}

function findRulesMismatch(message: FlightPlanMessage, route: FiledRoute): ItemFault[] {
  const initialRules = getInitialRules(message);
  const rulesInOrder = [initialRules, ...route.steps.flatMap(({ flightRules }) => flightRules ?? [])];
  const isMixed = message.flightRules === 'Y' || message.flightRules === 'Z';
  const hasChange = rulesInOrder.length > 1;
  const isAlternating = rulesInOrder.every((rules, index) => rules !== rulesInOrder[index - 1]);
  const isLevelAllowed = initialRules === 'vfr' || route.speedAndLevel?.levelFt !== null;
  return isMixed === hasChange && isAlternating && isLevelAllowed ? [] : [{ kind: 'flightRulesMismatch' }];
}

function findTimeFaults({ otherInformation, totalTime }: FlightPlanMessage, { steps }: FiledRoute): ItemFault[] {
  const estimates = otherInformation.EET?.split(' ') ?? [];
  const delays = otherInformation.DLE?.split(' ') ?? [];
  if (![...estimates, ...delays].every((entry) => /^.{2,11}\d\d[0-5]\d$/.test(entry))) {
    return [{ kind: 'malformedItem', item: 18 }];
  }

  const parseEntryMin = (entry: string): number => parseElapsedTimeMin(entry.slice(-4));
  const totalMin = parseElapsedTimeMin(totalTime);
  const estimatesMin = estimates.map(parseEntryMin);
  const faults = delays
    .map((delay) => delay.slice(0, -4))
    .filter((point) => !steps.some((step) => step.point === point))
    .map((point): ItemFault => ({ kind: 'delayPointNotInRoute', point }));
  if (estimatesMin.some((timeMin, index) => timeMin >= totalMin || timeMin < (estimatesMin[index - 1] ?? 0))) {
    faults.push({ kind: 'elapsedTimesOutOfOrder' });
  }
  if (delays.length > 0 && sumBy(delays, parseEntryMin) >= totalMin) {
    faults.push({ kind: 'delaysTooLong' });
  }
  return faults;
}

/** Checks the rules of Doc 4444 between the items of a message. `route` is its parsed item 15. */
export function findItemFaults(message: FlightPlanMessage, route: FiledRoute): ItemFault[] {
  return [
    ...findMissingEntries(message),
    ...findRvsmConflict(message),
    ...findRulesMismatch(message, route),
    ...findTimeFaults(message, route),
  ];
}
