import { getFixQuality, shouldAcceptFix } from '../../../domain/position/fixAge';
import { computeOwnship } from '../../../domain/position/ownship';
import type { PositionFix, PositionSourceKind } from '../../../domain/position/positionFix';
import { type Geoid, loadGeoid } from '../../../domain/position/seaLevelAltitude';
import type { LinkStatus, PositionSource } from '../../../services/position/PositionSource';
import type { UserScope } from '../../../services/UserScope';
import type { PositionSettings } from './positionSettingsStore';
import { getFlightClock, getPositionStore, NO_POSITION } from './positionStore';

const AGE_STEP_MS = 1000;

/** Runs both sources, and passes the fixes of the preferred one to the position store and the trace writer. */
export function startPositionTracking(scope: UserScope, { protocol, host, port }: PositionSettings): () => void {
  const { clock, positionSources, traceRecording } = scope.services;
  const store = getPositionStore(scope);
  const flightClock = getFlightClock(scope);
  let geoid: Geoid | null = null;
  let ageTimer: ReturnType<typeof setTimeout> | undefined;

  /** Publishes `ownship`, and again each time that its age reaches a whole second. */
  function publishOwnship(ownship = store.getState().ownship): void {
    const timeMs = flightClock.getTimeMs();
    const ageMs = ownship ? timeMs - ownship.receivedAtMs : 0;
    clearTimeout(ageTimer);
    ageTimer = setTimeout(() => publishOwnship(), AGE_STEP_MS - (ageMs % AGE_STEP_MS));
    store.setState({
      ownship,
      quality: ownship ? getFixQuality(ageMs) : 'none',
      ageSeconds: Math.floor(ageMs / AGE_STEP_MS),
      timeMs,
      wallClockMs: clock.getEpochMs(),
    });
  }

  function handleFixes(source: PositionSourceKind, fixes: readonly PositionFix[]): void {
    const fix = fixes.at(-1);
    const { ownship } = store.getState();
    const arrival = { source, receivedAtMs: flightClock.getTimeMs() };
    if (!fix || !shouldAcceptFix(ownship, arrival)) return;

    if (fix.altitudeDatum === 'ellipsoid' && !geoid) void loadGeoid().then((loadedGeoid) => (geoid = loadedGeoid));
    void traceRecording.writer.recordFixes(source, fixes);
    publishOwnship(computeOwnship(ownship, { ...arrival, fix }, geoid));
  }

  function setLinkStatus(source: PositionSourceKind, status: LinkStatus): void {
    const { linkStatuses } = store.getState();
    if (linkStatuses[source] !== status) store.setState({ linkStatuses: { ...linkStatuses, [source]: status } });
  }

  function startSource(kind: PositionSourceKind, source: PositionSource): () => void {
    return source.startUpdates({
      onFixes: (fixes) => handleFixes(kind, fixes),
      onStatus: (status) => setLinkStatus(kind, status),
    });
  }

  publishOwnship();
  const stopTablet = startSource('tablet', positionSources.tablet);
  const stopOnboard = protocol && startSource('onboard', positionSources.createOnboardSource({ protocol, host, port }));
  return () => {
    stopTablet();
    stopOnboard?.();
    clearTimeout(ageTimer);
    store.setState(NO_POSITION);
  };
}
