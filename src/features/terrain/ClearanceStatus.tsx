import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, sizes } from '../../config/theme';
import type { Mission } from '../../domain/mission/mission';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { computeCruiseClearanceFt } from '../../domain/terrain/sampleProfile';
import { raiseToSafeAltitude } from '../../domain/mission/profileEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { getRouteAnalysis } from './getRouteAnalysis';

export interface EditablePlan {
  readonly plan: MissionPlan;
  /** Null when the mission is read-only. */
  readonly onEditMission: ((edit: (mission: Mission) => Mission) => void) | null;
}

interface ClearanceStatusProps extends EditablePlan {
  readonly isLoading: boolean;
  readonly isCompact: boolean;
}

export function ClearanceStatus({ plan, isLoading, isCompact, onEditMission }: ClearanceStatusProps): ReactElement {
  const { t } = useTranslation('terrain');
  const { formatQuantity } = useFormatters();
  const { profile, warnings } = getRouteAnalysis(plan);
  const conflicts = warnings.filter((warning) => warning.kind === 'belowSafeAltitude');
  const clearanceFt = computeCruiseClearanceFt(profile);

  if (isLoading) return <StatusPill label={t('checking')} />;
  if (conflicts.length > 0 && onEditMission) {
    return (
      <Touchable
        accessibilityLabel={t('raiseToSafeAltitude')}
        onPress={() => onEditMission((mission) => conflicts.reduce(raiseToSafeAltitude, mission))}
        style={styles.button}
      >
        <StatusPill tone="danger" icon={ArrowUpToLine} label={t('raiseToSafeAltitude')} style={styles.buttonPill} />
      </Touchable>
    );
  }
  if (conflicts.length > 0) return <StatusPill tone="danger" icon={TriangleAlert} label={t('belowSafeAltitude')} />;
  if (clearanceFt === null || warnings.some(({ kind }) => kind === 'noTerrainData')) {
    return <StatusPill icon={CircleDashed} label={t('noTerrainData')} />;
  }
  const height = formatQuantity('altitude', clearanceFt, { rounding: 'down' });
  return (
    <StatusPill tone="success" icon={Check} label={t(isCompact ? 'shortClearance' : 'cruiseClearance', { height })} />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  buttonPill: { paddingVertical: 6, borderWidth: 1, borderColor: colors.danger },
});
