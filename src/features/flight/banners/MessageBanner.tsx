import CircleCheck from 'lucide-react-native/icons/circle-check';
import Fuel from 'lucide-react-native/icons/fuel';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MS_PER_SECOND } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserScope } from '../../../hooks/useUserScope';
import { type FlightPanel, usePanelActions } from '../panels/panelStore';
import { type FlightMessage, getMessageStore, setFlightMessage } from '../state/messageStore';
import { Banner, type BannerProps } from './Banner';

const MESSAGE_DURATION_MS = 10_000;

/** The latest message. One that changed the fuel estimate stays until it is dismissed. */
export function MessageBanner(): ReactElement | null {
  const { t } = useTranslation('flight');
  const scope = useUserScope();
  const { formatQuantity, formatStopwatch } = useFormatters();
  const { openPanel } = usePanelActions();
  const currentMessage = useStore(getMessageStore(scope), ({ message }) => message);

  useEffect(() => {
    if (!currentMessage || currentMessage.kind === 'refuelled') return undefined;
    const timer = setTimeout(() => setFlightMessage(scope, null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [currentMessage, scope]);

  function createPanelAction(label: string, panel: FlightPanel): BannerProps['action'] {
    return {
      label,
      onPress() {
        setFlightMessage(scope, null);
        openPanel(panel);
      },
    };
  }

  function describeMessage(message: FlightMessage): BannerProps {
    switch (message.kind) {
      case 'marked': {
        const action = createPanelAction(t('messages.openMark'), { kind: 'mark', userPointId: message.userPointId });
        return { tone: 'success', icon: MapPinCheck, title: t('messages.marked', { name: message.name }), action };
      }
      case 'refuelled': {
        const title = t('messages.refuelled', { fuel: formatQuantity('fuel', message.fuelKg) });
        return {
          tone: 'info',
          icon: Fuel,
          title,
          detail: t('messages.refuelledDetail'),
          action: createPanelAction(t('messages.correct'), { kind: 'fuel' }),
        };
      }
      case 'traceSaved': {
        const detail = t('messages.traceSavedDetail', { distance: formatQuantity('distance', message.distanceNm) });
        return { tone: 'success', icon: CircleCheck, title: t('messages.traceSaved'), detail };
      }
      case 'traceGap': {
        const detail = t('messages.traceGapDetail', { duration: formatStopwatch(message.durationMs / MS_PER_SECOND) });
        return { tone: 'caution', icon: TriangleAlert, title: t('messages.traceGap'), detail };
      }
      default:
        return {
          tone: 'caution',
          icon: TriangleAlert,
          title: t(`messages.${message.kind}`),
          detail: t(`messages.${message.kind}Detail`),
        };
    }
  }

  return (
    currentMessage && <Banner {...describeMessage(currentMessage)} onDismiss={() => setFlightMessage(scope, null)} />
  );
}
