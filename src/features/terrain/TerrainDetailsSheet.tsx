import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/overlays/Sheet';
import { spacing } from '../../config/theme';
import { selectFirstLegs } from '../../domain/terrain/listTerrainLegs';
import { useFormatters } from '../../hooks/useFormatters';
import type { EditablePlan } from './ClearanceStatus';
import { EnteredAirspaceList } from './EnteredAirspaceList';
import { getRouteAnalysis } from './getRouteAnalysis';
import { LegClearanceCard } from './LegClearanceCard';
import { OverheadNotice } from './OverheadNotice';

interface TerrainDetailsSheetProps extends EditablePlan {
  readonly onClose: () => void;
}

function renderSectionTitle(title: string): ReactElement {
  return (
    <AppText variant="label" role="heading" style={styles.sectionTitle}>
      {title}
    </AppText>
  );
}

export function TerrainDetailsSheet({ plan, onEditMission, onClose }: TerrainDetailsSheetProps): ReactElement {
  const { t } = useTranslation('terrain');
  const { formatQuantity } = useFormatters();
  const analysis = getRouteAnalysis(plan);
  const { overheadNotes } = analysis.profile;
  const { settings, waypoints } = plan.mission;
  const subtitle = t('details.corridor', {
    halfWidth: formatQuantity('distance', settings.corridorHalfWidthNm),
    clearance: formatQuantity('altitude', settings.clearanceFt),
  });

  return (
    <Sheet title={t('details.title')} subtitle={subtitle} contentMode="fill" onClose={onClose}>
      <FlatList
        data={selectFirstLegs(analysis.profile.legs)}
        keyExtractor={({ leg }) => leg.actionId ?? leg.waypointId}
        renderItem={({ item }) => <LegClearanceCard profileLeg={item} waypoints={waypoints} />}
        indicatorStyle="white"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.section}>
            {renderSectionTitle(t('details.airspaceEntered'))}
            <EnteredAirspaceList analysis={analysis} />
            {renderSectionTitle(t('details.legs'))}
          </View>
        }
        ListFooterComponent={
          <View style={styles.section}>
            {overheadNotes.length > 0 && renderSectionTitle(t('details.overhead'))}
            {overheadNotes.map((note) => (
              <OverheadNotice
                key={note.waypointId + note.direction}
                plan={plan}
                note={note}
                onEditMission={onEditMission}
              />
            ))}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  section: { gap: spacing.sm },
  sectionTitle: { paddingHorizontal: 6, paddingTop: spacing.sm },
});
