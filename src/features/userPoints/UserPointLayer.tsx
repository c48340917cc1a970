import { memo, useCallback } from 'react';

import { useMapLayer, type MapTarget, type MapView } from '../../components/map';
import { getUserPointStore, useRecords } from '../records';
import { buildUserPointMarkers, USER_POINT_TARGET_KIND } from './buildUserPointMarkers';

export function isUserPointTarget({ kind }: MapTarget): boolean {
  return kind === USER_POINT_TARGET_KIND;
}

export const UserPointLayer = memo(function UserPointLayer(): null {
  const userPoints = useRecords(getUserPointStore);
  useMapLayer(
    'overlay',
    useCallback((view: MapView) => ({ markers: buildUserPointMarkers(userPoints, view) }), [userPoints]),
  );
  return null;
});
