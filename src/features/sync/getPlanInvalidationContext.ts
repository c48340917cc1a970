import type { UserScope } from '../../services/UserScope';
import { getAircraftStore, getMissionStore } from '../records';
import type { PlanInvalidationContext } from './engine/runWithPlanInvalidation';

export function getPlanInvalidationContext(scope: UserScope): PlanInvalidationContext {
  return { aircraft: getAircraftStore(scope), missions: getMissionStore(scope), clock: scope.services.clock };
}
