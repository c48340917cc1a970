import Satellite from 'lucide-react-native/icons/satellite';
import Tablet from 'lucide-react-native/icons/tablet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../../components/StatusPill';
import { MapPill, type MapPillProps } from '../banners/MapPill';
import { usePosition } from '../position/positionStore';

/** The position source in use: onboard, tablet or none. From 3 s without a fix it shows the age instead. */
export function SourcePill({ isOnMap = false }: { readonly isOnMap?: boolean }): ReactElement {
  const { t } = useTranslation('flight');
  const quality = usePosition((state) => state.quality);
  const source = usePosition(({ ownship }) => ownship?.source);
  const ageSeconds = usePosition((state) => (state.quality === 'stale' ? state.ageSeconds : 0));

  function describeSource(): MapPillProps {
    if (quality === 'stale') return { label: t('source.stale', { ageSeconds }), tone: 'caution', icon: TriangleAlert };
    if (quality !== 'live')
      return { label: t('source.none'), tone: quality === 'lost' ? 'danger' : 'neutral', icon: TriangleAlert };
    if (source === 'onboard') return { label: t('source.onboard'), tone: 'success', icon: Satellite };
    return { label: t('source.tablet'), tone: 'info', icon: Tablet };
  }

  return isOnMap ? <MapPill {...describeSource()} /> : <StatusPill {...describeSource()} />;
}
