import BellOff from 'lucide-react-native/icons/bell-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { NotCurrentBanner } from '../../packs';
import { WeatherOverlay } from '../../weather';
import { SourcePill } from '../instruments/SourcePill';
import { SceneCountdown, SchedulePill } from '../instruments/timingInstruments';
import { useFlightLayout } from '../layout/useFlightLayout';
import { selectCurrentOwnship, useHasPosition, usePosition } from '../position/positionStore';
import { useLiveTrace } from '../recording/recordingStore';
import { useFlightSettings } from '../state/flightSettingsStore';
import { useFlight } from '../state/flightStore';
import { Banner } from './Banner';
import { GuidanceButtons } from './GuidanceButtons';
import { HazardBanner } from './HazardBanner';
import { MapPill } from './MapPill';
import { MessageBanner } from './MessageBanner';
import { MissionChangedBanner } from './MissionChangedBanner';
import { PositionBanner } from './PositionBanner';

interface FlightBannersProps {
  /** A card or sheet covers part of the map. A phone then hides the pills, which would cover ownship. */
  readonly isMapCovered: boolean;
}

/** The controls come first, so that a banner that appears or leaves never moves them. */
export function FlightBanners({ isMapCovered }: FlightBannersProps): ReactElement {
  const { t } = useTranslation('flight');
  const { isPortrait, isNarrow, isShort } = useFlightLayout();
  const { isMuted } = useFlightSettings();
  const plan = useFlight((context) => context.plan);
  const hasPosition = useHasPosition();
  const isAltitudeUnknown = usePosition((state) => selectCurrentOwnship(state)?.altFt === null);
  const isWriteFailing = useLiveTrace((state) => state.isWriteFailing);

  // On a phone the pills wrap, so they go below the banners, which a sheet would otherwise hide.
  const isPhone = isNarrow || isShort;
  const pills = (
    <View style={[styles.row, styles.pills, !isPhone && styles.inlinePills, isPhone && isMapCovered && styles.hidden]}>
      {!isPortrait && <SourcePill isOnMap />}
      <SchedulePill />
      {isMuted && <MapPill icon={BellOff} tone="caution" label={t('banners.muted')} />}
      {isAltitudeUnknown && <MapPill icon={Mountain} tone="caution" label={t('banners.noAltitude')} />}
      {plan && <WeatherOverlay plan={plan} size="flight" />}
      <View style={styles.shrinkable}>
        <NotCurrentBanner isStatic />
      </View>
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <GuidanceButtons />
        <SceneCountdown />
        {!isPhone && pills}
      </View>
      {hasPosition ? <HazardBanner /> : <PositionBanner />}
      {isWriteFailing && (
        <Banner
          tone="danger"
          icon={HardDrive}
          title={t('banners.writeFailed')}
          detail={t('banners.writeFailedDetail')}
        />
      )}
      <MessageBanner />
      <MissionChangedBanner />
      {isPhone && pills}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  shrinkable: { flexShrink: 1 },
  // Hidden rather than unmounted, because the weather pill owns a map layer.
  hidden: { display: 'none' },
  pills: { alignItems: 'center' },
  inlinePills: { flex: 1, alignSelf: 'center' },
});
