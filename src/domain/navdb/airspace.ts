import type { LatLon } from '../geodesy/latLon';

export type AirspaceType =
  | 'classB'
  | 'classC'
  | 'classD'
  | 'prohibited'
  | 'restricted'
  | 'warning'
  | 'alert'
  | 'militaryOperations'
  | 'specialRules';

/** The ground is 0 ft `agl`. For `flightLevel`, `altitudeFt` is a pressure altitude: 18000 for FL180. */
export interface AirspaceLimit {
  readonly altitudeFt: number;
  readonly reference: 'msl' | 'agl' | 'flightLevel';
}

/** One volume. An airspace with several shelves is several records of the same name. */
export interface Airspace {
  readonly id: string;
  readonly name: string;
  readonly type: AirspaceType;
  readonly lowerLimit: AirspaceLimit;
  /** Null is unlimited. */
  readonly upperLimit: AirspaceLimit | null;
  /** Closed ring (the last position equals the first) of either winding, with arcs expanded to short chords. */
  readonly boundary: readonly LatLon[];
}

export function isControlledAirspace({ type }: Pick<Airspace, 'type'>): boolean {
  return type === 'classB' || type === 'classC' || type === 'classD';
}
