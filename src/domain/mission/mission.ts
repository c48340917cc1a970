import type { Aircraft } from '../aircraft/aircraft';
import type { LatLon } from '../geodesy/latLon';
import type { LegAction, MarginBasis } from './legAction';

export type MissionStatus = 'draft' | 'planned' | 'flown' | 'archived';
export type SyncState = 'local' | 'synced' | 'conflict';
export type WaypointKind = 'airport' | 'heliport' | 'userSite' | 'navaid' | 'fix' | 'town' | 'userPoint' | 'position';
export type LoadItemKind = 'crew' | 'passenger' | 'baggage' | 'cargo' | 'fuel';

export interface Constraint {
  readonly waypointId: string;
  /** Required arrival time, ISO 8601. */
  readonly timeAt: string | null;
  /** True airspeed on the leg into the waypoint. */
  readonly speedKt: number | null;
}

/** A named position from the navdb, a user point, a file or the map. */
export interface RoutePoint extends LatLon {
  readonly name: string;
  readonly kind: WaypointKind;
  /** Published identifier, or null for a position that is not in the navdb. */
  readonly navRef: string | null;
  /** Full name when `name` is an identifier: "Centennial Airport" for KAPA. */
  readonly description: string | null;
  /** Published or entered site elevation. When null, the elevation pack supplies the ground elevation. */
  readonly elevationFt: number | null;
}

export interface Waypoint extends RoutePoint {
  readonly id: string;
  readonly missionId: string;
  /** Index in `Mission.waypoints`. */
  readonly seq: number;
  /** Pilot's altitude above sea level for a take-off, hover or landing here. Null follows the ground elevation. */
  readonly altFt: number | null;
  /** Pilot's altitude for the leg into the waypoint, and at a fly-over waypoint. Null follows the safe altitude. */
  readonly cruiseAltFt: number | null;
  /** Airway of the leg into the waypoint; null for a direct leg. */
  readonly airway: string | null;
  /** Flight rules of the leg into the waypoint. */
  readonly flightRules: 'vfr' | 'ifr';
  /** Pilot's entries, which take precedence over the forecast. */
  readonly tempC: number | null;
  readonly qnhHpa: number | null;
  /** Basis of the first take-off or the final landing where no landing action sets one. Null is the default. */
  readonly marginBasis: MarginBasis | null;
  /** Time added to descend overhead before the arrival, and to climb overhead after the last action. */
  readonly overheadDescentMin: number;
  readonly overheadClimbMin: number;
  readonly actions: readonly LegAction[];
  readonly constraint: Constraint;
}

export interface LoadItem {
  readonly id: string;
  readonly missionId: string;
  readonly kind: LoadItemKind;
  readonly name: string;
  readonly weightKg: number;
  /** Id of the aircraft station that supplies the arms; null when the item has arms of its own. */
  readonly seat: string | null;
  /** Used only when `seat` is null. Null is unknown, and fuel takes its arm from the aircraft. */
  readonly armM: number | null;
  readonly lateralArmM: number | null;
  /** Carried on the cargo hook. */
  readonly isExternal: boolean;
  /** Hover or landing action at which the item comes on; null is the departure. */
  readonly onActionId: string | null;
  /** Hover or landing action at which the item goes off; null is the end of the mission. */
  readonly offActionId: string | null;
}

export interface PlanningSettings {
  readonly reserveMin: number;
  readonly contingencyPct: number;
  readonly taxiFuelKg: number;
  readonly corridorHalfWidthNm: number;
  readonly clearanceFt: number;
}

export const DEFAULT_PLANNING_SETTINGS: PlanningSettings = {
  reserveMin: 30,
  contingencyPct: 0,
  taxiFuelKg: 0,
  corridorHalfWidthNm: 0.5,
  clearanceFt: 500,
};

/** Mission-wide entries. Each one that is set takes precedence over the forecast. */
export interface ManualWeather {
  readonly wind: { readonly windDirDeg: number; readonly windKt: number } | null;
  /** Temperature at the departure's elevation; the standard lapse rate gives other altitudes. */
  readonly tempC: number | null;
  readonly qnhHpa: number | null;
}

export const NO_MANUAL_WEATHER: ManualWeather = { wind: null, tempC: null, qnhHpa: null };

export interface Acknowledgement {
  readonly acknowledgedAt: string;
  /** Each warning's stable id, and the text that the pilot accepted. */
  readonly warnings: readonly { readonly id: string; readonly title: string; readonly detail: string }[];
}

export interface Mission {
  readonly id: string;
  readonly userId: string;
  readonly name: string;
  readonly aircraftId: string;
  /** ISO 8601, as are all stored times. */
  readonly departureAt: string;
  readonly status: MissionStatus;
  readonly updatedAt: string;
  readonly syncState: SyncState;
  readonly waypoints: readonly Waypoint[];
  /** Contains exactly one item of kind `fuel`: the fuel on board at engine start. */
  readonly loadItems: readonly LoadItem[];
  readonly settings: PlanningSettings;
  readonly manualWeather: ManualWeather;
  /** The `WeatherSet` that the plan is computed with. */
  readonly appliedWeatherSetId: string | null;
  /** Recorded when the mission is marked planned, and cleared by an edit. */
  readonly acknowledgement: Acknowledgement | null;
  /** The aircraft profile at the time that the mission became flown or archived. */
  readonly aircraftSnapshot: Aircraft | null;
}
