import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { colors, sizes, spacing } from '../../../config/theme';
import { timeFormatters } from '../../../config/timeFormatters';
import { computePackSizeBytes, isPackExpired, type PackKind } from '../../../domain/packs/dataPack';
import type { DataPack, DownloadAction } from '../../../domain/packs/regionListing';
import { DownloadProgress } from '../downloads/DownloadProgress';
import { useDownloadCommands } from '../downloads/usePackDownloads';
import { formatByteCount, formatPackVersion } from '../packFormatters';
import type { PackDeletion } from './DeletePacksDialog';

const KIND_ICONS: Readonly<Record<PackKind, LucideIcon>> = { navdb: RadioTower, map: MapIcon, elevation: Mountain };
export const ACTION_ICONS: Readonly<Record<DownloadAction, LucideIcon>> = {
  download: Download,
  resume: Download,
  update: RefreshCw,
};

interface PackRowProps {
  readonly regionName: string;
  readonly pack: DataPack;
  readonly nowMs: number;
  readonly onDelete: (deletion: PackDeletion) => void;
}

export function PackRow({ regionName, pack, nowMs, onDelete }: PackRowProps): ReactElement {
  const { t } = useTranslation('packs');
  const { startDownloads, cancelDownloads } = useDownloadCommands();
  const { download, offer } = pack;
  const KindIcon = KIND_ICONS[pack.kind];
  const kind = t(`kinds.${pack.kind}`);
  const name = t('packName', { region: regionName, kind });
  const isExpired = isPackExpired(pack, nowMs);
  const summary = [
    formatPackVersion(pack),
    formatByteCount(computePackSizeBytes(pack)),
    ...(pack.expiresAt === null ? [t('expiry.none')] : []),
  ];

  return (
    <View style={styles.row}>
      <KindIcon size={18} color={pack.isOnDevice ? colors.textPrimary : colors.textSecondary} />
      <View style={styles.text}>
        <AppText variant="strong">{kind}</AppText>
        <AppText variant="secondary">{summary.join(' · ')}</AppText>
        {pack.expiresAt !== null && (
          <AppText variant="secondary" tone={isExpired ? 'caution' : 'neutral'}>
            {t(isExpired ? 'expiry.expired' : 'expiry.valid', { date: timeFormatters.formatDate(pack.expiresAt) })}
          </AppText>
        )}
        {offer?.action === 'update' && (
          <AppText variant="secondary" tone="info">
            {offer.pack.version === pack.version
              ? t('newRevision')
              : t('newVersion', { version: formatPackVersion(offer.pack) })}
          </AppText>
        )}
        {pack.isDamaged && (
          <AppText variant="secondary" tone="danger">
            {t('damaged')}
          </AppText>
        )}
        {download && <DownloadProgress name={name} downloads={[download]} />}
      </View>
      {offer && (
        <IconButton
          icon={ACTION_ICONS[offer.action]}
          variant="plain"
          accessibilityLabel={t('actionOnName', { action: t(`actions.${offer.action}`), name })}
          onPress={() => startDownloads([offer])}
        />
      )}
      {download && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('cancelDownload', { name })}
          onPress={() => cancelDownloads([download])}
        />
      )}
      {pack.isOnDevice && !download && (
        <IconButton
          icon={Trash}
          variant="plain"
          color={colors.textSecondary}
          accessibilityLabel={t('deleteName', { name })}
          onPress={() => onDelete({ name, packs: [pack] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  text: { flex: 1, paddingLeft: spacing.md },
});
