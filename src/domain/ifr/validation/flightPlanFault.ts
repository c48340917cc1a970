/** A route that cannot be read, or cannot be followed on the navigation data. */
export type RouteFault =
  | { readonly kind: 'unexpectedElement' | 'outOfRange'; readonly element: string }
  | { readonly kind: 'unknownPoint'; readonly point: string }
  | { readonly kind: 'missingExitFix'; readonly airway: string }
  | { readonly kind: 'notOnAirway' | 'unknownAirway'; readonly point: string; readonly airway: string }
  | { readonly kind: 'airwayGap'; readonly airway: string; readonly from: string; readonly to: string }
  | { readonly kind: 'tooManyWaypoints' };

interface LegLocation {
  readonly airway: string;
  readonly from: string;
  readonly to: string;
}

export type LegFault =
  | (LegLocation & { readonly kind: 'belowMea' | 'aboveMaxAltitude' | 'wrongCruisingLevel'; readonly altFt: number })
  | (LegLocation & { readonly kind: 'unknownMea' })
  | { readonly kind: 'gnssRequired'; readonly airway: string }
  | { readonly kind: 'missingLevel'; readonly from: string; readonly to: string }
  | { readonly kind: 'directLegTooLong'; readonly from: string; readonly to: string; readonly distanceNm: number };

/** `entry` and `otherEntry` are written as in the message: `ZZZZ`, `DEP/`. */
export type ItemFault =
  | { readonly kind: 'malformedMessage' }
  | { readonly kind: 'malformedItem'; readonly item: 7 | 8 | 9 | 10 | 13 | 15 | 16 | 18 }
  | {
      readonly kind: 'missingEntry' | 'conflictingEntry';
      readonly item: number;
      readonly entry: string;
      readonly otherItem: number;
      readonly otherEntry: string;
    }
  | { readonly kind: 'flightRulesMismatch' | 'elapsedTimesOutOfOrder' | 'delaysTooLong' | 'enduranceTooShort' }
  | { readonly kind: 'delayPointNotInRoute'; readonly point: string };

export type FlightPlanFault = RouteFault | LegFault | ItemFault;
