import { i18n } from '../../config/i18n/i18n';
import { getSectorSites } from '../../domain/ifr/sectorSites';
import type { MissionPlan, PlanSector } from '../../domain/plan/missionPlan';

export function formatSectorName(plan: MissionPlan, sector: PlanSector): string {
  const { departure, destination } = getSectorSites(plan, sector);
  return i18n.t('sectorName', { ns: 'ifr', from: departure.name, to: destination.name });
}
