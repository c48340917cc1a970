import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PathThumbnail } from '../../components/PathThumbnail';
import { colors, spacing } from '../../config/theme';
import { solveGeodesic } from '../../domain/geodesy/geodesic';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { NamedRoute } from '../../formats/routeFile/routeFile';
import { useFormatters } from '../../hooks/useFormatters';
import { PagedItems } from './PagedItems';

const INITIAL_ROUTE_COUNT = 5;

function computePathLengthNm(path: readonly LatLon[]): number {
  return path.reduce((sumNm, to, index) => sumNm + solveGeodesic(path[index - 1] ?? to, to).distanceNm, 0);
}

interface ImportedRouteRowProps {
  readonly route: NamedRoute;
  readonly isSelected: boolean;
  readonly onSelect: (route: NamedRoute | null) => void;
}

const ImportedRouteRow = memo(function ImportedRouteRow({
  route,
  isSelected,
  onSelect,
}: ImportedRouteRowProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { formatQuantity } = useFormatters();
  const { name, waypoints } = route;
  const length = formatQuantity('distance', computePathLengthNm(waypoints));
  return (
    <ListRow
      icon={isSelected ? CircleCheck : Circle}
      tone={isSelected ? 'success' : 'neutral'}
      title={name}
      subtitle={`${waypoints[0]?.name} → ${waypoints.at(-1)?.name}\n${t('preview.waypointCount', { count: waypoints.length })} · ${length}`}
      trailing={<PathThumbnail path={waypoints} size={52} color={colors.routeOnDark} />}
      isSelected={isSelected}
      onPress={() => onSelect(isSelected ? null : route)}
    />
  );
});

interface ImportedRouteListProps extends Pick<ImportedRouteRowProps, 'onSelect'> {
  readonly routes: readonly NamedRoute[];
  readonly selectedRoute: NamedRoute | null;
}

export function ImportedRouteList({ routes, selectedRoute, onSelect }: ImportedRouteListProps): ReactElement {
  const { t } = useTranslation('importExport');
  return (
    <View style={styles.list}>
      <AppText variant="label" role="heading" style={styles.title}>
        {t('preview.routes', { count: routes.length })}
      </AppText>
      <PagedItems
        items={routes}
        initialCount={INITIAL_ROUTE_COUNT}
        renderItem={(route, index) => (
          <ImportedRouteRow key={index} route={route} isSelected={route === selectedRoute} onSelect={onSelect} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  title: { paddingHorizontal: spacing.xs },
});
