import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { spacing } from '../../config/theme';
import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { hasUnacknowledgedWarning } from '../../domain/plan/planReadiness';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMissionEditor } from '../missionEditor';
import { AcknowledgementSheet } from './AcknowledgementSheet';
import { useMarkPlanned } from './useMarkPlanned';
import { WarningsSheet } from './WarningsSheet';

/** Counts the entries of the highest severity that the plan has. */
function useSummaryButtonProps(): Omit<ButtonProps, 'onPress'> {
  const { t } = useTranslation('warnings');
  const { plan, isPlanLoading } = useMissionEditor();
  const severity = plan.warnings[0]?.severity;
  // Before the first terrain result the count would omit the terrain and hover warnings.
  if (isPlanLoading && (!severity || plan.terrain === null)) return { label: t('status.checking') };
  if (!severity) return { label: t('status.allClear'), icon: Check, variant: 'success' };

  const count = plan.warnings.filter((warning) => warning.severity === severity).length;
  return {
    label: t(`status.${severity}`, { count }),
    icon: TriangleAlert,
    variant: severity === 'caution' ? 'caution' : 'danger',
  };
}

interface MissionStatusActionsProps {
  readonly isStretched?: boolean;
  /** False beside content that has a primary action of its own. */
  readonly isPrimary?: boolean;
}

/** The warning count, and "Mark planned" for a draft or "Fly" for a planned mission. Hidden without a route. */
export function MissionStatusActions({
  isStretched = false,
  isPrimary = true,
}: MissionStatusActionsProps): ReactElement | null {
  const { t } = useTranslation('warnings');
  const { storedMission, plan, isReadOnly } = useMissionEditor();
  const { openFlight } = useAppNavigation();
  const { readiness, markPlanned } = useMarkPlanned();
  const summaryButtonProps = useSummaryButtonProps();
  const [openSheet, setOpenSheet] = useState<'warnings' | 'acknowledgement' | null>(null);
  if (plan.rows.length < MIN_WAYPOINT_COUNT) return null;

  const canMarkPlanned = storedMission.status === 'draft' && !isReadOnly;
  const isPlanned = storedMission.status === 'planned';
  const actionVariant = isPrimary ? 'primary' : 'secondary';
  const stretchedStyle = isStretched && styles.stretched;

  function handleSummaryPress(): void {
    const needsNewAcknowledgement = isPlanned && !isReadOnly && hasUnacknowledgedWarning(storedMission, plan.warnings);
    setOpenSheet(needsNewAcknowledgement ? 'acknowledgement' : 'warnings');
  }

  function handleMarkPlannedPress(): void {
    if (readiness === 'ready') markPlanned?.();
    else setOpenSheet('acknowledgement');
  }

  return (
    <View style={styles.row}>
      <Button
        {...summaryButtonProps}
        onPress={handleSummaryPress}
        style={!canMarkPlanned && !isPlanned && stretchedStyle}
      />
      {canMarkPlanned && (
        <Button
          variant={actionVariant}
          label={t('status.markPlanned')}
          onPress={handleMarkPlannedPress}
          style={stretchedStyle}
        />
      )}
      {isPlanned && (
        <Button
          variant={actionVariant}
          icon={Navigation}
          label={t('status.fly')}
          onPress={() => openFlight(storedMission.id)}
          style={stretchedStyle}
        />
      )}
      {openSheet === 'warnings' && <WarningsSheet title={t('list.title')} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'acknowledgement' && <AcknowledgementSheet onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stretched: { flex: 1 },
});
