import type { ElevationReader } from '../../../domain/elevation/elevationReader';
import { findHazards, type Hazard, isAdvisoryInhibited, projectPath } from '../../../domain/guidance/findHazards';
import { loadTerrainAhead, type TerrainAhead } from '../../../domain/guidance/terrainAhead';
import type { Navdb } from '../../../domain/navdb/navdb';
import type { Ownship } from '../../../domain/position/ownship';
import type { UserScope } from '../../../services/UserScope';
import { getPositionStore, type PositionState, selectCurrentOwnship } from '../position/positionStore';
import { getFlightSettingsStore } from '../state/flightSettingsStore';
import { getFlightContextStore } from '../state/flightStore';
import { getAdvisoryTracker, getAwarenessStore, NO_AWARENESS } from './awarenessStore';

/** Limits a 5 or 10 Hz source to about one evaluation a second, and passes every fix of a 1 Hz source. */
const MIN_EVALUATION_INTERVAL_MS = 750;
const UNKNOWN_TERRAIN: TerrainAhead = { groundElevationFt: null, samples: [] };

/** Evaluates the path ahead as fixes arrive, and calls `onAlert` once per hazard. Returns the function that stops it. */
export function startTerrainAwareness(
  scope: UserScope,
  elevationReader: ElevationReader,
  navdb: Navdb,
  onAlert: (hazard: Hazard) => void,
): () => void {
  const store = getAwarenessStore(scope);
  let evaluatedAtMs = -Infinity;
  let isEvaluating = false;

  function listHazards(ownship: Ownship, terrain: TerrainAhead): Hazard[] {
    const path = projectPath(ownship);
    const { active } = getFlightContextStore(scope).getState();
    const { isMuted } = getFlightSettingsStore(scope).getState().value;
    return !path || isMuted || isAdvisoryInhibited(active, path) ? [] : findHazards(path, terrain, navdb);
  }

  async function evaluatePathAhead(ownship: Ownship): Promise<void> {
    // An unreadable elevation pack is shown as missing terrain data; obstacles and airspace are still checked.
    const terrain = await loadTerrainAhead(elevationReader, ownship).catch(() => UNKNOWN_TERRAIN);
    const { hazard, shouldAlert } = getAdvisoryTracker(scope).updateHazards(
      listHazards(ownship, terrain),
      ownship.receivedAtMs,
    );
    store.setState({ terrain, hazard });
    if (shouldAlert && hazard) onAlert(hazard);
  }

  function handlePosition(state: PositionState): void {
    const ownship = selectCurrentOwnship(state);
    if (!ownship) return store.setState(NO_AWARENESS);
    if (isEvaluating || ownship.receivedAtMs - evaluatedAtMs < MIN_EVALUATION_INTERVAL_MS) return;

    evaluatedAtMs = ownship.receivedAtMs;
    isEvaluating = true;
    void evaluatePathAhead(ownship).finally(() => (isEvaluating = false));
  }

  handlePosition(getPositionStore(scope).getState());
  return getPositionStore(scope).subscribe(handlePosition);
}
