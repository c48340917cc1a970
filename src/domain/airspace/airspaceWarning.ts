import type { Airspace } from '../navdb/airspace';

/** One for each special use airspace that the path enters. */
export interface AirspaceWarning {
  readonly kind: 'restrictedAirspace';
  /** The waypoints whose legs or patterns enter it. */
  readonly waypointIds: readonly string[];
  readonly airspace: Airspace;
}
