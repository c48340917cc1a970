import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Helicopter from 'lucide-react-native/icons/helicopter';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import type { Formatters } from '../../../config/createFormatters';
import { colors, radii } from '../../../config/theme';
import { solveGeodesic } from '../../../domain/geodesy/geodesic';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { RoutePoint, WaypointKind } from '../../../domain/mission/mission';
import { isSite } from '../../../domain/navdb/navPoint';
import type { SearchResult } from '../../../domain/search/searchRoutePoints';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { useFormatters } from '../../../hooks/useFormatters';

const KIND_ICONS: Record<WaypointKind, LucideIcon> = {
  airport: Plane,
  heliport: Helicopter,
  userSite: MapPin,
  userPoint: MapPin,
  navaid: RadioTower,
  fix: Triangle,
  town: Building,
  position: Crosshair,
};

function describeResult(
  result: SearchResult,
  { formatPosition, formatQuantity, formatBearing }: Formatters,
  t: TFunction<['route', 'chart']>,
): { title: string; subtitle: string } {
  const { point } = result;
  switch (result.source) {
    case 'coordinates':
    case 'mirroredCoordinates':
      return { title: formatPosition(point), subtitle: t(`search.${result.source}`) };
    case 'userPoint':
      return { title: point.name, subtitle: t(point.kind === 'userSite' ? 'search.userSite' : 'search.userPoint') };
    case 'offset': {
      const { bearingDeg, bearingReference, distanceNm } = result.offset;
      const bearing = formatBearing(bearingDeg, bearingReference === 'true' ? 'T' : 'M');
      const distance = formatQuantity('distance', distanceNm);
      return {
        title: formatPosition(point),
        subtitle: t('search.offset', { name: result.origin.name, bearing, distance }),
      };
    }
    case 'navdb': {
      const { navPoint } = result;
      const kindName = navPoint.kind === 'navaid' ? navPoint.type : t(`chart:kinds.${navPoint.kind}`);
      const details = [point.description && point.name, kindName, isSite(navPoint) && navPoint.municipality];
      return { title: navPoint.name, subtitle: joinPhrases(details) };
    }
  }
}

export interface PointSelectionProps {
  readonly onSelect: (point: RoutePoint) => void;
  /** Adds a second button to each result. */
  readonly onInsertEnRoute?: (point: RoutePoint) => void;
}

interface SearchResultRowProps extends PointSelectionProps {
  readonly result: SearchResult;
  readonly near: LatLon;
}

export function SearchResultRow({ result, near, onSelect, onInsertEnRoute }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation(['route', 'chart']);
  const formatters = useFormatters();
  const { point } = result;
  const { title, subtitle } = describeResult(result, formatters, t);
  const distance = formatters.formatQuantity('distance', solveGeodesic(near, point).distanceNm, { decimals: 0 });

  return (
    <View style={styles.row}>
      <ListRow
        icon={KIND_ICONS[point.kind]}
        title={title}
        subtitle={subtitle}
        trailing={<AppText variant="secondary">{distance}</AppText>}
        onPress={() => onSelect(point)}
        style={styles.mainButton}
      />
      {onInsertEnRoute && (
        <Button
          label={t('search.via')}
          variant="plain"
          accessibilityLabel={t('search.insert', { name: title })}
          onPress={() => onInsertEnRoute(point)}
          style={styles.insertButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card, backgroundColor: colors.card },
  mainButton: { flex: 1 },
  insertButton: { borderRadius: 0, borderLeftWidth: 1, borderLeftColor: colors.outline },
});
