import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorCode, isAccountError, isConnectionError } from '../../api/ApiError';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserScope } from '../../hooks/useUserScope';
import { describeApiError, SessionLostNotice, useSubscription } from '../account';
import { getRecordName } from './getRecordName';
import { requestSync, useSyncStatus } from './syncStatusStore';
import { useSyncCounts } from './useSyncCounts';

/** Renders a sibling notice for each sync problem that needs the user, and nothing otherwise. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const scope = useUserScope();
  const { openSyncConflicts } = useAppNavigation();
  const { isActive } = useSubscription();
  const { pendingCount, conflictCount } = useSyncCounts();
  const { error, pushFailures, skippedChanges } = useSyncStatus((status) => status);

  const [firstFailure] = pushFailures;
  const skipReason = skippedChanges.some(({ reason }) => reason === 'newerFormat') ? 'newerFormat' : 'unreadable';
  const isErrorShownElsewhere =
    isConnectionError(error) || isAccountError(error) || getApiErrorCode(error) === 'cancelled';

  return (
    <>
      <SessionLostNotice />
      {conflictCount > 0 && (
        <Notice
          tone="caution"
          icon={CloudAlert}
          title={t('notices.conflictTitle', { count: conflictCount })}
          message={t('notices.conflictMessage')}
          action={{ label: t('notices.review'), onPress: openSyncConflicts }}
        />
      )}
      {!isActive && pendingCount > 0 && (
        <Notice
          tone="info"
          icon={CloudUpload}
          title={t('notices.lapsedTitle', { count: pendingCount })}
          message={t('notices.lapsedMessage')}
        />
      )}
      {error !== null && !isErrorShownElsewhere && (
        <Notice
          tone="danger"
          title={t('notices.errorTitle')}
          message={describeApiError(error)}
          action={{ label: t('common:retry'), onPress: () => void requestSync(scope) }}
        />
      )}
      {firstFailure && (
        <Notice
          tone="danger"
          title={t('notices.pushFailedTitle', { count: pushFailures.length, name: getRecordName(scope, firstFailure) })}
          message={t(`notices.pushFailed.${firstFailure.reason}`)}
        />
      )}
      {skippedChanges.length > 0 && (
        <Notice
          tone="caution"
          title={t('notices.skippedTitle', { count: skippedChanges.length })}
          message={t(`notices.skipped.${skipReason}`)}
        />
      )}
    </>
  );
}
