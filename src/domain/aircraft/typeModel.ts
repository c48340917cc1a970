import type { Aircraft, HoverLimitTable } from './aircraft';
import type { EnvelopeVertex, FuelArm, LateralEnvelope, Station } from './loadingData';

/** `ige` and `oge` are at take-off power. `oei` is out of ground effect at the time-limited one-engine rating. */
export const HOVER_BASES = [
  'ige',
  'oge',
  'igeContinuous',
  'ogeContinuous',
  'oei',
  'oeiContinuous',
  'oeiIge',
  'oeiIgeContinuous',
  'categoryAClearArea',
  'categoryAHelipadTakeoff',
  'categoryAHelipadLanding',
] as const;
export type HoverBasis = (typeof HOVER_BASES)[number];

/** A `manual` source is a transcription, not approved data. */
export type DataSource =
  | {
      readonly origin: 'manual';
      readonly document: string;
      readonly location: string | null;
      /** The public copy that the figures were read from. */
      readonly seenIn: string;
    }
  | { readonly origin: 'operator' };

/** One axis of a table. Keys ascend; each has a value, null for no data, or the table of the next axis. */
export interface LookupTable {
  readonly keys: readonly number[];
  readonly values: readonly (LookupTable | number | null)[];
}

/** Limit weight against pressure altitude at one temperature. A repeated altitude is a discontinuity. */
export interface HoverCurve {
  readonly tempC: number;
  readonly pressureAltsFt: readonly number[];
  readonly limitsKg: readonly number[];
}

export interface CurveChart {
  readonly kind: 'curves';
  readonly source: DataSource;
  /** Density altitude above which only the curves' lower branch is read. */
  readonly discontinuityDensityAltFt: number | null;
  /** In ascending order of temperature. */
  readonly curves: readonly HoverCurve[];
}

export interface GridChart extends HoverLimitTable {
  readonly kind: 'grid';
  readonly source: DataSource;
}

/** The ceiling of one weight, in a column headed by a temperature or by a deviation from ISA. */
export interface CeilingCell {
  readonly reference: 'absolute' | 'isa';
  readonly tempC: number;
  readonly ceilingFt: number | null;
}

export interface CeilingChart {
  readonly kind: 'ceilings';
  readonly source: DataSource;
  /** In ascending order of weight, with cells from cold to hot. */
  readonly rows: readonly { readonly weightKg: number; readonly cells: readonly CeilingCell[] }[];
}

export type HoverChart = CurveChart | GridChart | CeilingChart;

/** Power for a hover out of ground effect, as torque. */
export interface PerfTableRow {
  readonly altFt: number;
  readonly tempC: number;
  readonly weightKg: number;
  readonly hoverIgeOk: boolean;
  readonly maxPowerPct: number;
  readonly requiredPowerPct: number | null;
}

/** Power is torque in percent. */
export interface PowerCharts {
  /** Also the source of `perfTable`. */
  readonly source: DataSource;
  /** Axes: pressure altitude, temperature. */
  readonly continuousPowerPct: LookupTable;
  /** Axes: weight, pressure altitude, temperature, true airspeed. */
  readonly cruisePowerPct: LookupTable;
  /** Axes: pressure altitude, temperature, power. */
  readonly fuelFlowByPowerKgPerH: LookupTable;
}

export interface CruiseFuelFlowChart {
  readonly source: DataSource;
  readonly airspeed: 'true' | 'indicated';
  /** Axes: weight, pressure altitude, temperature, airspeed. */
  readonly flowsKgPerH: LookupTable;
}

export interface VneChart {
  readonly source: DataSource;
  /** Indicated airspeed. Axes: pressure altitude, temperature. Null is the placard's "no flight". */
  readonly speedsKt: LookupTable;
  readonly weightCorrection: {
    readonly applies: 'above' | 'below';
    readonly weightKg: number;
    readonly correctionKt: number;
  } | null;
}

/** Restrictions that apply while a load is on the hook. */
export interface ExternalLoadLimits {
  readonly maxInternalWeightKg: number;
  readonly envelope: readonly EnvelopeVertex[];
}

export type LoadingDataKey = 'envelope' | 'lateralEnvelope' | 'stations' | 'fuelArms';

/** The content of a type's data file. What the sources lack is null or empty. */
export interface TypeModelData {
  readonly id: string;
  /** Model name without the manufacturer: "H225". */
  readonly name: string;
  readonly manufacturer: string;
  /** ICAO Doc 8643 designator, for item 9 of the flight plan. */
  readonly icaoTypeDesignator: string;
  readonly mtowKg: number;
  /** The highest charted sustainable cruise flow. */
  readonly fuelBurnKgPerH: number | null;
  readonly fuelCapacityKg: number;
  readonly fuelDensityKgPerL: number | null;
  /** Charted true airspeeds that a new profile starts with. */
  readonly planningSpeeds: Pick<Aircraft, 'cruiseSpeedKt' | 'minCruiseSpeedKt' | 'maxCruiseSpeedKt'> | null;
  readonly envelope: readonly EnvelopeVertex[];
  readonly lateralEnvelope: LateralEnvelope | null;
  readonly externalLoadLimits: ExternalLoadLimits | null;
  readonly stations: readonly Station[];
  readonly fuelArms: readonly FuelArm[];
  readonly sources: Readonly<Record<LoadingDataKey, DataSource | null>>;
  /** The manual substantiates hovering up to this density altitude, although its charts go higher. */
  readonly maxSubstantiatedDensityAltFt: number | null;
  readonly hoverCharts: Readonly<Partial<Record<HoverBasis, HoverChart>>>;
  readonly perfTable: readonly Omit<PerfTableRow, 'hoverIgeOk'>[];
  readonly powerCharts: PowerCharts | null;
  readonly cruiseFuelFlowChart: CruiseFuelFlowChart | null;
  readonly vneChart: VneChart | null;
}

export interface TypeModel extends TypeModelData {
  readonly perfTable: readonly PerfTableRow[];
}
