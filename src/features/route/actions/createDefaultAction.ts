import { i18n } from '../../../config/i18n/i18n';
import {
  createConfigChangeAction,
  createHoverAction,
  createLandingAction,
  createSarPatternAction,
} from '../../../domain/mission/actionEdits';
import type { LegAction } from '../../../domain/mission/legAction';
import type { PlanRow } from '../../../domain/plan/planRow';

/** A search pattern starts into the planned wind. */
export function createDefaultAction(
  kind: LegAction['kind'],
  actionId: string,
  { waypoint, estimate }: PlanRow,
): LegAction {
  switch (kind) {
    case 'hover':
      return createHoverAction(actionId, waypoint.id);
    case 'landing':
      return createLandingAction(actionId, waypoint.id);
    case 'configChange':
      return createConfigChangeAction(actionId, waypoint.id, i18n.t('route:configuration.presetNames.doorsOpen'));
    case 'sarPattern': {
      const action = createSarPatternAction(actionId, waypoint.id);
      const wind = estimate?.governingHover.wind;
      const courseTrueDeg = wind && wind.windKt > 0 ? Math.round(wind.windDirDeg) : 360;
      return { ...action, params: { ...action.params, pattern: { ...action.params.pattern, courseTrueDeg } } };
    }
  }
}
