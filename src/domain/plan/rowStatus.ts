import { isSiteRole } from '../route/waypointRole';
import type { RowDraft } from './computeRows';
import { selectWorseStatus } from './hoverChecks';
import type { CheckStatus } from './planRow';
import type { PlanWarning } from './planWarning';
import type { WarningCause } from './warningCause';

/** The status that a warning gives to the rows it names. Terrain, time and weather warnings give none. */
export const ROW_STATUS_BY_WARNING_KIND: Partial<Record<WarningCause['kind'], CheckStatus>> = {
  legNotFlyable: 'failed',
  fuelExhausted: 'failed',
  fuelBelowReserve: 'failed',
  fuelAboveCapacity: 'failed',
  overMtow: 'failed',
  hoverLimit: 'failed',
  outsideEnvelope: 'failed',
  stationOverload: 'failed',
  sharedSeat: 'failed',
  powerExceeded: 'failed',
  vneExceeded: 'failed',
  outsideVneChart: 'failed',
  belowMinimumFuel: 'marginal',
  hoverWorstCase: 'marginal',
  hoverNotSubstantiated: 'marginal',
  noHoverData: 'noData',
  noCgData: 'noData',
  noItemArm: 'noData',
};

export function assignRowStatuses(rows: readonly RowDraft[], warnings: readonly WarningCause[]): void {
  const statusByWaypointId = new Map<string, CheckStatus>();
  for (const { kind, waypointIds } of warnings) {
    const status = ROW_STATUS_BY_WARNING_KIND[kind];
    if (!status) continue;
    for (const id of waypointIds)
      statusByWaypointId.set(id, selectWorseStatus(status, statusByWaypointId.get(id) ?? status));
  }
  for (const row of rows) {
    const hoverStatus = row.estimate && isSiteRole(row.role) ? row.estimate.governingHover.status : row.status;
    row.status = selectWorseStatus(hoverStatus, statusByWaypointId.get(row.waypoint.id) ?? hoverStatus);
  }
}

/** Keeps the warnings that affect the status of a row: any row, or that of `waypointId`. */
export function listRowWarnings(warnings: readonly PlanWarning[], waypointId?: string): PlanWarning[] {
  return warnings.filter(
    ({ kind, waypointIds }) =>
      kind in ROW_STATUS_BY_WARNING_KIND && (!waypointId || waypointIds.some((id) => id === waypointId)),
  );
}
