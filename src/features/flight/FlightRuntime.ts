import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useShowToast } from '../../components/overlays/ToastProvider';
import type { Hazard } from '../../domain/guidance/findHazards';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useUserScope } from '../../hooks/useUserScope';
import { useElevationReader, useNavdb } from '../packs';
import { useMissionPlan } from '../plan';
import { startTerrainAwareness } from './awareness/startTerrainAwareness';
import { getPositionSettingsStore } from './position/positionSettingsStore';
import { getPositionStore, usePosition, usePositionUpdates } from './position/positionStore';
import { startPositionTracking } from './position/startPositionTracking';
import { startBackgroundRecording, subscribeToTraceWriter } from './recording/recordingActions';
import { useRecordingStartMs } from './recording/recordingStore';
import { getFlightActions } from './state/flightActions';
import { endIdleFlight, isFlightOnScreen, isGuiding } from './state/flightLifecycle';
import { setFlightPlan, useFlight } from './state/flightStore';

/** Runs position, guidance, terrain awareness and recording on every screen. Mount it once per signed-in user. */
export function FlightRuntime(): null {
  const { t } = useTranslation('flight');
  const scope = useUserScope();
  const showToast = useShowToast();
  const elevationReader = useElevationReader();
  const navdb = useNavdb();
  const { plan } = useMissionPlan(useFlight(({ flight }) => flight.mission));
  const settings = useStore(getPositionSettingsStore(scope), ({ isLoaded, value }) => (isLoaded ? value : null));
  const isPositionRequired = usePosition(({ consumerCount }) => consumerCount > 0);

  const announceHazard = useEffectEvent(({ kind }: Hazard) => {
    scope.services.cockpit.vibrateAlert();
    if (!isFlightOnScreen(scope)) showToast({ message: t(`banners.offScreen.${kind}`), tone: 'danger' });
  });

  usePositionUpdates(useRecordingStartMs() !== null);
  usePositionUpdates(useFlight(isGuiding));
  useOnForeground(() => void endIdleFlight(scope).then(() => startBackgroundRecording(scope)));

  useEffect(() => setFlightPlan(scope, plan), [plan, scope]);
  useEffect(() => subscribeToTraceWriter(scope), [scope]);
  useEffect(
    () => startTerrainAwareness(scope, elevationReader, navdb, (hazard) => announceHazard(hazard)),
    [elevationReader, navdb, scope],
  );
  useEffect(
    () =>
      getPositionStore(scope).subscribe(({ ownship }, previous) => {
        if (ownship && ownship !== previous.ownship) getFlightActions(scope).applyOwnship(ownship);
      }),
    [scope],
  );
  useEffect(
    () => (isPositionRequired && settings ? startPositionTracking(scope, settings) : undefined),
    [isPositionRequired, scope, settings],
  );
  return null;
}
