import type { TFunction } from 'i18next';

import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { MissionPlan } from '../../../domain/plan/missionPlan';

const MAX_LISTED_NAME_COUNT = 3;

export interface WarningText {
  readonly title: string;
  readonly detail: string;
  /** A few words for a chip on a waypoint, such as "120 kg over". */
  readonly label: string;
}

export interface TextContext extends Formatters {
  readonly t: TFunction<'warnings'>;
  readonly plan: MissionPlan;
  readonly waypointNames: readonly string[];
  /** `waypointNames` as a phrase. */
  readonly names: string;
}

/** Returns "A", "A and B", "A, B and C" or "A, B and 3 more". */
export function joinNames(names: readonly string[]): string {
  const t = i18n.getFixedT(null, 'warnings');
  const last = names[names.length - 1] ?? t('waypointNames.none');
  if (names.length <= 1) return last;
  if (names.length <= MAX_LISTED_NAME_COUNT)
    return t('waypointNames.pair', { first: names.slice(0, -1).join(', '), last });

  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return t('waypointNames.many', { first: listedNames.join(', '), count: names.length - listedNames.length });
}

export function createTextContext(
  waypointIds: readonly string[],
  plan: MissionPlan,
  formatters: Formatters,
): TextContext {
  const namedIds = new Set(waypointIds);
  const waypointNames = plan.mission.waypoints.filter(({ id }) => namedIds.has(id)).map(({ name }) => name);
  const names = joinNames([...new Set(waypointNames)]);
  return { ...formatters, t: i18n.getFixedT(null, 'warnings'), plan, waypointNames, names };
}
