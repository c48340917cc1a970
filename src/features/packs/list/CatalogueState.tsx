import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { describeApiError } from '../../account';
import type { PackListing } from './usePackListing';

/** Explains why the list is empty or incomplete: as a notice above installed packs, else filling the panel. */
export function CatalogueState({ listing }: { readonly listing: PackListing }): ReactElement | null {
  const { t } = useTranslation(['packs', 'common']);
  const { isOnline, isLoading, catalogueError, hasUnfinishedDownloads, reloadCatalogue } = listing;
  const isEmpty = listing.regions.length === 0;
  if (isLoading) return null;

  if (!isOnline) {
    const message = t(isEmpty ? 'offline.emptyMessage' : 'offline.message');
    const props = { icon: WifiOff, message: hasUnfinishedDownloads ? t('offline.stopped') : message };
    return isEmpty ? (
      <EmptyState {...props} title={t('common:needsConnection')} />
    ) : (
      <Notice {...props} tone="neutral" title={t('offline.title')} />
    );
  }
  if (catalogueError) {
    const State = isEmpty ? EmptyState : Notice;
    return (
      <State
        icon={CloudAlert}
        tone="caution"
        title={t('catalogueFailed')}
        message={describeApiError(catalogueError)}
        action={{ label: t('common:retry'), onPress: reloadCatalogue }}
      />
    );
  }
  if (!isEmpty) return null;
  return (
    <EmptyState
      icon={MapIcon}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: reloadCatalogue }}
    />
  );
}
