import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import type { RowEstimate } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { DetailLine } from './DetailLine';

export function FuelAndLoadCard({ estimate }: { readonly estimate: RowEstimate }): ReactElement {
  const { t } = useTranslation('performance');
  const { formatQuantity, formatEta, formatTime } = useFormatters();
  const { arrival, departure, heaviest, minimumFuelKg, alternateLeg, sunTimes } = estimate;
  const personCounts = new Set([arrival.load.personCount, departure.load.personCount]);

  return (
    <Card title={t('details.fuel')}>
      <DetailLine
        label={t(arrival.waypointIndex === 0 ? 'details.takeOffFuel' : 'details.arrivalFuel')}
        value={formatQuantity('fuel', arrival.fuelKg, { rounding: 'down' })}
      />
      <DetailLine label={t('details.minimumFuel')} value={formatQuantity('fuel', minimumFuelKg, { rounding: 'up' })} />
      {departure.fuelKg !== arrival.fuelKg && (
        <DetailLine
          label={t('details.departureFuel')}
          value={formatQuantity('fuel', departure.fuelKg, { rounding: 'down' })}
        />
      )}
      {alternateLeg && (
        <DetailLine
          label={t('details.alternate', { name: alternateLeg.alternate.name })}
          note={t('details.alternateLeg', {
            distance: formatQuantity('distance', alternateLeg.distanceNm),
            duration: formatQuantity('duration', alternateLeg.flight?.durationMin ?? null),
          })}
          value={formatQuantity('fuel', alternateLeg.flight?.fuelUsedKg ?? null, { rounding: 'up' })}
        />
      )}
      <DetailLine label={t('details.persons')} value={[...personCounts].join(' → ')} />
      <DetailLine
        label={t('details.lateralCg')}
        value={formatQuantity('arm', heaviest.balance.lateralArmM, { isSigned: true })}
      />
      {sunTimes && (
        <DetailLine
          label={t('details.sun')}
          note={t(sunTimes.isSunUp ? 'details.sunUp' : 'details.sunDown', { time: formatEta(arrival.timeMs) })}
          value={`${formatTime(sunTimes.sunriseAtMs)} / ${formatTime(sunTimes.sunsetAtMs)}`}
        />
      )}
    </Card>
  );
}
