import { useMemo } from 'react';

import { buildFmsExport } from '../../domain/fms/buildFmsExport';
import type { FmsExport, FmsVersion } from '../../domain/fms/fmsExport';
import { type FmsReview, reviewFmsExport } from '../../domain/fms/reviewFmsExport';
import type { Mission } from '../../domain/mission/mission';
import type { UserPoint } from '../../domain/userPoints/userPoint';
import { type CardFile, createCardFiles } from '../../formats/garmin/createCardFiles';
import { useNavdb } from '../packs';

interface PreparedExport {
  readonly fmsExport: FmsExport;
  readonly review: FmsReview;
  /** Empty while the export exceeds the unit's capacity. */
  readonly files: readonly CardFile[];
}

export function useFmsExport(mission: Mission, userPoints: readonly UserPoint[], version: FmsVersion): PreparedExport {
  const navdb = useNavdb();
  return useMemo(() => {
    const fmsExport = buildFmsExport({ mission, userPoints, version, navdb });
    const review = reviewFmsExport(fmsExport, mission.waypoints);
    return { fmsExport, review, files: review.excessUserWaypointCount > 0 ? [] : createCardFiles(fmsExport) };
  }, [mission, userPoints, version, navdb]);
}
