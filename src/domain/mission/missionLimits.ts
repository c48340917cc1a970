/** Inclusive ranges of a mission's inputs, shared by the forms and the record schema. */
export const MISSION_RANGES = {
  speedKt: { min: 0, max: 200 },
  altitudeFt: { min: -1500, max: 30_000 },
  hoverHeightFt: { min: 0, max: 10_000 },
  durationMin: { min: 0, max: 1440 },
  courseDeg: { min: 0, max: 360 },
  trackSpacingNm: { min: 0.01, max: 20 },
  searchRadiusNm: { min: 0.1, max: 50 },
  searchLegLengthNm: { min: 0.1, max: 200 },
  searchLegCount: { min: 1, max: 100 },
  tempC: { min: -60, max: 60 },
  qnhHpa: { min: 870, max: 1090 },
  windKt: { min: 0, max: 200 },
  weightKg: { min: 0, max: 20_000 },
  weightChangeKg: { min: -5000, max: 5000 },
  fuelBurnKgPerH: { min: 1, max: 3000 },
  armM: { min: -20, max: 20 },
  lateralArmM: { min: -5, max: 5 },
  reserveMin: { min: 0, max: 240 },
  contingencyPct: { min: 0, max: 100 },
  taxiFuelKg: { min: 0, max: 1000 },
  corridorHalfWidthNm: { min: 0.1, max: 5 },
  clearanceFt: { min: 0, max: 5000 },
} as const;

export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 1000;
