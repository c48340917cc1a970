import { type ReactElement, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { type FollowMode, useMapLayer } from '../../../components/map';
import { mapColors } from '../../../config/theme';
import type { Diversion } from '../../../domain/guidance/guidance';
import type { Waypoint } from '../../../domain/mission/mission';
import { expandSarPattern } from '../../../domain/route/sarPattern';
import { useUserScope } from '../../../hooks/useUserScope';
import { TerrainAwarenessLayer } from '../../chart';
import { DirectToLayer, RouteLayer, useFitRoute } from '../../routeMap';
import { TraceLayer } from '../../traces';
import { UserPointLayer } from '../../userPoints';
import { getPositionStore, type PositionState, selectCurrentOwnship, usePosition } from '../position/positionStore';
import { useLiveTrace } from '../recording/recordingStore';
import { useFlightSettings } from '../state/flightSettingsStore';
import { useFlight } from '../state/flightStore';
import { OwnshipLayer } from './OwnshipLayer';

const NO_WAYPOINTS: readonly Waypoint[] = [];
const PATTERN_STYLE = {
  stroke: { color: mapColors.inactiveLeg, width: 2.5 },
  casing: { color: mapColors.casing, width: 4.5 },
};

function RouteOverview({
  missionId,
  waypoints,
}: {
  readonly missionId: string;
  readonly waypoints: readonly Waypoint[];
}): null {
  useFitRoute(missionId, waypoints);
  return null;
}

function SearchPatternLayer({ target, pattern }: Pick<Diversion, 'target' | 'pattern'>): null {
  useMapLayer(
    'route',
    useMemo(
      () => pattern && { lines: [{ path: [target, ...expandSarPattern(target, pattern)], ...PATTERN_STYLE }] },
      [pattern, target],
    ),
  );
  return null;
}

function LiveTraceLayer(): ReactElement {
  return <TraceLayer path={useLiveTrace(({ path }) => path)} />;
}

function LiveTerrainShading(): ReactElement {
  const positionStore = getPositionStore(useUserScope());
  const altFt = useSharedValue<number | null>(null);
  useEffect(() => {
    const copyAltitude = (state: PositionState): void => altFt.set(selectCurrentOwnship(state)?.altFt ?? null);
    copyAltitude(positionStore.getState());
    return positionStore.subscribe(copyAltitude);
  }, [altFt, positionStore]);
  return <TerrainAwarenessLayer altFt={altFt} />;
}

export function FlightLayers({ followMode }: { readonly followMode: FollowMode | null }): ReactElement {
  const { isTerrainShaded } = useFlightSettings();
  const hasOwnship = usePosition(({ ownship }) => ownship !== null);
  const { flight, active } = useFlight((context) => context);
  const { mission, guidance, departedFrom } = flight;
  const isDirect = guidance.diversion !== null || guidance.direct !== null;
  // On the ground every piece of terrain around is within 100 ft, which would turn the whole chart red.
  const isOnGround = departedFrom === null || (active?.hasArrived === true && active.leg.stopKind === 'landing');

  return (
    <>
      {isTerrainShaded && !isOnGround && <LiveTerrainShading />}
      <UserPointLayer />
      <RouteLayer waypoints={mission?.waypoints ?? NO_WAYPOINTS} activeLegIndex={isDirect ? null : guidance.legIndex} />
      {guidance.diversion && (
        <SearchPatternLayer target={guidance.diversion.target} pattern={guidance.diversion.pattern} />
      )}
      {isDirect && active && <DirectToLayer from={active.leg.from} to={active.leg.to} name={active.leg.name} />}
      <LiveTraceLayer />
      {hasOwnship && <OwnshipLayer followMode={followMode} />}
      {!hasOwnship && mission && <RouteOverview missionId={mission.id} waypoints={mission.waypoints} />}
    </>
  );
}
