import type { TypeModel, VneChart } from '../aircraft/typeModel';
import { computeCalibratedAirspeedKt } from '../atmosphere/atmosphere';
import { interpolateTable } from './lookupTable';
import type { CruiseConditions } from './power';

export interface VneAssessment {
  /** Indicated airspeed. */
  readonly vneKt: number;
  /** Compared with `vneKt` in place of indicated airspeed, because no type has a calibration chart. */
  readonly calibratedAirspeedKt: number;
  readonly isExceeded: boolean;
}

function getWeightCorrectionKt({ weightCorrection: correction }: VneChart, weightKg: number): number {
  if (!correction) return 0;
  const isApplicable = correction.applies === 'above' ? weightKg > correction.weightKg : weightKg < correction.weightKg;
  return isApplicable ? correction.correctionKt : 0;
}

/** Returns null without a chart, beyond it, and at or beside a "no flight" cell. Its lowest row holds below it. */
export function assessVne({ vneChart }: TypeModel, conditions: CruiseConditions): VneAssessment | null {
  if (!vneChart) return null;
  const pressureAltFt = Math.max(conditions.pressureAltFt, vneChart.speedsKt.keys[0] ?? -Infinity);
  const chartedKt = interpolateTable(vneChart.speedsKt, [pressureAltFt, conditions.tempC]);
  if (chartedKt === null) return null;

  const vneKt = Math.floor(chartedKt + getWeightCorrectionKt(vneChart, conditions.weightKg));
  const calibratedAirspeedKt = Math.round(computeCalibratedAirspeedKt(conditions.trueAirspeedKt, conditions));
  return { vneKt, calibratedAirspeedKt, isExceeded: calibratedAirspeedKt > vneKt };
}
