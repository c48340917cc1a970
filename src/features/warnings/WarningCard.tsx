import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../config/theme';
import type { PlanWarning, WarningTarget } from '../../domain/plan/planWarning';
import { findRemedies } from '../../domain/plan/remedies/findRemedies';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissionEditor } from '../missionEditor';
import { RemedyButton } from './RemedyButton';
import { describeRemedy } from './text/describeRemedy';
import { describeWarning } from './text/describeWarning';
import { useOpenWarningCause } from './useOpenWarningCause';
import { getWarningTone } from './warningTones';

const SEVERITY_ICONS = { error: OctagonX, warning: TriangleAlert, caution: Info } as const;

interface WarningCardProps {
  readonly warning: PlanWarning;
  /** The screen that shows the card. A warning that is fixed there is not a link. */
  readonly currentTarget?: WarningTarget;
  /** Called before the card opens another screen. */
  readonly onNavigate?: () => void;
}

/** One warning of the open mission: a link to its cause, and a button for each remedy. */
export function WarningCard({ warning, currentTarget, onNavigate }: WarningCardProps): ReactElement {
  const { t } = useTranslation('warnings');
  const formatters = useFormatters();
  const { plan, isReadOnly } = useMissionEditor();
  const openWarningCause = useOpenWarningCause();
  const remedies = useMemo(() => (isReadOnly ? [] : findRemedies(plan, warning)), [isReadOnly, plan, warning]);

  const { title, detail } = describeWarning(warning, plan, formatters);
  const offers = remedies.map((remedy) => ({ remedy, ...describeRemedy(remedy, plan, formatters) }));
  const message = [detail, ...offers.flatMap(({ explanation }) => explanation ?? [])].join('\n');
  const tone = tones[getWarningTone(warning)];
  const Icon = SEVERITY_ICONS[warning.severity];
  const summary = (
    <>
      <Icon size={22} color={tone.foreground} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </>
  );

  function handlePress(): void {
    onNavigate?.();
    openWarningCause(warning);
  }

  return (
    <View style={[styles.card, { borderColor: tone.border }]}>
      {warning.target === currentTarget ? (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      ) : (
        <Touchable
          isRow
          accessibilityLabel={`${title}. ${message}`}
          accessibilityHint={t(`list.targets.${warning.target}`)}
          onPress={handlePress}
          style={styles.summary}
        >
          {summary}
          <ChevronRight size={18} color={colors.textSecondary} />
        </Touchable>
      )}
      {offers.length > 0 && (
        <View style={styles.remedies}>
          {offers.map(({ remedy, label }) => (
            <RemedyButton key={remedy.kind} remedy={remedy} label={label} onNavigate={onNavigate} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // The remedies wrap to a full-width row when less than flexBasis remains for the text.
  summary: {
    minHeight: sizes.touchTarget,
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 380,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  remedies: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
