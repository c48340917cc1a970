import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { resolveTypedRoute } from '../../../formats/icao/resolveTypedRoute';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { useNavdb } from '../../packs';
import { describeFault } from '../describeFault';
import { TypedRouteCard } from './TypedRouteCard';

interface RouteTextResultProps {
  readonly text: string;
  readonly near: LatLon;
  /** Shown when the text is not a route. */
  readonly fallback: ReactNode;
  readonly onApplied: () => void;
}

/** Reads search text as a whole route, and offers to apply it or names its fault. */
export function RouteTextResult({ text, near, fallback, onApplied }: RouteTextResultProps): ReactElement {
  const { t } = useTranslation('ifr');
  const formatters = useFormatters();
  const navdb = useNavdb();
  const timeMs = Date.parse(useMissionEditor().storedMission.departureAt);
  const result = useMemo(() => resolveTypedRoute(text, { navdb, near, timeMs }), [navdb, near, text, timeMs]);

  if (result === null) return <>{fallback}</>;
  if (Array.isArray(result)) return <TypedRouteCard points={result} onApplied={onApplied} />;
  return <Notice tone="danger" title={describeFault(result, formatters)} message={t('routeText.faultHint')} />;
}
