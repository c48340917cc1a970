import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { Tone } from '../../../config/theme';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanWarning } from '../../../domain/plan/planWarning';
import { describeWarning, getWarningTone } from '../../warnings';
import { ACTION_ICONS } from '../actions/actionKinds';
import { describeAction } from '../actions/describeAction';

const t = i18n.getFixedT(null, 'route');

export interface WaypointChip {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly tone: Tone;
  /** The action that a tap opens. Without it, a tap opens the waypoint. */
  readonly actionId?: string;
}

function listActionChips(row: PlanRow, formatters: Formatters): WaypointChip[] {
  return row.waypoint.actions.map((action) => ({
    label: describeAction(action, row, formatters),
    icon: ACTION_ICONS[action.kind],
    tone: 'info',
    actionId: action.id,
  }));
}

function listConstraintChips(
  { waypoint, leg, steps, estimate }: PlanRow,
  { formatQuantity, formatTime }: Formatters,
): WaypointChip[] {
  const { speedKt, timeAt } = waypoint.constraint;
  const holding = steps.find(({ kind }) => kind === 'holding');
  const chips: WaypointChip[] = [];
  const addChip = (icon: LucideIcon, label: string): void => void chips.push({ icon, label, tone: 'neutral' });

  // The plan ignores the constraints of a waypoint that has become the departure, as it has no inbound leg.
  if (leg && speedKt !== null) addChip(Gauge, formatQuantity('speed', speedKt));
  if (leg && timeAt !== null) addChip(Clock, t('row.requiredTime', { time: formatTime(timeAt) }));
  if (holding) addChip(Clock, t('row.holding', { duration: formatQuantity('duration', holding.durationMin) }));
  if (estimate?.alternateLeg) addChip(Split, t('row.alternate', { name: estimate.alternateLeg.alternate.name }));
  return chips;
}

/** A warning that names several waypoints has the figures of the worst one, so it labels no row unless it is an error. */
function isRowWarning({ kind, severity, waypointIds }: PlanWarning, waypointId: string): boolean {
  return (
    kind !== 'tooFewWaypoints' && waypointIds[0] === waypointId && (waypointIds.length === 1 || severity === 'error')
  );
}

export function listWaypointChips(row: PlanRow, plan: MissionPlan, formatters: Formatters): WaypointChip[] {
  const warningChips = plan.warnings
    .filter((warning) => isRowWarning(warning, row.waypoint.id))
    .map((warning) => ({
      label: describeWarning(warning, plan, formatters).label,
      icon: TriangleAlert,
      tone: getWarningTone(warning),
    }));
  return [...listActionChips(row, formatters), ...warningChips, ...listConstraintChips(row, formatters)];
}
