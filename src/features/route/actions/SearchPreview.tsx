import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';

import { useMapCamera } from '../../../components/map';
import { computePathBounds } from '../../../domain/geodesy/boundingBox';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { SarPattern } from '../../../domain/mission/legAction';
import { expandSarPattern } from '../../../domain/route/sarPattern';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { SarPatternPreviewLayer, useFitRoute } from '../../routeMap';

interface SearchPreviewProps {
  readonly start: LatLon;
  readonly pattern: SarPattern;
}

/** Highlights the pattern on the map and keeps the camera fitted to it. When it unmounts, the camera shows the route. */
export function SearchPreview({ start: { lat, lon }, pattern }: SearchPreviewProps): ReactElement {
  const camera = useMapCamera();
  const path = useMemo(() => [{ lat, lon }, ...expandSarPattern({ lat, lon }, pattern)], [lat, lon, pattern]);

  const { setPanelSize } = useEditorFrame();
  // The expanded sheet of the narrow layout would hide the map.
  useEffect(() => setPanelSize('regular'), [setPanelSize]);

  const fitRoute = useEffectEvent(useFitRoute(null, useMissionEditor().mission.waypoints));
  useEffect(() => () => fitRoute(), []);

  useEffect(() => {
    const bounds = computePathBounds(path);
    if (bounds) camera.fitBounds(bounds);
  }, [camera, path]);

  return <SarPatternPreviewLayer path={path} />;
}
