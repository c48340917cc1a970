import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Moon from 'lucide-react-native/icons/moon';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { PlanRow } from '../../../domain/plan/planRow';
import { getRouteAnalysis } from '../../terrain';

const t = i18n.getFixedT(null, ['route', 'terrain']);

/** A row shows the icon and the figure. The selected row shows the text. */
export interface WaypointNote {
  readonly icon: LucideIcon;
  readonly figure?: string;
  readonly text: string;
}

/** `243°M · 10.8 NM · 8,500 ft`, or `Take-off` at the departure. */
export function describeInboundLeg({ waypoint, leg }: PlanRow, { formatBearing, formatQuantity }: Formatters): string {
  if (!leg) return t('waypoint.roles.takeOff');
  return [
    ...(waypoint.airway === null ? [] : [waypoint.airway]),
    formatBearing(leg.courseMagneticDeg, 'M'),
    formatQuantity('distance', leg.distanceNm),
    ...(leg.altFt === null ? [] : [formatQuantity('altitude', leg.altFt)]),
  ].join(' · ');
}

export function listWaypointNotes(
  { waypoint, role, estimate }: PlanRow,
  plan: MissionPlan,
  { formatQuantity }: Formatters,
): WaypointNote[] {
  const overheadNotes = getRouteAnalysis(plan)
    .profile.overheadNotes.filter(({ waypointId }) => waypointId === waypoint.id)
    .map(({ direction, heightFt }) => {
      const height = formatQuantity('altitude', heightFt);
      return {
        icon: direction === 'climb' ? TrendingUp : TrendingDown,
        figure: height,
        text: t(`terrain:overhead.${direction}`, { height }),
      };
    });
  return [
    ...(role === 'landing' ? [{ icon: ArrowDownToLine, text: t('waypoint.roles.landing') }] : []),
    ...(estimate?.sunTimes?.isSunUp === false ? [{ icon: Moon, text: t('row.sunDown') }] : []),
    ...overheadNotes,
  ];
}
