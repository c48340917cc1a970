import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TracePoint } from '../../domain/traces/trace';
import { getTracePointsPath, parseTracePoints } from '../../formats/trace/tracePointsFile';
import { useUserScope } from '../../hooks/useUserScope';
import type { UserScope } from '../../services/UserScope';

async function readTracePoints({ directory, services }: UserScope, traceId: string): Promise<TracePoint[]> {
  const path = getTracePointsPath(directory, traceId);
  const points = parseTracePoints(await services.fileStore.readText(path));
  if (points.length === 0) throw new Error(`${path} contains no valid trace point`);
  return points;
}

/** The points of a saved trace never change, and are released when no screen uses them. */
export function useTracePoints(traceId: string): UseQueryResult<TracePoint[]> {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['tracePoints', traceId],
    queryFn: () => readTracePoints(scope, traceId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
