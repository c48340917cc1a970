import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TracePoint } from '../../domain/traces/trace';
import { getTracePointsPath, parseTracePoints } from '../../formats/trace/tracePointsFile';
import { useUserScope } from '../../hooks/useUserScope';
import type { UserScope } from '../../services/UserScope';
import { getTraceStore, reportFileProblem } from '../records';

async function readTracePoints(scope: UserScope, traceId: string): Promise<TracePoint[]> {
  const path = getTracePointsPath(scope.directory, traceId);
  const points = parseTracePoints(await scope.services.fileStore.readText(path).catch(() => ''));
  const expectedPointCount = getTraceStore(scope).getRecord(traceId)?.pointCount ?? 0;
  if (points.length < expectedPointCount) reportFileProblem(scope, { path, reason: 'unreadable' });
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
