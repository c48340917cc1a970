import type { NavPoint } from './navPoint';

export const MAX_DISPLAY_PRIORITY = 100;

const AIRPORT_PRIORITIES = { large: 90, medium: 70, small: 40 } as const;
const VOR_PRIORITY = 60;
const HELIPORT_PRIORITY = 50;
const OTHER_NAVAID_PRIORITY = 35;
const FIX_PRIORITY = 20;
const MIN_TOWN_PRIORITY = 10;

/** 1,000 people give 25, and each factor of ten adds 20. */
function computeTownPriority(population: number | null): number {
  if (!population) return MIN_TOWN_PRIORITY;
  const priority = Math.round(25 + 20 * Math.log10(population / 1000));
  return Math.min(MAX_DISPLAY_PRIORITY, Math.max(MIN_TOWN_PRIORITY, priority));
}

/** Returns an integer from 0 to 100. The chart shows a higher priority at a lower zoom. */
export function computeDisplayPriority(point: NavPoint): number {
  switch (point.kind) {
    case 'airport':
      return AIRPORT_PRIORITIES[point.size];
    case 'heliport':
      return HELIPORT_PRIORITY;
    case 'navaid':
      return point.type.startsWith('VOR') ? VOR_PRIORITY : OTHER_NAVAID_PRIORITY;
    case 'fix':
      return FIX_PRIORITY;
    case 'town':
      return computeTownPriority(point.population);
  }
}

/** Sort comparator: higher priority first, then by id, so that the order is the same on every device. */
export function compareDisplayOrder(first: NavPoint, second: NavPoint): number {
  return computeDisplayPriority(second) - computeDisplayPriority(first) || (first.id < second.id ? -1 : 1);
}
