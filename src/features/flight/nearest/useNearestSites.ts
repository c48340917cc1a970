import { useEffect, useRef, useState } from 'react';

import { assessLandingSites, type SiteAssessment } from '../../../domain/guidance/assessLandingSites';
import {
  fillSiteElevations,
  findNearestLandingSites,
  type LandingSiteKind,
} from '../../../domain/guidance/landingSite';
import { useUserScope } from '../../../hooks/useUserScope';
import { useElevationReader, useNavdb } from '../../packs';
import { getUserPointStore } from '../../records';
import { getPositionStore, usePosition } from '../position/positionStore';
import { getFlightContextStore } from '../state/flightStore';

const SITE_LIMIT = 20;
const REFRESH_INTERVAL_MS = 3000;
/** Covers the pause between the end of a scroll and the tap that follows it. */
const HOLD_AFTER_TOUCH_MS = 3000;

interface NearestSites {
  /** Null until the first result. */
  readonly sites: readonly SiteAssessment[] | null;
  /** The list does not change from `holdOrder` until shortly after `releaseOrder`. */
  holdOrder(): void;
  releaseOrder(): void;
}

/** Refreshes on a timer instead of on every fix. While the position is lost it uses the last known one. */
export function useNearestSites(kind: LandingSiteKind | null): NearestSites {
  const scope = useUserScope();
  const navdb = useNavdb();
  const elevationReader = useElevationReader();
  const hasOwnship = usePosition(({ ownship }) => ownship !== null);
  const [sites, setSites] = useState<readonly SiteAssessment[] | null>(null);
  const heldUntilMsRef = useRef(0);
  const { clock } = scope.services;

  useEffect(() => {
    let isCancelled = false;

    async function refreshSites(isRequested: boolean): Promise<void> {
      const { ownship, timeMs } = getPositionStore(scope).getState();
      if (!ownship) return;
      const userPoints = getUserPointStore(scope).listRecords();
      const nearestSites = findNearestLandingSites({ navdb, userPoints, position: ownship, kind, limit: SITE_LIMIT });
      const nearbySites = await fillSiteElevations(nearestSites, elevationReader).catch(() => nearestSites);
      const isHeld = clock.getMonotonicMs() < heldUntilMsRef.current;
      if (isCancelled || (isHeld && !isRequested)) return;
      setSites(assessLandingSites(nearbySites, getFlightContextStore(scope).getState(), ownship, timeMs));
    }

    void refreshSites(true);
    const timer = setInterval(() => void refreshSites(false), REFRESH_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [clock, elevationReader, hasOwnship, kind, navdb, scope]);

  return {
    sites,
    holdOrder() {
      heldUntilMsRef.current = Infinity;
    },
    releaseOrder() {
      heldUntilMsRef.current = clock.getMonotonicMs() + HOLD_AFTER_TOUCH_MS;
    },
  };
}
