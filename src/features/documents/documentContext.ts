import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import { NO_VALUE } from '../../config/timeFormatters';
import type { Navdb } from '../../domain/navdb/navdb';
import type { RegionPack } from '../../domain/packs/dataPack';
import { listRoutePacks } from '../../domain/packs/listRoutePacks';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import type { PlanState } from '../../domain/plan/planStep';
import type { QuantityKind } from '../../domain/units/displayUnit';
import type { Rounding } from '../../domain/units/formatNumber';

/** The documents reuse the screens' wording where it exists. */
export const t = i18n.getFixedT(null, [
  'documents',
  'common',
  'aircraft',
  'loading',
  'missions',
  'packs',
  'performance',
  'route',
  'terrain',
  'weather',
]);

export interface DocumentInput {
  readonly plan: MissionPlan;
  readonly formatters: Formatters;
  readonly navdb: Navdb;
  readonly installedPacks: readonly RegionPack[];
  readonly generatedAtMs: number;
}

export interface DocumentContext extends Formatters, Pick<DocumentInput, 'plan' | 'navdb' | 'generatedAtMs'> {
  /** Unlike `plan.takeOff`, it follows any boarding and refuelling at the first waypoint. */
  readonly firstTakeOff: PlanState;
  readonly routePacks: readonly RegionPack[];
  /** A quantity without its unit, for a column that names the unit. */
  formatFigure(kind: QuantityKind, value: number | null | undefined, rounding?: Rounding): string;
  getWaypointName(waypointIndex: number): string;
}

export function createDocumentContext({ formatters, installedPacks, ...input }: DocumentInput): DocumentContext {
  const { waypoints } = input.plan.mission;
  return {
    ...formatters,
    ...input,
    firstTakeOff: input.plan.sectors[0]?.takeOff ?? input.plan.takeOff,
    routePacks: listRoutePacks(waypoints, installedPacks),
    formatFigure: (kind, value, rounding) => formatters.formatQuantityParts(kind, value ?? null, { rounding }).value,
    getWaypointName: (waypointIndex) => waypoints[waypointIndex]?.name ?? NO_VALUE,
  };
}
