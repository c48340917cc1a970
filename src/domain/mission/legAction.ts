import type { LatLon } from '../geodesy/latLon';

export type MarginBasis = 'ige' | 'oge' | 'categoryA';
export type TurnDirection = 'left' | 'right';

interface ActionBase<Kind extends string, Params> {
  readonly id: string;
  readonly waypointId: string;
  readonly kind: Kind;
  /** Hover time or ground time. For a SAR pattern it is the still-air time; the plan computes the time with wind. */
  readonly durationMin: number;
  readonly params: Params;
}

interface BurnOverride {
  /** Null uses the planning rate in effect. */
  readonly fuelBurnKgPerH: number | null;
}

export interface HoverParams extends BurnOverride {
  readonly heightFt: number;
  readonly basis: 'ige' | 'oge';
}

export interface Alternate extends LatLon {
  readonly name: string;
  readonly navRef: string | null;
}

export interface LandingParams extends BurnOverride {
  readonly isRotorsRunning: boolean;
  readonly fillToFuelKg: number | null;
  /** Null is the waypoint's basis, or else IGE at an airport and OGE elsewhere. */
  readonly basis: MarginBasis | null;
  readonly alternate: Alternate | null;
}

export type SarPattern = { readonly courseTrueDeg: number; readonly turnDirection: TurnDirection } & (
  | { readonly type: 'expandingSquare'; readonly trackSpacingNm: number; readonly legCount: number }
  | { readonly type: 'sectorSearch'; readonly radiusNm: number }
  | {
      readonly type: 'parallelTrack' | 'creepingLine';
      readonly trackSpacingNm: number;
      readonly legLengthNm: number;
      readonly legCount: number;
    }
  | {
      readonly type: 'trackLine';
      readonly trackSpacingNm: number;
      readonly legLengthNm: number;
      readonly isReturn: boolean;
    }
);

export interface SarPatternParams extends BurnOverride {
  readonly pattern: SarPattern;
  readonly speedKt: number;
  readonly altitudeFt: number;
  readonly altitudeReference: 'msl' | 'agl';
}

/** A null field leaves the aircraft's own value in effect. The configuration holds until the next change. */
export interface ConfigChangeParams extends BurnOverride {
  readonly name: string;
  readonly cruiseSpeedKt: number | null;
  readonly hoverWeightPenaltyKg: number | null;
  readonly weightChange: { readonly weightKg: number; readonly armM: number } | null;
}

export type HoverAction = ActionBase<'hover', HoverParams>;
export type LandingAction = ActionBase<'landing', LandingParams>;
export type SarPatternAction = ActionBase<'sarPattern', SarPatternParams>;
export type ConfigChangeAction = ActionBase<'configChange', ConfigChangeParams>;
export type LegAction = HoverAction | LandingAction | SarPatternAction | ConfigChangeAction;
