import { polygon } from '@turf/helpers';
import { kinks } from '@turf/kinks';
import { z } from 'zod';

import { getEnvelopePolygon, getLateralPolygon, type PolygonPoint } from '../loading/envelopePolygon';
import { computeSignedArea } from '../math/computeSignedArea';
import type { HoverLimitTable } from './aircraft';
import { reportFault } from './aircraftFault';
import {
  AIRCRAFT_RANGES,
  MAX_NAME_LENGTH,
  MAX_TABLE_COLUMN_COUNT,
  MAX_TABLE_ROW_COUNT,
  type ValueRange,
} from './aircraftRanges';
import { STATION_KINDS, type EnvelopeVertex, type FuelArm, type LateralEnvelope, type Station } from './loadingData';

const MIN_VERTEX_COUNT = 3;
const MIN_POLYGON_AREA = 1e-6;

export function createRangeSchema({ min, max }: ValueRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const armSchema = createRangeSchema(AIRCRAFT_RANGES.armM);
export const lateralArmSchema = createRangeSchema(AIRCRAFT_RANGES.lateralArmM);
export const weightSchema = createRangeSchema(AIRCRAFT_RANGES.weightKg);
export const itemWeightSchema = createRangeSchema(AIRCRAFT_RANGES.itemWeightKg);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const stationIdSchema = z.string().min(1).max(64);

function createRowsSchema<Row extends z.ZodType>(rowSchema: Row): z.ZodArray<Row> {
  return z.array(rowSchema).max(MAX_TABLE_ROW_COUNT);
}

function checkPolygon(points: readonly PolygonPoint[], context: z.RefinementCtx): void {
  // Spreadsheets repeat the first vertex to close their chart, and a repeated vertex is not a crossing.
  const ring = points
    .map(({ x, y }) => [x, y])
    .filter((position, index, positions) => String(position) !== String(positions[(index + 1) % positions.length]));
  if (ring.length < MIN_VERTEX_COUNT) reportFault(context, [], 'tooFewVertices');
  else if (kinks(polygon([[...ring, ...ring.slice(0, 1)]])).features.length > 0) {
    reportFault(context, [], 'selfIntersecting');
  } else if (Math.abs(computeSignedArea(points)) < MIN_POLYGON_AREA) reportFault(context, [], 'zeroArea');
}

export function checkAscending(values: readonly number[], context: z.RefinementCtx, key?: string): void {
  const index = values.findIndex((value, valueIndex) => value <= (values[valueIndex - 1] ?? -Infinity));
  if (index >= 0) reportFault(context, key ? [index, key] : [index], 'notAscending');
}

export const envelopeSchema = createRowsSchema(z.object({ armM: armSchema, weightKg: weightSchema })).superRefine(
  (envelope, context) => checkPolygon(getEnvelopePolygon(envelope), context),
) satisfies z.ZodType<readonly EnvelopeVertex[]>;

export const lateralEnvelopeSchema = z
  .discriminatedUnion('axis', [
    z.object({
      axis: z.literal('weight'),
      vertices: createRowsSchema(z.object({ lateralArmM: lateralArmSchema, weightKg: weightSchema })),
    }),
    z.object({
      axis: z.literal('arm'),
      vertices: createRowsSchema(z.object({ lateralArmM: lateralArmSchema, armM: armSchema })),
    }),
  ])
  .superRefine((envelope, context) =>
    checkPolygon(getLateralPolygon(envelope), context),
  ) satisfies z.ZodType<LateralEnvelope>;

export const stationSchema = z.object({
  id: stationIdSchema,
  name: nameSchema,
  kind: z.enum(STATION_KINDS),
  armM: armSchema,
  lateralArmM: lateralArmSchema.nullable(),
  maxWeightKg: itemWeightSchema.nullable(),
  parentStationId: stationIdSchema.nullable(),
});

export const stationsSchema = createRowsSchema(stationSchema).superRefine((stations, context) => {
  stations.forEach((station, index) => {
    const firstIndex = stations.findIndex(
      (other) => other.id === station.id || other.name.toLowerCase() === station.name.toLowerCase(),
    );
    if (firstIndex < index) reportFault(context, [index, 'name'], 'duplicateStation');
  });
}) satisfies z.ZodType<readonly Station[]>;

export const fuelArmsSchema = createRowsSchema(
  z.object({ fuelKg: createRangeSchema(AIRCRAFT_RANGES.fuelKg), armM: armSchema, lateralArmM: lateralArmSchema }),
).superRefine((rows, context) => {
  const quantitiesKg = rows.map((row) => row.fuelKg);
  checkAscending(quantitiesKg, context, 'fuelKg');
}) satisfies z.ZodType<readonly FuelArm[]>;

const hoverLimitTableShape = {
  pressureAltsFt: createRowsSchema(createRangeSchema(AIRCRAFT_RANGES.pressureAltFt)).superRefine(checkAscending),
  tempsC: z.array(createRangeSchema(AIRCRAFT_RANGES.tempC)).max(MAX_TABLE_COLUMN_COUNT).superRefine(checkAscending),
  limitsKg: createRowsSchema(z.array(weightSchema.nullable()).max(MAX_TABLE_COLUMN_COUNT)),
};

function checkHoverLimitTable(table: HoverLimitTable, context: z.RefinementCtx): void {
  const { pressureAltsFt, tempsC, limitsKg } = table;
  const isRectangular =
    limitsKg.length === pressureAltsFt.length && limitsKg.every((row) => row.length === tempsC.length);
  const hasLimit = limitsKg.some((row) => row.some((limitKg) => limitKg !== null));
  if (pressureAltsFt.length < 2 || tempsC.length < 2 || !isRectangular || !hasLimit) {
    reportFault(context, [], 'incompleteTable');
    return;
  }
  limitsKg.forEach((row, rowIndex) =>
    row.forEach((limitKg, columnIndex) => {
      const colderKg = row[columnIndex - 1] ?? Infinity;
      const lowerKg = limitsKg[rowIndex - 1]?.[columnIndex] ?? Infinity;
      if (limitKg !== null && limitKg > Math.min(colderKg, lowerKg)) {
        reportFault(context, ['limitsKg', rowIndex, columnIndex], 'limitRises');
      }
    }),
  );
}

export const hoverLimitTableSchema = z
  .object(hoverLimitTableShape)
  .superRefine(checkHoverLimitTable) satisfies z.ZodType<HoverLimitTable>;
