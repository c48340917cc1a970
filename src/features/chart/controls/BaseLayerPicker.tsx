import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Satellite from 'lucide-react-native/icons/satellite';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BASE_LAYERS, useChartSettings, useUpdateChartSettings, type BaseLayer } from '../chartSettingsStore';

const BASE_LAYER_ICONS: Record<BaseLayer, LucideIcon> = {
  auto: WandSparkles,
  chart: Compass,
  map: MapIcon,
  terrain: Mountain,
  satellite: Satellite,
};

function getHintKey(baseLayer: BaseLayer, isOnline: boolean): 'auto' | 'chart' | 'online' | 'offline' {
  if (baseLayer === 'auto' || baseLayer === 'chart') return baseLayer;
  return isOnline ? 'online' : 'offline';
}

export function BaseLayerPicker(): ReactElement {
  const { t } = useTranslation('chart');
  const { baseLayer: selectedLayer } = useChartSettings();
  const updateSettings = useUpdateChartSettings();
  const hintKey = getHintKey(selectedLayer, useIsOnline());

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('picker.baseLayer')} style={styles.options}>
        {BASE_LAYERS.map((baseLayer) => {
          const Icon = BASE_LAYER_ICONS[baseLayer];
          const isSelected = baseLayer === selectedLayer;
          const color = isSelected ? colors.accent : colors.textPrimary;
          return (
            <Touchable
              key={baseLayer}
              role="radio"
              accessibilityLabel={t(`baseLayers.${baseLayer}`)}
              isSelected={isSelected}
              onPress={() => updateSettings({ baseLayer })}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon size={20} color={color} />
              <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(`baseLayers.${baseLayer}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="secondary" tone={hintKey === 'offline' ? 'caution' : undefined} style={styles.hint}>
        {t(`baseLayerHints.${hintKey}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  hint: { paddingHorizontal: 6 },
});
