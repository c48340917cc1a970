export interface EnvelopeVertex {
  readonly armM: number;
  readonly weightKg: number;
}

/** A manual draws the lateral limits against either the weight or the longitudinal CG. */
export type LateralEnvelope =
  | {
      readonly axis: 'weight';
      readonly vertices: readonly { readonly lateralArmM: number; readonly weightKg: number }[];
    }
  | { readonly axis: 'arm'; readonly vertices: readonly { readonly lateralArmM: number; readonly armM: number }[] };

export const STATION_KINDS = ['crew', 'passenger', 'baggage', 'cargo', 'hook'] as const;
export type StationKind = (typeof STATION_KINDS)[number];

/** One seat, compartment, floor zone or cargo hook. */
export interface Station {
  readonly id: string;
  readonly name: string;
  readonly kind: StationKind;
  readonly armM: number;
  /** Null is unknown: a load at this station makes the lateral CG unknown. */
  readonly lateralArmM: number | null;
  readonly maxWeightKg: number | null;
  /** The seat whose limit includes this station's load, for a compartment under a seat. */
  readonly parentStationId: string | null;
}

/** Arms of the whole fuel load at one quantity. The first row of a table also holds for smaller quantities. */
export interface FuelArm {
  readonly fuelKg: number;
  readonly armM: number;
  readonly lateralArmM: number;
}
