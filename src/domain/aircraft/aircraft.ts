import type { EnvelopeVertex, FuelArm, LateralEnvelope, Station } from './loadingData';

/** Limit weights by pressure altitude (rows) and temperature (columns). Both axes ascend. */
export interface HoverLimitTable {
  readonly pressureAltsFt: readonly number[];
  readonly tempsC: readonly number[];
  readonly limitsKg: readonly (readonly (number | null)[])[];
}

/** Figures from the aircraft's own manual. A null field leaves the type model's figures in effect. */
export interface OperatorData {
  readonly stations: readonly Station[] | null;
  readonly envelope: readonly EnvelopeVertex[] | null;
  readonly lateralEnvelope: LateralEnvelope | null;
  readonly fuelArms: readonly FuelArm[] | null;
  readonly hoverIge: HoverLimitTable | null;
  readonly hoverOge: HoverLimitTable | null;
}

export const NO_OPERATOR_DATA: OperatorData = {
  stations: null,
  envelope: null,
  lateralEnvelope: null,
  fuelArms: null,
  hoverIge: null,
  hoverOge: null,
};

/** A crew member or an item of role equipment (`cargo`) that new missions start with. */
export interface StandardLoadItem {
  readonly kind: 'crew' | 'cargo';
  readonly name: string;
  readonly weightKg: number;
  /** Station id; null when the item has arms of its own. */
  readonly seat: string | null;
  readonly armM: number | null;
  readonly lateralArmM: number | null;
}

/** Codes for the ICAO flight plan, without separators. An empty string is not entered. */
export interface IcaoEquipment {
  /** Item 10a, such as `SDGR`. */
  readonly equipment: string;
  /** Item 10b, such as `EB1`. */
  readonly surveillance: string;
  /** Item 18 `PBN/`, such as `B2D2`. */
  readonly pbn: string;
}

export interface Aircraft {
  readonly id: string;
  readonly userId: string;
  readonly registration: string;
  readonly typeModelId: string;
  readonly emptyWeightKg: number;
  readonly emptyArmM: number;
  /** Lateral arms are positive to the right. */
  readonly emptyLateralArmM: number;
  readonly maxFuelKg: number;
  readonly fuelDensityKgPerL: number;
  /** Null uses the type model's rate. */
  readonly fuelBurnKgPerH: number | null;
  /** The three speeds are true airspeeds. */
  readonly cruiseSpeedKt: number;
  readonly minCruiseSpeedKt: number;
  readonly maxCruiseSpeedKt: number;
  readonly climbRateFtPerMin: number;
  readonly descentRateFtPerMin: number;
  readonly icao: IcaoEquipment;
  readonly standardLoad: readonly StandardLoadItem[];
  readonly operatorData: OperatorData;
}
