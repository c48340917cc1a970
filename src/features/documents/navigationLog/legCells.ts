import { NO_VALUE } from '../../../config/timeFormatters';
import { convertTrueToMagneticDeg } from '../../../domain/geodesy/magneticVariation';
import type { LegFlight, PlanLeg } from '../../../domain/plan/planStep';
import { isBelowSafeAltitude } from '../../../domain/terrain/profileColumns';
import type { ProfileLeg } from '../../../domain/terrain/routeProfile';
import type { CorridorPoint } from '../../../domain/terrain/routeTerrain';
import { type DocumentContext, t } from '../documentContext';
import type { Cell } from '../layout/documentContent';
import { selectEmphasis } from '../sections/columns';

function describeHighestPoint({ obstacle, elevationFt }: CorridorPoint, { formatFigure }: DocumentContext): string {
  const name = obstacle ? t(`terrain:obstacleTypes.${obstacle.type}`) : t('terrain:terrain');
  return `${name} ${formatFigure('altitude', elevationFt, 'up')}`;
}

export function lacksObstacleData({ clearance }: ProfileLeg): boolean {
  return clearance !== null && clearance.safeAltFt !== null && !clearance.hasObstacleData;
}

/** The planned altitude, and the safe altitude with the highest point. */
export function createAltitudeCells(profileLeg: ProfileLeg, airway: string | null, context: DocumentContext): Cell[] {
  const { leg, clearance, heightAboveGroundFt } = profileLeg;
  const { safeAltFt = null, knownSafeAltFt = null, highestPoint = null } = clearance ?? {};
  const safeAltitude = safeAltFt === null ? t('common:noData') : context.formatFigure('altitude', safeAltFt);
  return [
    {
      text: context.formatFigure('altitude', heightAboveGroundFt ?? leg.altFt),
      note: heightAboveGroundFt === null ? airway : t('legs.aboveGround'),
      emphasis: selectEmphasis(isBelowSafeAltitude(profileLeg, knownSafeAltFt), 'strong'),
    },
    {
      text: lacksObstacleData(profileLeg) ? t('legs.terrainOnly', { altitude: safeAltitude }) : safeAltitude,
      note: highestPoint && describeHighestPoint(highestPoint, context),
    },
  ];
}

export function formatMagneticHeading({ flight, variationDeg }: PlanLeg, { formatBearing }: DocumentContext): string {
  return formatBearing(flight && convertTrueToMagneticDeg(flight.headingTrueDeg, variationDeg), 'M');
}

function createWindCell({ wind, air }: LegFlight, { formatWind, formatQuantity }: DocumentContext): Cell {
  return {
    text: wind.source === 'standard' ? t('common:noData') : formatWind(wind.windDirDeg, wind.windKt),
    note:
      air &&
      (air.tempSource === 'standard' ? t('performance:row.isaAssumed') : formatQuantity('temperature', air.tempC)),
  };
}

/** Course, wind, heading and speeds. */
export function createWindTriangleCells(leg: PlanLeg, context: DocumentContext): Cell[] {
  const { formatBearing, formatFigure } = context;
  const { flight } = leg;
  return [
    { text: formatBearing(leg.courseMagneticDeg, 'M'), note: formatBearing(leg.courseTrueDeg, 'T') },
    flight ? createWindCell(flight, context) : { text: NO_VALUE },
    {
      text: formatMagneticHeading(leg, context),
      note: flight && formatBearing(flight.headingTrueDeg, 'T'),
      emphasis: 'strong',
    },
    {
      text: formatFigure('speed', flight?.groundSpeedKt),
      note: flight && formatFigure('speed', flight.trueAirspeedKt),
    },
  ];
}
