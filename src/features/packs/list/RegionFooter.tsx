import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { spacing } from '../../../config/theme';
import type { DownloadAction, RegionListing } from '../../../domain/packs/regionListing';
import { useDownloadCommands } from '../downloads/usePackDownloads';
import { formatByteCount, sumPackBytes } from '../packFormatters';
import { ACTION_ICONS } from './PackRow';

/** The region's button performs the first of these that any of its packs offers. */
const ACTION_PRECEDENCE: readonly DownloadAction[] = ['resume', 'update', 'download'];

interface RegionFooterProps {
  readonly listing: RegionListing;
  readonly isPrimary: boolean;
}

/** The reason why a download stopped, and the buttons that act on the whole region. */
export function RegionFooter({ listing: { region, packs }, isPrimary }: RegionFooterProps): ReactElement | null {
  const { t } = useTranslation(['packs', 'common']);
  const { startDownloads, cancelDownloads } = useDownloadCommands();
  const downloads = packs.flatMap(({ download }) => download ?? []);
  const failure = downloads.find((download) => download.failure !== null)?.failure;
  const action = ACTION_PRECEDENCE.find((candidate) => packs.some(({ offer }) => offer?.action === candidate));
  const offers = packs.flatMap(({ offer }) => (offer && offer.action === action ? offer : []));
  if (!action && downloads.length === 0) return null;

  const { name } = region;
  const size = formatByteCount(sumPackBytes(offers.map(({ pack }) => pack)));
  return (
    <View style={styles.footer}>
      {failure && (
        <AppText variant="secondary" tone="caution" role="alert">
          {t(`failures.${failure}`)}
        </AppText>
      )}
      <Columns gap={spacing.sm}>
        {downloads.length > 0 && (
          <Button
            label={t('common:cancel')}
            accessibilityLabel={t('cancelDownload', { name })}
            onPress={() => cancelDownloads(downloads)}
          />
        )}
        {action && (
          <Button
            variant={isPrimary ? 'primary' : 'secondary'}
            icon={ACTION_ICONS[action]}
            label={
              action === 'resume' ? t('actions.resume') : t('actionWithSize', { action: t(`actions.${action}`), size })
            }
            accessibilityLabel={t('actionOnName', { action: t(`actions.${action}`), name })}
            onPress={() => startDownloads(offers)}
          />
        )}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
