import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { PlanRow } from '../../../domain/plan/planRow';
import { getRouteAnalysis } from '../../terrain';

const t = i18n.getFixedT(null, ['route', 'terrain']);

function listLegFigures({ waypoint, leg }: PlanRow, { formatBearing, formatQuantity }: Formatters): string[] {
  if (!leg) return [];
  return [
    ...(waypoint.airway === null ? [] : [waypoint.airway]),
    formatBearing(leg.courseMagneticDeg, 'M'),
    formatQuantity('distance', leg.distanceNm),
    ...(leg.altFt === null ? [] : [formatQuantity('altitude', leg.altFt)]),
  ];
}

function listNotes({ waypoint, role, estimate }: PlanRow, plan: MissionPlan, { formatQuantity }: Formatters): string[] {
  const { overheadNotes } = getRouteAnalysis(plan).profile;
  return [
    ...(role === 'takeOff' || role === 'landing' ? [t(`waypoint.roles.${role}`)] : []),
    ...(estimate?.sunTimes?.isSunUp === false ? [t('row.sunDown')] : []),
    ...overheadNotes
      .filter(({ waypointId }) => waypointId === waypoint.id)
      .map(({ direction, heightFt }) =>
        t(`terrain:overhead.${direction}`, { height: formatQuantity('altitude', heightFt) }),
      ),
  ];
}

/** Returns one or two lines, such as `243°M · 10.8 NM · 8,500 ft` and `Landing · Sun down`. */
export function describeWaypoint(row: PlanRow, plan: MissionPlan, formatters: Formatters): string[] {
  return [listLegFigures(row, formatters), listNotes(row, plan, formatters)]
    .filter((parts) => parts.length > 0)
    .map((parts) => parts.join(' · '));
}
