/** The indicators of item 18, in the order of Doc 4444. `RVR` is European. */
export const INDICATORS = [
  ...['STS', 'PBN', 'NAV', 'COM', 'DAT', 'SUR', 'DEP', 'DEST', 'DOF', 'REG', 'EET', 'SEL'],
  ...['TYP', 'CODE', 'RVR', 'DLE', 'OPR', 'ORGN', 'PER', 'ALTN', 'RALT', 'TALT', 'RIF', 'RMK'],
] as const;

export type Indicator = (typeof INDICATORS)[number];

/** The fields of an FPL message, as written in it. */
export interface FlightPlanMessage {
  /** Item 7. */
  readonly identification: string;
  /** Item 8. */
  readonly flightRules: string;
  readonly flightType: string;
  /** Item 9. */
  readonly aircraftType: string;
  readonly wakeCategory: string;
  /** Item 10. */
  readonly equipment: string;
  readonly surveillance: string;
  /** Item 13. */
  readonly departure: string;
  readonly departureTime: string;
  /** Item 15. */
  readonly route: string;
  /** Item 16. */
  readonly destination: string;
  readonly totalTime: string;
  readonly alternates: readonly string[];
  /** Item 18. An empty value is not written. */
  readonly otherInformation: Readonly<Partial<Record<Indicator, string>>>;
}
