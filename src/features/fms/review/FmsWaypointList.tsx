import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { colors, radii, spacing } from '../../../config/theme';
import type { FmsExport, FmsRoutePoint } from '../../../domain/fms/fmsExport';
import type { FmsReview } from '../../../domain/fms/reviewFmsExport';
import { useElementSize } from '../../../hooks/useElementSize';
import { FmsWaypointRow } from './FmsWaypointRow';

const MIN_POSITION_COLUMN_LIST_WIDTH = 560;

interface WaypointSection {
  readonly title: string;
  readonly isRoute: boolean;
  readonly data: readonly FmsRoutePoint[];
}

interface FmsWaypointListProps {
  readonly fmsExport: FmsExport;
  readonly review: FmsReview;
  /** Scrolls with the list, above the first section. */
  readonly children: ReactNode;
}

/** The waypoints under the identifiers that the unit will show. */
export function FmsWaypointList({ fmsExport, review, children }: FmsWaypointListProps): ReactElement {
  const { t } = useTranslation('fms');
  const { width, onLayout } = useElementSize();
  const sections = useMemo((): WaypointSection[] => {
    const { parts, offRouteWaypoints } = fmsExport;
    const total = parts.length;
    const routeSections = parts.map((data, partIndex) => ({
      title: total === 1 ? t('waypoints.flightPlan') : t('waypoints.part', { number: partIndex + 1, total }),
      isRoute: true,
      data,
    }));
    if (offRouteWaypoints.length === 0) return routeSections;
    const data = offRouteWaypoints.map((waypoint) => ({ waypoint, airway: null }));
    return [...routeSections, { title: t('waypoints.offRoute'), isRoute: false, data }];
  }, [fmsExport, t]);

  return (
    <SectionList<FmsRoutePoint, WaypointSection>
      sections={sections}
      keyExtractor={({ waypoint }, index) => `${index}:${waypoint.identifier}`}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderSectionHeader={({ section }) => <Card title={section.title} style={styles.sectionHeader} />}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      renderItem={({ item, index, section }) => (
        <FmsWaypointRow
          {...item}
          ordinal={section.isRoute ? index + 1 : null}
          review={review}
          hasPositionColumn={width >= MIN_POSITION_COLUMN_LIST_WIDTH}
        />
      )}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      onLayout={onLayout}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.sm },
  sectionHeader: { marginTop: spacing.sm, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  sectionFooter: {
    height: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
  },
});
