import Satellite from 'lucide-react-native/icons/satellite';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { StatusPill } from '../../../components/StatusPill';
import { colors, spacing, type Tone } from '../../../config/theme';
import type { PositionSourceKind } from '../../../domain/position/positionFix';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useServices } from '../../../hooks/useServices';
import type { LinkStatus } from '../../../services/position/PositionSource';
import { type PositionState, selectCurrentOwnship, usePosition, usePositionUpdates } from './positionStore';
import { selectLocationProblem } from './selectLocationProblem';

type SourceStatus = LinkStatus | 'inUse' | 'standby';

const STATUS_TONES: Record<SourceStatus, Tone> = {
  inUse: 'success',
  standby: 'info',
  connecting: 'neutral',
  open: 'neutral',
  receivingData: 'caution',
  failed: 'caution',
  permissionDenied: 'caution',
  locationOff: 'caution',
  inaccurate: 'caution',
};

function selectSourceStatus(
  { ownship, quality, linkStatuses }: PositionState,
  source: PositionSourceKind,
): SourceStatus {
  const linkStatus = linkStatuses[source] ?? 'connecting';
  if (quality !== 'live') return linkStatus;
  if (ownship?.source === source) return 'inUse';
  return source === 'tablet' && linkStatus === 'receivingData' ? 'standby' : linkStatus;
}

function SourceStatusRow({ source }: { readonly source: PositionSourceKind }): ReactElement {
  const { t } = useTranslation('flight');
  const status = usePosition((state) => selectSourceStatus(state, source));
  const Icon = source === 'onboard' ? Satellite : Tablet;
  const [name, statusLabel] = [t(`source.${source}`), t(`settings.statuses.${status}`)];
  return (
    <View accessible role="status" aria-label={`${name}: ${statusLabel}`} style={styles.row}>
      <Icon size={20} color={colors.textSecondary} />
      <AppText variant="strong" style={styles.name}>
        {name}
      </AppText>
      <StatusPill label={statusLabel} tone={STATUS_TONES[status]} />
    </View>
  );
}

function CurrentPosition(): ReactElement | null {
  const { formatPosition, formatQuantity } = useFormatters();
  const ownship = usePosition(selectCurrentOwnship);
  return (
    ownship && (
      <AppText variant="secondary">{`${formatPosition(ownship)} · ${formatQuantity('altitude', ownship.altFt)}`}</AppText>
    )
  );
}

/** The live state of each source. The sources run while the screen is focused. */
export function SourceStatusList({ hasOnboardSource }: { readonly hasOnboardSource: boolean }): ReactElement {
  const { t } = useTranslation('flight');
  const { positionSources } = useServices();
  const isFocused = useIsScreenFocused();
  const locationProblem = usePosition(selectLocationProblem);
  usePositionUpdates(isFocused);

  return (
    <>
      {hasOnboardSource && <SourceStatusRow source="onboard" />}
      <SourceStatusRow source="tablet" />
      {isFocused && <CurrentPosition />}
      {locationProblem && (
        <Notice
          tone="caution"
          title={t(`banners.${locationProblem}`)}
          message={t('banners.onboardOnly')}
          action={{
            label: t('settings.openSystemSettings'),
            onPress: () => void positionSources.openLocationSettings(),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
