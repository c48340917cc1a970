import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isConnectionError } from '../../../api/ApiError';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserScope } from '../../../hooks/useUserScope';
import { describeApiError } from '../../account';
import { cancelWeatherDownload, getDownloadStatusStore } from '../download/weatherDownloads';
import { getWeatherStore } from '../weatherStore';

interface DownloadNoticeProps {
  readonly missionId: string;
}

/** Says why the last download failed, that it is queued, or that the device is offline. */
export function DownloadNotice({ missionId }: DownloadNoticeProps): ReactElement | null {
  const { t } = useTranslation(['weather', 'common']);
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const status = useStore(getDownloadStatusStore(scope), (statuses) => statuses[missionId]);
  const isQueued = useStore(getWeatherStore(scope), ({ value }) => value.queuedMissionIds.includes(missionId));
  const queueProps = isQueued && {
    message: t('download.queued'),
    action: { label: t('download.cancel'), onPress: () => void cancelWeatherDownload(scope, missionId) },
  };

  if (status?.kind === 'running') return null;
  if (status?.kind === 'refused')
    return <Notice tone="danger" title={t('download.failed')} message={t(`download.problems.${status.problem}`)} />;
  if (status?.kind === 'failed') {
    const icon = isConnectionError(status.error) ? WifiOff : undefined;
    return (
      <Notice
        tone={isQueued ? 'caution' : 'danger'}
        icon={icon}
        title={describeApiError(status.error)}
        {...queueProps}
      />
    );
  }
  if (!isOnline)
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title={t('common:needsConnection')}
        message={t('download.offline')}
        {...queueProps}
      />
    );
  return isQueued ? <Notice tone="neutral" icon={Clock} title={t('download.queuedTitle')} {...queueProps} /> : null;
}
