import type { FlightRules } from '../../domain/ifr/filedRoute';
import { formatLevel, formatSpeed } from './icaoFields';

/** Doc 4444 files a change of speed from 5% on. */
const MIN_SPEED_CHANGE_FRACTION = 0.05;

export interface FiledLeg {
  /** The end of the leg. That of the last leg is the destination, which item 15 omits. */
  readonly point: string;
  readonly airway: string | null;
  readonly speedKt: number;
  /** Null is written as `VFR`. */
  readonly levelFt: number | null;
  readonly flightRules: FlightRules;
  /** Writes the point even where nothing changes, because item 18 refers to it. */
  readonly isPointRequired?: boolean;
}

/** Writes item 15. Along an airway, a fix appears only where the airway, the speed, the level or the rules change. */
export function serializeRouteText(legs: readonly FiledLeg[]): string {
  const [firstLeg] = legs;
  if (!firstLeg) throw new RangeError('legs must not be empty');
  const elements = [formatSpeed(firstLeg.speedKt) + formatLevel(firstLeg.levelFt)];
  let filedSpeedKt = firstLeg.speedKt;

  legs.forEach((leg, legIndex) => {
    const nextLeg = legs[legIndex + 1];
    if (!nextLeg) return;
    const hasRulesChange = nextLeg.flightRules !== leg.flightRules;
    const hasSpeedChange = Math.abs(nextLeg.speedKt - filedSpeedKt) >= filedSpeedKt * MIN_SPEED_CHANGE_FRACTION;
    const hasChange = hasRulesChange || hasSpeedChange || formatLevel(nextLeg.levelFt) !== formatLevel(leg.levelFt);
    const staysOnAirway = leg.airway !== null && leg.airway === nextLeg.airway;
    if (staysOnAirway && !hasChange && !leg.isPointRequired) return;

    const change = hasChange ? `/${formatSpeed(nextLeg.speedKt)}${formatLevel(nextLeg.levelFt)}` : '';
    elements.push(leg.airway ?? 'DCT', leg.point + change);
    if (hasRulesChange) elements.push(nextLeg.flightRules.toUpperCase());
    if (hasChange) filedSpeedKt = nextLeg.speedKt;
  });
  return [...elements, 'DCT'].join(' ');
}
