import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../../api/ApiError';
import { LoadingState } from '../../../components/LoadingState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { describeApiError } from '../../account';
import { NoRouteMessage } from './NoRouteMessage';
import { PanelMessage } from './PanelMessage';
import type { SectorSearchProps } from './sectorSearchProps';
import type { UnavailableOptions } from './useIfrOptions';

interface OptionsUnavailableProps extends SectorSearchProps {
  readonly state: UnavailableOptions;
}

export function OptionsUnavailable({ state, ...searchProps }: OptionsUnavailableProps): ReactElement {
  const { t } = useTranslation(['ifr', 'common']);
  const { openSubscriptionGate } = useAppNavigation();
  switch (state.status) {
    case 'loading':
      return <LoadingState label={t('searching')} />;
    case 'offline':
      return (
        <PanelMessage
          icon={WifiOff}
          tone="caution"
          title={t('common:needsConnection')}
          message={t('unavailable.offline')}
        />
      );
    case 'locked':
      return (
        <PanelMessage
          icon={Lock}
          tone="neutral"
          title={t('unavailable.lockedTitle')}
          message={t('unavailable.locked')}
        />
      );
    case 'unsubscribed':
      return (
        <PanelMessage
          icon={Lock}
          tone="neutral"
          title={t('unavailable.subscriptionTitle')}
          message={t('unavailable.subscription')}
          action={{ label: t('unavailable.renew'), onPress: openSubscriptionGate }}
        />
      );
    case 'failed':
      return (
        <PanelMessage
          icon={isConnectionError(state.error) ? WifiOff : TriangleAlert}
          tone="caution"
          title={describeApiError(state.error)}
          message={t('unavailable.failed')}
          action={{ label: t('common:retry'), onPress: state.retrySearch }}
        />
      );
    case 'noRoute':
      return <NoRouteMessage {...searchProps} reason={state.reason} />;
  }
}
