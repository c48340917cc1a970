import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { ProgressBar } from '../../components/ProgressBar';
import { matchNavdbPoint } from '../../domain/search/matchNavdbPoint';
import type { NamedRoute, RouteFile } from '../../formats/routeFile/routeFile';
import { useUserScope } from '../../hooks/useUserScope';
import { useNavdb } from '../packs';
import { getUserPointStore } from '../records';
import { ImportedPointCard } from './ImportedPointCard';
import { ImportedRouteList } from './ImportedRouteList';
import { convertRoutesToUserPoints, MAX_IMPORTED_USER_POINT_COUNT, selectNewUserPoints } from './selectNewUserPoints';
import { SkippedEntryCard } from './SkippedEntryCard';
import { useUserPointImport } from './useUserPointImport';

export interface RouteDestination {
  readonly kind: 'newMission' | 'openMission';
  /** Receives the chosen route, with a name, and with its published points taken from the navdb. */
  readonly onImportRoute: (route: NamedRoute) => void;
}

interface ImportPreviewSheetProps {
  readonly fileName: string;
  readonly routeFile: RouteFile;
  readonly routeDestination: RouteDestination | undefined;
  readonly onClose: () => void;
}

export function ImportPreviewSheet({
  fileName,
  routeFile,
  routeDestination,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const { t } = useTranslation('importExport');
  const navdb = useNavdb();
  const userPointStore = getUserPointStore(useUserScope());
  const { progress, importUserPoints } = useUserPointImport();
  const acceptsRoutes = routeDestination !== undefined;

  const routes = useMemo(() => {
    const defaultName = fileName.replace(/(.)\.\w+$/, '$1');
    return acceptsRoutes ? routeFile.routes.map((route) => ({ ...route, name: route.name || defaultName })) : [];
  }, [acceptsRoutes, fileName, routeFile]);
  const pointSelection = useMemo(() => {
    const routePoints = acceptsRoutes ? [] : convertRoutesToUserPoints(routeFile.routes);
    return selectNewUserPoints([...routeFile.userPoints, ...routePoints], userPointStore.listRecords());
  }, [acceptsRoutes, routeFile, userPointStore]);

  const [route, setRoute] = useState(routes[0] ?? null);
  const [arePointsIncluded, setArePointsIncluded] = useState(true);
  const { newPoints } = pointSelection;
  const points = arePointsIncluded && newPoints.length <= MAX_IMPORTED_USER_POINT_COUNT ? newPoints : [];

  async function importSelection(): Promise<void> {
    const arePointsSaved = await importUserPoints(points);
    onClose();
    if (route && arePointsSaved) {
      routeDestination?.onImportRoute({
        ...route,
        waypoints: route.waypoints.map((point) => matchNavdbPoint(point, navdb)),
      });
    }
  }

  const submitLabel = t(`preview.submit.${route && routeDestination ? routeDestination.kind : 'userPoints'}`);
  const footer =
    progress === null ? (
      <Button
        variant="primary"
        label={submitLabel}
        isDisabled={!route && points.length === 0}
        onPress={() => void importSelection()}
      />
    ) : (
      <>
        <ProgressBar fraction={progress} accessibilityLabel={t('preview.saving')} />
        <Button label={t('preview.stop')} onPress={onClose} />
      </>
    );

  return (
    <Sheet title={t('preview.title')} subtitle={fileName} onClose={onClose} footer={footer}>
      <SkippedEntryCard entries={routeFile.skippedEntries} />
      {routes.length > 0 && <ImportedRouteList routes={routes} selectedRoute={route} onSelect={setRoute} />}
      <ImportedPointCard {...pointSelection} isIncluded={arePointsIncluded} onChange={setArePointsIncluded} />
    </Sheet>
  );
}
