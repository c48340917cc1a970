import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../config/theme';
import { computeMagneticBearingDeg } from '../../../domain/position/magneticBearing';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { MS_PER_HOUR } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { usePanelActions } from '../panels/panelStore';
import { useFlight } from '../state/flightStore';
import { Instrument } from './Instrument';

/** Names the end of the active leg, and opens the route. */
export function TargetButton({ style }: { readonly style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('flight');
  const { formatBearing } = useFormatters();
  const nowMs = useNow(MS_PER_HOUR);
  const { openPanel } = usePanelActions();
  const { active, flight } = useFlight((context) => context);
  const openRoute = (): void => openPanel({ kind: flight.mission ? 'route' : 'missions' });

  if (!active) {
    return (
      <Touchable
        accessibilityLabel={t('instruments.chooseMission')}
        onPress={() => openPanel({ kind: 'missions' })}
        style={[styles.button, style]}
      >
        <AppText variant="label" numberOfLines={1}>
          {t('instruments.noMission')}
        </AppText>
        <View style={styles.choiceRow}>
          <AppText variant="heading" color={colors.accent} numberOfLines={1} style={styles.choice}>
            {t('instruments.chooseMission')}
          </AppText>
          <ChevronDown size={18} color={colors.accent} />
        </View>
      </Touchable>
    );
  }

  const { name, description, pattern } = active.leg;
  const enRouteKey = flight.guidance.diversion || flight.guidance.direct ? 'directTo' : 'next';
  const mode = t(`instruments.${active.hasArrived ? 'at' : enRouteKey}`);
  const nextCourseDeg = computeMagneticBearingDeg(active.nextLeg?.courseTrueDeg ?? null, active.leg.to, nowMs);
  const nextCourse = active.nextLeg && t('instruments.thenCourse', { course: formatBearing(nextCourseDeg, 'M') });
  const labelParts = pattern ? [t('instruments.searchLeg', pattern), nextCourse] : [mode, description];
  const label = joinPhrases(labelParts);
  return (
    <Touchable
      accessibilityLabel={`${label}: ${name}`}
      accessibilityHint={t('instruments.openRoute')}
      onPress={openRoute}
      style={[styles.button, style]}
    >
      <View aria-hidden>
        <Instrument label={label} value={name} color={colors.routeOnDark} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.flightTouchTarget, justifyContent: 'center' },
  choiceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  choice: { flexShrink: 1 },
});
