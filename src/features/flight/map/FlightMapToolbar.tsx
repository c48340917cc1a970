import ChartArea from 'lucide-react-native/icons/chart-area';
import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mountain from 'lucide-react-native/icons/mountain';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/fields/SwitchRow';
import { CAUTION_CLEARANCE_FT, WARNING_CLEARANCE_FT } from '../../../domain/guidance/clearanceBands';
import { useFormatters } from '../../../hooks/useFormatters';
import { MapLayersButton, MapToolbar, MapToolbarButton, MapZoomButtons } from '../../chart';
import { useFlightSettings } from '../state/flightSettingsStore';

interface FlightMapToolbarProps {
  readonly hasZoomButtons: boolean;
  /** Set while the pilot has panned away from the aircraft. */
  readonly onRecenter: (() => void) | null;
}

export function FlightMapToolbar({ hasZoomButtons, onRecenter }: FlightMapToolbarProps): ReactElement {
  const { t } = useTranslation('flight');
  const { formatQuantity } = useFormatters();
  const { orientation, isTerrainShaded, isSideViewShown, updateSettings } = useFlightSettings();
  const otherOrientation = orientation === 'trackUp' ? 'northUp' : 'trackUp';

  return (
    <MapToolbar isLarge>
      {hasZoomButtons && <MapZoomButtons />}
      {onRecenter ? (
        <MapToolbarButton icon={LocateFixed} label={t('tools.recentre')} isSelected onPress={onRecenter} />
      ) : (
        <MapToolbarButton
          icon={orientation === 'trackUp' ? Navigation2 : Compass}
          label={t(`tools.${otherOrientation}`)}
          onPress={() => updateSettings({ orientation: otherOrientation })}
        />
      )}
      <MapLayersButton>
        <SwitchRow
          size="flight"
          icon={Mountain}
          label={t('layers.terrainShading')}
          hint={t('layers.terrainShadingHint', {
            caution: formatQuantity('altitude', CAUTION_CLEARANCE_FT),
            warning: formatQuantity('altitude', WARNING_CLEARANCE_FT),
          })}
          value={isTerrainShaded}
          onChange={(value) => updateSettings({ isTerrainShaded: value })}
        />
        <SwitchRow
          size="flight"
          icon={ChartArea}
          label={t('layers.sideView')}
          value={isSideViewShown}
          onChange={(value) => updateSettings({ isSideViewShown: value })}
        />
      </MapLayersButton>
    </MapToolbar>
  );
}
