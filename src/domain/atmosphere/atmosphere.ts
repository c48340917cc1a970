// ICAO standard atmosphere below 36,089 ft, as in Ed Williams' Aviation Formulary.
export const STANDARD_QNH_HPA = 1013.25;
export const LAPSE_RATE_C_PER_FT = 0.0019812;

const SEA_LEVEL_TEMP_C = 15;
const ZERO_CELSIUS_K = 273.15;
const SEA_LEVEL_TEMP_K = SEA_LEVEL_TEMP_C + ZERO_CELSIUS_K;
const RELATIVE_LAPSE_PER_FT = 6.8755856e-6;
const PRESSURE_EXPONENT = 5.2558797;
const DENSITY_EXPONENT = PRESSURE_EXPONENT - 1;
const SEA_LEVEL_SPEED_OF_SOUND_KT = 661.4786;

export interface AirConditions {
  readonly pressureAltFt: number;
  readonly tempC: number;
}

function computePressureRatio(pressureAltFt: number): number {
  return (1 - RELATIVE_LAPSE_PER_FT * pressureAltFt) ** PRESSURE_EXPONENT;
}

function computeTempRatio(tempC: number): number {
  return (tempC + ZERO_CELSIUS_K) / SEA_LEVEL_TEMP_K;
}

function convertPressureRatioToAltFt(pressureRatio: number): number {
  return (1 - pressureRatio ** (1 / PRESSURE_EXPONENT)) / RELATIVE_LAPSE_PER_FT;
}

export function computeIsaTempC(pressureAltFt: number): number {
  return SEA_LEVEL_TEMP_C - LAPSE_RATE_C_PER_FT * pressureAltFt;
}

export function computePressureAltFt(altFt: number, qnhHpa: number): number {
  return altFt + convertPressureRatioToAltFt(qnhHpa / STANDARD_QNH_HPA);
}

export function computeDensityAltFt(pressureAltFt: number, tempC: number): number {
  const densityRatio = computePressureRatio(pressureAltFt) / computeTempRatio(tempC);
  return (1 - densityRatio ** (1 / DENSITY_EXPONENT)) / RELATIVE_LAPSE_PER_FT;
}

export function computeCalibratedAirspeedKt(trueAirspeedKt: number, { pressureAltFt, tempC }: AirConditions): number {
  const machNumber = trueAirspeedKt / (SEA_LEVEL_SPEED_OF_SOUND_KT * Math.sqrt(computeTempRatio(tempC)));
  const impactPressureRatio = computePressureRatio(pressureAltFt) * ((1 + 0.2 * machNumber ** 2) ** 3.5 - 1);
  return SEA_LEVEL_SPEED_OF_SOUND_KT * Math.sqrt(5 * ((impactPressureRatio + 1) ** (2 / 7) - 1));
}
