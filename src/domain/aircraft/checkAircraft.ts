import type { z } from 'zod';

import { FUEL_ARM_TOLERANCE_KG } from '../loading/assessBalance';
import { findStation, isSeat } from '../loading/stations';
import type { Aircraft, OperatorData } from './aircraft';
import { reportFault } from './aircraftFault';
import { getTypeRanges, type ValueRange } from './aircraftRanges';
import { createRangeSchema } from './loadingDataSchemas';
import type { TypeModel } from './typeModel';
import { findTypeModel } from './typeModels';

/** An empty helicopter often balances aft of its envelope, but not by this much. */
const MAX_EMPTY_ARM_OFFSET_M = 0.6;

function checkRange(value: number | null, range: ValueRange, path: PropertyKey[], context: z.RefinementCtx): void {
  if (value === null || (value >= range.min && value <= range.max)) return;
  const issues = createRangeSchema(range).safeParse(value).error?.issues ?? [];
  issues.forEach((issue) => context.addIssue({ ...issue, path }));
}

function checkOperatorWeights(operatorData: OperatorData, typeModel: TypeModel, context: z.RefinementCtx): void {
  const range = getTypeRanges(typeModel).grossWeightKg;
  const checkWeight = (weightKg: number | null, ...path: PropertyKey[]): void =>
    checkRange(weightKg, range, ['operatorData', ...path], context);

  operatorData.envelope?.forEach(({ weightKg }, index) => checkWeight(weightKg, 'envelope', index, 'weightKg'));
  if (operatorData.lateralEnvelope?.axis === 'weight') {
    operatorData.lateralEnvelope.vertices.forEach(({ weightKg }, index) =>
      checkWeight(weightKg, 'lateralEnvelope', 'vertices', index, 'weightKg'),
    );
  }
  for (const key of ['hoverIge', 'hoverOge'] as const) {
    operatorData[key]?.limitsKg.forEach((row, rowIndex) =>
      row.forEach((limitKg, columnIndex) => checkWeight(limitKg, key, 'limitsKg', rowIndex, columnIndex)),
    );
  }
}

function checkArms(
  { operatorData, emptyArmM, maxFuelKg }: Aircraft,
  typeModel: TypeModel,
  context: z.RefinementCtx,
): void {
  const envelopeArmsM = (operatorData.envelope ?? typeModel.envelope).map((vertex) => vertex.armM);
  const offsetM = Math.max(Math.min(...envelopeArmsM) - emptyArmM, emptyArmM - Math.max(...envelopeArmsM));
  if (envelopeArmsM.length > 0 && offsetM > MAX_EMPTY_ARM_OFFSET_M)
    reportFault(context, ['emptyArmM'], 'farFromEnvelope');

  const lastFuelArm = (operatorData.fuelArms ?? typeModel.fuelArms).at(-1);
  if (lastFuelArm && maxFuelKg > lastFuelArm.fuelKg + FUEL_ARM_TOLERANCE_KG) {
    reportFault(context, ['maxFuelKg'], 'beyondFuelArms');
  }
}

function checkStandardLoad(
  { standardLoad, operatorData }: Aircraft,
  typeModel: TypeModel,
  context: z.RefinementCtx,
): void {
  const stations = operatorData.stations ?? typeModel.stations;
  standardLoad.forEach((item, index) => {
    if (item.seat === null) return;
    const path = ['standardLoad', index, 'seat'];
    const station = findStation({ stations }, item.seat);
    const firstCrewIndex = standardLoad.findIndex((other) => other.kind === 'crew' && other.seat === item.seat);
    if (!station) reportFault(context, path, 'unknownStation');
    else if (item.kind === 'crew' && isSeat(station) && firstCrewIndex < index)
      reportFault(context, path, 'sharedSeat');
  });
}

/** The rules of an aircraft profile that involve several fields or its type model. */
export function checkAircraft(aircraft: Aircraft, context: z.RefinementCtx): void {
  const typeModel = findTypeModel(aircraft.typeModelId);
  if (!typeModel) {
    reportFault(context, ['typeModelId'], 'unknownTypeModel');
    return;
  }

  const ranges = getTypeRanges(typeModel);
  for (const key of ['emptyWeightKg', 'maxFuelKg', 'fuelBurnKgPerH'] as const) {
    checkRange(aircraft[key], ranges[key], [key], context);
  }
  if (aircraft.fuelBurnKgPerH === null && typeModel.fuelBurnKgPerH === null) {
    reportFault(context, ['fuelBurnKgPerH'], 'burnRequired');
  }
  if (aircraft.minCruiseSpeedKt > aircraft.cruiseSpeedKt)
    reportFault(context, ['minCruiseSpeedKt'], 'aboveCruiseSpeed');
  if (aircraft.maxCruiseSpeedKt < aircraft.cruiseSpeedKt)
    reportFault(context, ['maxCruiseSpeedKt'], 'belowCruiseSpeed');
  checkArms(aircraft, typeModel, context);
  checkOperatorWeights(aircraft.operatorData, typeModel, context);
  checkStandardLoad(aircraft, typeModel, context);
}
