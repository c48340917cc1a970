import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Moon from 'lucide-react-native/icons/moon';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { colors, radii, spacing } from '../../../config/theme';
import { CHART_LAYERS, useChartSettings, useUpdateChartSettings, type ChartLayer } from '../chartSettingsStore';
import { BaseLayerPicker } from './BaseLayerPicker';
import { useUncoveredLayers } from './useUncoveredLayers';

interface LayerPickerSheetProps {
  readonly size: 'regular' | 'flight';
  readonly onClose: () => void;
  readonly children: ReactNode;
}

const LAYER_ICONS: Record<ChartLayer, LucideIcon> = {
  sites: PlaneLanding,
  airspace: CircleDashed,
  obstacles: RadioTower,
  navaids: Hexagon,
  airways: Waypoints,
  towns: Building,
};

export function LayerPickerSheet({ size, onClose, children }: LayerPickerSheetProps): ReactElement {
  const { t } = useTranslation('chart');
  const { hiddenLayers, isNight } = useChartSettings();
  const updateSettings = useUpdateChartSettings();
  const uncoveredLayers = useUncoveredLayers();

  function setLayerVisibility(layer: ChartLayer, isVisible: boolean): void {
    const otherLayers = hiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer);
    updateSettings({ hiddenLayers: isVisible ? otherLayers : [...otherLayers, layer] });
  }

  return (
    <Sheet title={t('picker.title')} size={size} isModal={false} onClose={onClose}>
      <BaseLayerPicker />
      <View style={styles.group}>
        <SwitchRow
          label={t('picker.nightMode')}
          icon={Moon}
          size={size}
          value={isNight}
          onChange={(value) => updateSettings({ isNight: value })}
        />
        {children}
      </View>
      <View style={styles.group}>
        {CHART_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            label={t(`layers.${layer}`)}
            hint={uncoveredLayers.includes(layer) ? t('picker.noCoverage') : undefined}
            icon={LAYER_ICONS[layer]}
            size={size}
            value={!hiddenLayers.includes(layer)}
            onChange={(isVisible) => setLayerVisibility(layer, isVisible)}
          />
        ))}
      </View>
      <AppText variant="secondary" style={styles.footnote}>
        {t('picker.footnote')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
  footnote: { paddingHorizontal: 6 },
});
