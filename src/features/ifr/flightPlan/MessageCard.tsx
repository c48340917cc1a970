import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ValueTile } from '../../../components/ValueTile';
import { colors, radii, spacing } from '../../../config/theme';
import { parseElapsedTimeMin } from '../../../formats/icao/icaoFields';
import type { PreparedFlightPlan } from '../../../formats/icao/prepareFlightPlan';
import { useFormatters } from '../../../hooks/useFormatters';

/** The message's own line breaks within an item would wrap twice in a narrow panel. */
const CONTINUATION_BREAK = /\n(?!-)/g;

export function MessageCard({ flightPlan }: { readonly flightPlan: PreparedFlightPlan }): ReactElement {
  const { t } = useTranslation('ifr');
  const { formatDuration } = useFormatters();
  const { message, messageText, supplementaryText, enduranceMin, personCount } = flightPlan;
  return (
    <Card>
      <View style={styles.figures}>
        <ValueTile label={t('flightPlan.totalTime')} value={formatDuration(parseElapsedTimeMin(message.totalTime))} />
        <ValueTile label={t('flightPlan.endurance')} value={formatDuration(enduranceMin)} />
        <ValueTile label={t('flightPlan.persons')} value={String(personCount)} />
      </View>
      <View style={styles.textBlock}>
        <AppText selectable style={styles.monospace}>
          {messageText.replace(CONTINUATION_BREAK, ' ')}
        </AppText>
        <View style={styles.supplementary}>
          <AppText variant="label">{t('flightPlan.supplementary')}</AppText>
          <AppText selectable style={styles.monospace}>
            {supplementaryText}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  textBlock: { gap: 10, padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  supplementary: { gap: 2, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.outline },
  monospace: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13 },
});
