import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, spacing } from '../../../config/theme';
import type { PackDownload } from '../../../domain/packs/packDownload';
import { formatByteCount, sumPackBytes } from '../packFormatters';

interface DownloadProgressProps {
  readonly name: string;
  readonly downloads: readonly PackDownload[];
}

export function DownloadProgress({ name, downloads }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('packs');
  const totalBytes = sumPackBytes(downloads.map(({ pack }) => pack));
  const downloadedBytes = downloads.reduce((byteCount, download) => byteCount + download.downloadedBytes, 0);
  const isActive = downloads.some(({ failure }) => failure === null);
  return (
    <View style={styles.progress}>
      <ProgressBar
        fraction={downloadedBytes / totalBytes}
        accessibilityLabel={name}
        color={isActive ? colors.accent : colors.textSecondary}
      />
      <AppText variant="secondary">
        {isActive && downloadedBytes === 0
          ? t('waiting')
          : t('progress', { downloaded: formatByteCount(downloadedBytes), total: formatByteCount(totalBytes) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingTop: spacing.xs },
});
