import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AirwayEdition } from '../../../domain/ifr/airwayNetwork';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import type { PlanSector } from '../../../domain/plan/missionPlan';
import { prepareFlightPlan } from '../../../formats/icao/prepareFlightPlan';
import { ChecksCard } from '../ChecksCard';
import { useIfrSettings } from '../ifrSettingsStore';

interface OptionChecksProps {
  readonly option: IfrOption;
  readonly sector: PlanSector;
  readonly edition: AirwayEdition;
}

/** The server has checked the route. The other items depend on the aircraft and the mission, and are checked here. */
export function OptionChecks({ option, sector, edition }: OptionChecksProps): ReactElement | null {
  const { t } = useTranslation('ifr');
  const { plan, route, rows } = option;
  const [settings] = useIfrSettings(plan.mission.id);
  const flightPlan = useMemo(
    () => prepareFlightPlan(plan, sector.index, settings, null),
    [plan, sector.index, settings],
  );
  if (!flightPlan) return null;

  const directLegs = [route.departureLeg, route.arrivalLeg];
  const hasTemperatures = rows.every(({ leg }) => leg?.flight?.air?.tempSource !== 'standard');
  return (
    <ChecksCard
      isRouteChecked
      faults={flightPlan.faults}
      editions={[edition]}
      takeOffTimeMs={sector.takeOff.timeMs}
      checkedTexts={[t('checks.checked.message'), t('checks.checked.route')]}
      notCheckedTexts={[
        ...(directLegs.every(({ hasTerrainData }) => hasTerrainData) ? [] : [t('checks.notChecked.terrain')]),
        ...(directLegs.every(({ hasObstacleData }) => hasObstacleData) ? [] : [t('checks.notChecked.obstacles')]),
        ...(hasTemperatures ? [] : [t('checks.notChecked.freezingLevel')]),
        t('checks.notChecked.ifr'),
      ]}
    />
  );
}
