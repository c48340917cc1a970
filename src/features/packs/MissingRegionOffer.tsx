import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { isWorldwideBox } from '../../domain/geodesy/boxIntersection';
import type { LatLon } from '../../domain/geodesy/latLon';
import { findCoverageGaps, findNeededPacks } from '../../domain/packs/routeCoverage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { DownloadProgress } from './downloads/DownloadProgress';
import { useDownloadCommands, usePackDownloads } from './downloads/usePackDownloads';
import { usePublishedPacks } from './downloads/usePublishedPacks';
import { useArePacksLoaded, useInstalledPacks } from './library/usePackLibrary';
import { formatByteCount, sumPackBytes } from './packFormatters';

interface MissingRegionOfferProps {
  /** The route's waypoints, in order. */
  readonly positions: readonly LatLon[];
  readonly style?: StyleProp<ViewStyle>;
}

/** Offers the region that a route needs, and shows its download. Renders nothing when no published region would help. */
export function MissingRegionOffer({ positions, style }: MissingRegionOfferProps): ReactElement | null {
  const { t } = useTranslation(['packs', 'common']);
  const isOnline = useIsOnline();
  const arePacksLoaded = useArePacksLoaded();
  const installedPacks = useInstalledPacks();
  const allDownloads = usePackDownloads();
  const { startDownloads, cancelDownloads } = useDownloadCommands();
  const gaps = useMemo(
    () => (arePacksLoaded ? findCoverageGaps(positions, installedPacks) : []),
    [arePacksLoaded, positions, installedPacks],
  );
  const { data: publishedPacks } = usePublishedPacks({ isEnabled: gaps.length > 0 });
  const neededPacks = useMemo(
    () => findNeededPacks(gaps, publishedPacks ?? [], installedPacks),
    [gaps, publishedPacks, installedPacks],
  );
  const region = neededPacks[0]?.region;
  if (!region) return null;

  const { name } = region;
  const downloads = allDownloads.filter((download) => download.region.id === region.id);
  if (downloads.some(({ failure }) => failure === null)) {
    return (
      <Card style={[styles.downloadCard, style]}>
        <View style={styles.progress}>
          <AppText variant="strong">{t('offer.downloading', { name })}</AppText>
          <DownloadProgress name={name} downloads={downloads} />
        </View>
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('cancelDownload', { name })}
          onPress={() => cancelDownloads(downloads)}
        />
      </Card>
    );
  }

  const isWorld = isWorldwideBox(region.bounds);
  const failure = downloads[0]?.failure;
  const action = t(failure ? 'actions.resume' : 'actions.download');
  const size = formatByteCount(sumPackBytes(neededPacks.map(({ pack }) => pack)));
  return (
    <Notice
      tone={failure ? 'caution' : 'info'}
      icon={MapIcon}
      title={isWorld ? t('offer.worldTitle') : t('offer.title', { name })}
      message={failure ? t(`failures.${failure}`) : t(isWorld ? 'offer.worldMessage' : 'offer.message')}
      action={{
        icon: Download,
        label: isOnline ? t('actionWithSize', { action, size }) : t('common:needsConnection'),
        accessibilityLabel: t('actionOnName', { action, name }),
        isDisabled: !isOnline,
        onPress: () => startDownloads(neededPacks),
      }}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  downloadCard: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1 },
});
