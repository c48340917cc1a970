import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/overlays/ToastProvider';
import { markMissionPlanned } from '../../domain/mission/missionStatus';
import { getPlanReadiness, type PlanReadiness } from '../../domain/plan/planReadiness';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { getIsoTime } from '../../services/clock/Clock';
import { useMissionEditor } from '../missionEditor';
import { describeWarning } from './text/describeWarning';

export interface MarkPlannedState {
  readonly readiness: PlanReadiness;
  /** Records every warning as acknowledged. Null while the plan is loading or has an error. */
  readonly markPlanned: (() => void) | null;
}

export function useMarkPlanned(): MarkPlannedState {
  const { t } = useTranslation('warnings');
  const { clock } = useServices();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const { mission, storedMission, plan, isPlanLoading, saveMission } = useMissionEditor();
  // During a preview the plan is not that of the stored mission.
  const readiness = getPlanReadiness(plan.warnings, isPlanLoading || mission !== storedMission);

  function markPlanned(): void {
    const acknowledgedWarnings = plan.warnings
      .filter(({ severity }) => severity === 'warning')
      .map((warning) => {
        const { title, detail } = describeWarning(warning, plan, formatters);
        return { id: warning.id, title, detail };
      });
    saveMission(markMissionPlanned(storedMission, acknowledgedWarnings, getIsoTime(clock)));
    showToast({ message: t('status.markedPlanned'), tone: 'success' });
  }

  return { readiness, markPlanned: readiness === 'ready' || readiness === 'needsAcknowledgement' ? markPlanned : null };
}
