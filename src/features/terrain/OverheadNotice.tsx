import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { OverheadNote } from '../../domain/terrain/routeProfile';
import { addOverheadTime, hasOverheadTime } from '../../domain/mission/profileEdits';
import { useFormatters } from '../../hooks/useFormatters';
import type { EditablePlan } from './ClearanceStatus';

interface OverheadNoticeProps extends EditablePlan {
  readonly note: OverheadNote;
}

/** Shows an overhead climb or descent, and offers to add its time to the plan. */
export function OverheadNotice({ plan, note, onEditMission }: OverheadNoticeProps): ReactElement | null {
  const { t } = useTranslation('terrain');
  const { formatQuantity } = useFormatters();
  const waypoint = plan.mission.waypoints.find(({ id }) => id === note.waypointId);
  if (!waypoint) return null;

  const isIncluded = hasOverheadTime(plan.mission, note);
  const action = {
    label: t('overhead.addTime', { duration: formatQuantity('duration', note.durationMin, { rounding: 'up' }) }),
    onPress: () => onEditMission?.((mission) => addOverheadTime(mission, note)),
  };
  return (
    <Notice
      tone="info"
      icon={note.direction === 'climb' ? TrendingUp : TrendingDown}
      title={t(`overhead.${note.direction}`, { height: formatQuantity('altitude', note.heightFt) })}
      message={t(isIncluded ? 'overhead.included' : 'overhead.atWaypoint', { name: waypoint.name })}
      action={onEditMission && !isIncluded ? action : undefined}
    />
  );
}
