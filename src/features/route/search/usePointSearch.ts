import { useMemo, useState } from 'react';

import { useMapCamera } from '../../../components/map';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { RoutePoint } from '../../../domain/mission/mission';
import { searchRoutePoints, suggestRoutePoints, type SearchResult } from '../../../domain/search/searchRoutePoints';
import { useServices } from '../../../hooks/useServices';
import { useNavdb } from '../../packs';
import { getUserPointStore, useRecords } from '../../records';

export interface PointSearch {
  readonly query: string;
  readonly near: LatLon;
  /** Nearby points while the query is blank. */
  readonly results: readonly SearchResult[];
  /** True when the query has several readings as coordinates. */
  readonly isAmbiguous: boolean;
  /** The point that the keyboard's search key selects. Null when the pilot has to choose. */
  readonly bestMatch: RoutePoint | null;
  setQuery(query: string): void;
}

/** Distances are measured from `initialNear`, or else from the centre of the map. */
export function usePointSearch(initialNear: LatLon | undefined, initialQuery = ''): PointSearch {
  const { clock } = useServices();
  const navdb = useNavdb();
  const userPoints = useRecords(getUserPointStore);
  const camera = useMapCamera();
  const [near] = useState(() => initialNear ?? camera.getCenter());
  const [query, setQuery] = useState(initialQuery);
  const isBlank = query.trim() === '';

  const results = useMemo(() => {
    const context = { navdb, userPoints, near, timeMs: clock.getEpochMs() };
    return isBlank ? suggestRoutePoints(context) : searchRoutePoints(query, context);
  }, [clock, isBlank, navdb, near, query, userPoints]);

  const isAmbiguous = results.slice(1).some(({ source }) => source === 'coordinates');
  const bestMatch = isBlank || isAmbiguous ? null : (results[0]?.point ?? null);
  return { query, near, results, isAmbiguous, bestMatch, setQuery };
}
