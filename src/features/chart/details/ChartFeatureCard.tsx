import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/layout/Panel';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../config/theme';
import type { RoutePoint } from '../../../domain/mission/mission';
import { convertNavPointToRoutePoint } from '../../../domain/navdb/convertNavPointToRoutePoint';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ChartFeature } from '../chartFeature';
import { describeChartFeature } from './describeChartFeature';
import { DetailTable } from './DetailTable';
import { useFeatureHighlight } from './useFeatureHighlight';

interface ChartFeatureCardProps {
  /** The first is shown, and the others are listed below it. */
  readonly features: readonly ChartFeature[];
  readonly onClose: () => void;
  /** Returns the buttons for a site, navaid, fix or town. */
  readonly renderActions?: (point: RoutePoint) => ReactNode;
  readonly size?: 'regular' | 'flight';
  readonly style?: StyleProp<ViewStyle>;
}

/** The details of what a tap hit. The card shrinks to the height of its parent and then scrolls. */
export function ChartFeatureCard({
  features,
  onClose,
  renderActions,
  size,
  style,
}: ChartFeatureCardProps): ReactElement | null {
  const { t } = useTranslation(['chart', 'common']);
  const formatters = useFormatters();
  const [chosenFeature, setChosenFeature] = useState<ChartFeature | null>(null);
  const feature = features.find((candidate) => candidate === chosenFeature) ?? features[0];
  useFeatureHighlight(feature);
  useBackHandler(onClose);
  if (!feature) return null;

  const { title, subtitle, sections } = describeChartFeature(feature, formatters);
  const otherFeatures = features.filter(({ id }) => id !== feature.id);
  const actions = feature.kind === 'point' && renderActions?.(convertNavPointToRoutePoint(feature.point));
  return (
    <Panel role="region" aria-label={title} style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        <IconButton icon={X} size={size} accessibilityLabel={t('common:close')} onPress={onClose} />
      </View>
      <ScrollView key={feature.id} style={styles.scroll} contentContainerStyle={styles.content}>
        {sections.map((section) => (
          <DetailTable key={section.title} {...section} />
        ))}
        {otherFeatures.length > 0 && (
          <AppText variant="label" style={styles.listTitle}>
            {t('details.alsoHere')}
          </AppText>
        )}
        {otherFeatures.map((otherFeature) => {
          const description = describeChartFeature(otherFeature, formatters);
          return (
            <ListRow
              key={otherFeature.id}
              title={description.title}
              subtitle={description.subtitle}
              hasChevron
              onPress={() => setChosenFeature(otherFeature)}
            />
          );
        })}
      </ScrollView>
      {actions && <View style={styles.content}>{actions}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { width: 348, maxWidth: '100%', maxHeight: 460, flexShrink: 1, gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 18, paddingRight: spacing.md },
  titles: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  listTitle: { marginTop: spacing.xs, marginLeft: 6 },
});
