import type { Mission } from '../../mission/mission';
import type { PlanState } from '../planStep';
import type { WarningCause } from '../warningCause';

/** One occurrence of a cause. Findings of the same kind and `key` become one warning. */
export interface Finding {
  readonly cause: WarningCause;
  readonly key?: string;
  /** The finding with the greatest magnitude supplies the warning's figures. */
  readonly magnitude?: number;
}

export function mergeFindings(findings: readonly Finding[]): WarningCause[] {
  const groups = new Map<string, { worst: Finding; waypointIds: Set<string> }>();
  for (const finding of findings) {
    const groupKey = `${finding.cause.kind}:${finding.key ?? ''}`;
    const group = groups.get(groupKey) ?? { worst: finding, waypointIds: new Set<string>() };
    if ((finding.magnitude ?? 0) > (group.worst.magnitude ?? 0)) group.worst = finding;
    for (const id of finding.cause.waypointIds) group.waypointIds.add(id);
    groups.set(groupKey, group);
  }
  return [...groups.values()].map(({ worst, waypointIds }) =>
    Object.assign({}, worst.cause, { waypointIds: [...waypointIds] }),
  );
}

/** Empty for the take-off state of a mission that has no route yet. */
export function getStateWaypointIds({ waypointIndex }: PlanState, mission: Mission): string[] {
  const waypoint = mission.waypoints[waypointIndex];
  return waypoint ? [waypoint.id] : [];
}
