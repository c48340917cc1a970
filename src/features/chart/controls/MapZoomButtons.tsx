import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapCamera } from '../../../components/map';
import { MapToolbarButton } from './MapToolbar';

export function MapZoomButtons(): ReactElement {
  const { t } = useTranslation('map');
  const camera = useMapCamera();
  return (
    <>
      <MapToolbarButton icon={Plus} label={t('zoomIn')} onPress={() => camera.zoomBy(1)} />
      <MapToolbarButton icon={Minus} label={t('zoomOut')} onPress={() => camera.zoomBy(-1)} />
    </>
  );
}
