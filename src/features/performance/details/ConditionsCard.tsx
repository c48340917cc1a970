import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { computeDensityAltFt } from '../../../domain/atmosphere/atmosphere';
import type { HoverCheck, PlanRow } from '../../../domain/plan/planRow';
import type { WeatherSource } from '../../../domain/plan/planStep';
import { isSiteRole } from '../../../domain/route/waypointRole';
import { useFormatters } from '../../../hooks/useFormatters';
import { DetailLine } from './DetailLine';

interface ConditionsCardProps {
  readonly row: PlanRow;
  readonly check: HoverCheck;
  readonly providerName: string | undefined;
}

function getAltitudeSource({ role, waypoint }: PlanRow): 'leg' | 'waypoint' | 'site' | 'terrain' {
  if (!isSiteRole(role)) return 'leg';
  if (waypoint.altFt !== null) return 'waypoint';
  return waypoint.elevationFt === null ? 'terrain' : 'site';
}

/** The inputs of a hover check, each with its source. */
export function ConditionsCard({ row, check: { air, wind }, providerName }: ConditionsCardProps): ReactElement {
  const { t } = useTranslation(['performance', 'common']);
  const { formatQuantity, formatBearing } = useFormatters();
  const formatSource = (source: WeatherSource): string =>
    t(`details.sources.${source}`, { provider: providerName ?? '' });
  const windValue = t('details.windValue', {
    direction: formatBearing(wind.windDirDeg, 'T'),
    speed: formatQuantity('speed', wind.windKt),
  });

  return (
    <Card title={t('details.conditions')}>
      {air ? (
        <>
          <DetailLine
            label={t('details.altitude')}
            note={t(`details.sources.${getAltitudeSource(row)}`)}
            value={formatQuantity('altitude', air.altFt)}
          />
          <DetailLine
            label={t('details.temperature')}
            note={formatSource(air.tempSource)}
            value={formatQuantity('temperature', air.tempC)}
          />
          <DetailLine
            label={t('details.qnh')}
            note={formatSource(air.qnhSource)}
            value={formatQuantity('pressure', air.qnhHpa)}
          />
          <DetailLine label={t('details.pressureAltitude')} value={formatQuantity('altitude', air.pressureAltFt)} />
          <DetailLine
            label={t('details.densityAltitude')}
            value={formatQuantity('altitude', computeDensityAltFt(air.pressureAltFt, air.tempC))}
          />
        </>
      ) : (
        <DetailLine label={t('details.altitude')} value={t('common:noData')} tone="neutral" />
      )}
      {wind.source === 'standard' ? (
        <DetailLine label={t('details.wind')} note={t('details.sources.calm')} value={t('details.calm')} />
      ) : (
        <DetailLine label={t('details.wind')} note={formatSource(wind.source)} value={windValue} />
      )}
    </Card>
  );
}
