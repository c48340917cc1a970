import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { containsPosition } from '../../../domain/geodesy/boundingBox';
import { isWorldwideBox } from '../../../domain/geodesy/boxIntersection';
import { listSectorRows } from '../../../domain/ifr/sectorSites';
import type { MissionPlan, PlanSector } from '../../../domain/plan/missionPlan';
import type { PreparedFlightPlan } from '../../../formats/icao/prepareFlightPlan';
import { useInstalledPacks } from '../../packs';
import { ChecksCard } from '../ChecksCard';

interface FlightPlanChecksProps {
  readonly plan: MissionPlan;
  readonly sector: PlanSector;
  readonly flightPlan: PreparedFlightPlan;
}

export function FlightPlanChecks({ plan, sector, flightPlan }: FlightPlanChecksProps): ReactElement {
  const { t } = useTranslation('ifr');
  const { faults, isRouteChecked, message } = flightPlan;
  const airwayRows = listSectorRows(plan, sector).filter(({ waypoint }) => waypoint.airway !== null);
  const editions = useInstalledPacks()
    .filter(({ pack, region }) => pack.kind === 'navdb' && !isWorldwideBox(region.bounds))
    .filter(({ region }) => airwayRows.some(({ waypoint }) => containsPosition(region.bounds, waypoint)))
    .map(({ pack, region }) => ({ name: region.name, cycle: pack.version, expiresAt: pack.expiresAt }));
  const areAirwaysChecked = isRouteChecked && airwayRows.length > 0;

  return (
    <ChecksCard
      faults={faults}
      isRouteChecked={isRouteChecked}
      editions={areAirwaysChecked ? editions : []}
      takeOffTimeMs={sector.takeOff.timeMs}
      checkedTexts={[t('checks.checked.message'), ...(areAirwaysChecked ? [t('checks.checked.route')] : [])]}
      notCheckedTexts={[
        ...(isRouteChecked ? [] : [t('checks.notChecked.airways')]),
        ...(message.flightRules === 'V'
          ? [t('checks.notChecked.vfr')]
          : [t('checks.notChecked.ifrClearance'), t('checks.notChecked.ifr')]),
      ]}
    />
  );
}
