import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { MS_PER_HOUR } from '../../../domain/units/conversionFactors';
import type { Sigmet } from '../../../domain/weather/aeroReport';
import { findSigmetGap } from '../../../domain/weather/findWeatherWarnings';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { SigmetCard } from './SigmetCard';

/** Except for volcanic ash and tropical cyclones, a SIGMET is valid for at most 4 hours. */
const SIGMET_VALIDITY_MS = 4 * MS_PER_HOUR;

interface RouteSigmetsProps {
  readonly plan: MissionPlan;
  readonly weatherSet: WeatherSet;
  readonly sigmets: readonly Sigmet[];
}

/** States that there are none only when the feeds are complete and recent enough to cover the departure. */
export function RouteSigmets({ plan, weatherSet, sigmets }: RouteSigmetsProps): ReactElement {
  const { t } = useTranslation(['weather', 'warnings']);
  const gap = findSigmetGap(plan, weatherSet);
  if (!gap && sigmets.length === 0) {
    const isTooEarly = Date.parse(plan.mission.departureAt) - Date.parse(weatherSet.fetchedAt) > SIGMET_VALIDITY_MS;
    if (isTooEarly) return <Notice tone="neutral" title={t('sigmets.noneYet')} message={t('sigmets.noneYetMessage')} />;
    return <Notice tone="success" title={t('sigmets.none')} />;
  }
  return (
    <>
      {sigmets.map((sigmet, index) => (
        <SigmetCard key={index} sigmet={sigmet} isOnRoute />
      ))}
      {gap && (
        <Notice
          tone="caution"
          title={t('warnings:weather.sigmetsUnknown.title')}
          message={t(`warnings:weather.sigmetsUnknown.${gap}`)}
        />
      )}
    </>
  );
}
