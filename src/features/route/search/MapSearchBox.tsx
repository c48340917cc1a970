import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/layout/Panel';
import { Touchable } from '../../../components/Touchable';
import { colors, fontFamilies, radii, spacing } from '../../../config/theme';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useMissionEditor } from '../../missionEditor';
import type { RouteToolProps } from '../routeTool';
import { PointSearchField } from './PointSearchField';
import { SearchResultList } from './SearchResultList';
import { usePointSearch } from './usePointSearch';
import { useWaypointSearchActions } from './useWaypointSearchActions';

/** The search box on the map, while it is closed. */
export function MapSearchButton({ onOpenTool }: RouteToolProps): ReactElement {
  const { t } = useTranslation('route');
  return (
    <Panel style={styles.closedPanel}>
      <Touchable
        isRow
        accessibilityLabel={t('map.search')}
        onPress={() => onOpenTool({ kind: 'search', waypointId: null })}
        style={styles.closedRow}
      >
        <Search size={18} color={colors.textSecondary} />
        <AppText tone="neutral" numberOfLines={1} style={styles.placeholder}>
          {t('search.placeholder')}
        </AppText>
      </Touchable>
    </Panel>
  );
}

/** The open search box, with its results below it. It covers `MapSearchButton`. */
export function MapSearchBox({ onOpenTool }: RouteToolProps): ReactElement {
  const { t } = useTranslation();
  const search = usePointSearch(useMissionEditor().storedMission.waypoints.at(-1));
  const searchActions = useWaypointSearchActions(null, onOpenTool);
  useBackHandler(() => onOpenTool(null));

  return (
    <Panel style={styles.openPanel}>
      <View style={styles.fieldRow}>
        <PointSearchField autoFocus search={search} onSelect={searchActions.onSelect} style={styles.field} />
        <IconButton icon={ChevronUp} variant="plain" accessibilityLabel={t('close')} onPress={() => onOpenTool(null)} />
      </View>
      <View style={styles.results}>
        <SearchResultList search={search} {...searchActions} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  closedPanel: { width: 300, maxWidth: '100%', borderRadius: radii.pill },
  closedRow: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 15 },
  placeholder: { flex: 1, fontFamily: fontFamilies.medium, fontSize: 15 },
  openPanel: { position: 'absolute', top: 0, left: 0, width: 400, maxWidth: '100%', maxHeight: '100%' },
  fieldRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  results: { maxHeight: 420, flexShrink: 1 },
  field: { flex: 1, backgroundColor: colors.transparent },
});
