import { useEffect, useState } from 'react';

import type { Mission } from '../../domain/mission/mission';
import { createTerrainAnalyzer, type TerrainAnalyzer } from '../../domain/terrain/createTerrainAnalyzer';
import type { RouteTerrain } from '../../domain/terrain/routeTerrain';
import type { TerrainSources } from '../../domain/terrain/scanCorridor';
import { useUserScope } from '../../hooks/useUserScope';
import type { Clock } from '../../services/clock/Clock';
import { memoizeByScope } from '../../services/UserScope';
import { useArePacksLoaded, useElevationReader, useNavdb } from '../packs';

/** Scanning yields to touches and rendering after this long. */
const TIME_SLICE_MS = 12;

export interface RouteTerrainState {
  /** While loading, this is the mission's previous result. It is null when an elevation pack cannot be read. */
  readonly terrain: RouteTerrain | null;
  readonly isLoading: boolean;
}

interface Analysis extends Pick<Mission, 'id' | 'waypoints' | 'settings'> {
  readonly analyzer: TerrainAnalyzer;
  readonly terrain: RouteTerrain | null;
}

/** One analyzer, with its cache, serves every mission until the installed packs change. */
const getAnalyzerProvider = memoizeByScope(() => {
  let current: (TerrainSources & { analyzer: TerrainAnalyzer }) | null = null;
  return {
    getAnalyzer(sources: TerrainSources): TerrainAnalyzer {
      if (current?.elevationReader !== sources.elevationReader || current.navdb !== sources.navdb) {
        current = { ...sources, analyzer: createTerrainAnalyzer(sources) };
      }
      return current.analyzer;
    },
  };
});

function createTimeSlicer(clock: Clock, signal: AbortSignal): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = clock.getMonotonicMs();
    }
    if (signal.aborted) throw new Error('route analysis was cancelled');
  };
}

export function useRouteTerrain(mission: Pick<Mission, 'id' | 'waypoints' | 'settings'> | null): RouteTerrainState {
  const scope = useUserScope();
  const { clock } = scope.services;
  const arePacksLoaded = useArePacksLoaded();
  const analyzer = getAnalyzerProvider(scope).getAnalyzer({ elevationReader: useElevationReader(), navdb: useNavdb() });
  const [analysis, setAnalysis] = useState<Analysis | null>(null);
  const { id, waypoints, settings } = mission ?? {};

  useEffect(() => {
    if (id === undefined || !waypoints || !settings || !arePacksLoaded) return;
    const controller = new AbortController();
    void analyzer
      .analyzeRoute(waypoints, settings, createTimeSlicer(clock, controller.signal))
      .catch(() => null)
      .then((terrain) => {
        if (!controller.signal.aborted) setAnalysis({ id, waypoints, settings, analyzer, terrain });
      });
    return () => controller.abort();
  }, [analyzer, arePacksLoaded, clock, id, waypoints, settings]);

  if (!analysis || analysis.id !== id) return { terrain: null, isLoading: mission !== null };
  const isCurrent =
    analysis.analyzer === analyzer && analysis.waypoints === waypoints && analysis.settings === settings;
  return { terrain: analysis.terrain, isLoading: !isCurrent };
}
