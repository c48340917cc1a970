import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isFlyingMission } from '../../../domain/guidance/flight';
import { getAircraftStore, getMissionStore, useRecord } from '../../records';
import { useFlightActions } from '../state/flightActions';
import { useFlight } from '../state/flightStore';
import { Banner } from './Banner';

/** Offers the saved mission after an edit or a sync has made it, or its aircraft, differ from the flight's copy. */
export function MissionChangedBanner(): ReactElement | null {
  const { t } = useTranslation('flight');
  const { loadMission } = useFlightActions();
  const flight = useFlight((context) => context.flight);
  const savedMission = useRecord(getMissionStore, flight.mission?.id);
  const savedAircraft = useRecord(getAircraftStore, savedMission?.aircraftId);
  const aircraft = savedMission?.aircraftSnapshot ?? savedAircraft;
  const [dismissedUpdatedAt, setDismissedUpdatedAt] = useState<string | null>(null);
  if (!savedMission || savedMission.updatedAt === dismissedUpdatedAt || isFlyingMission(flight, savedMission, aircraft))
    return null;

  return (
    <Banner
      tone="info"
      icon={RefreshCw}
      title={t('banners.missionChanged')}
      detail={t('banners.missionChangedDetail')}
      action={{ label: t('banners.loadMission'), onPress: () => loadMission(savedMission.id) }}
      onDismiss={() => setDismissedUpdatedAt(savedMission.updatedAt)}
    />
  );
}
