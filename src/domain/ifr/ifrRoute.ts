import type { LatLon } from '../geodesy/latLon';
import type { AirwayFix } from '../navdb/airway';
import type { AirwayEdition } from './airwayNetwork';

export interface IfrRouteQuery {
  readonly departure: LatLon;
  readonly destination: LatLon;
  readonly ceilingFt: number;
  /** True airspeed. */
  readonly cruiseSpeedKt: number;
  readonly hasGnss: boolean;
  /** Fixes at which the route must not join or leave the airways, because terrain obstructs the direct leg. */
  readonly excludedEntryIdents: readonly string[];
  readonly excludedExitIdents: readonly string[];
}

export const ROUTE_MERITS = ['shortest', 'lowest', 'fewestChanges'] as const;
export type RouteMerit = (typeof ROUTE_MERITS)[number];

/** A fix and the leg into it. The leg into the first fix is direct, so its `airway` and `meaFt` are null. */
export interface IfrWaypoint extends AirwayFix {
  readonly airway: string | null;
  readonly meaFt: number | null;
  readonly altFt: number;
}

export interface IfrRoute {
  /** Empty for an alternative that only follows a different track. */
  readonly merits: readonly RouteMerit[];
  /** From site to site, with both direct legs. */
  readonly distanceNm: number;
  /** In still air. */
  readonly durationMin: number;
  readonly highestMeaFt: number;
  /** In the order flown. */
  readonly airways: readonly string[];
  /** Every fix between the two sites. */
  readonly waypoints: readonly IfrWaypoint[];
  /** Of the direct leg from the last fix to the destination. */
  readonly arrivalAltFt: number;
}

export type NoRouteReason =
  | {
      readonly kind: 'aboveCeiling';
      /** The highest MEA of the lowest route. */
      readonly meaFt: number;
      /** The lowest ceiling that gives a route. Null when no cruising level fits the airway's altitudes. */
      readonly requiredCeilingFt: number | null;
    }
  | { readonly kind: (typeof PLAIN_NO_ROUTE_KINDS)[number] };

export const PLAIN_NO_ROUTE_KINDS = [
  'noAirwayData',
  'sectorTooShort',
  'sectorTooLong',
  'departureOffNetwork',
  'destinationOffNetwork',
  'gnssRequired',
  'notConnected',
  'failedValidation',
] as const;

export interface IfrRouteResult {
  readonly routes: readonly IfrRoute[];
  /** Null when there is a route. */
  readonly noRouteReason: NoRouteReason | null;
}

export interface IfrRoutesResponse extends IfrRouteResult {
  /** The data that was searched. Null when no network covers the sites. */
  readonly edition: AirwayEdition | null;
}
