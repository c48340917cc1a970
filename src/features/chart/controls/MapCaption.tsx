import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { applyOpacity } from '../../../components/map';
import { useChartSettings } from '../chartSettingsStore';
import { getChartPalette } from '../layers/chartPalette';

interface MapCaptionProps {
  readonly text: string;
  /** Shown before the text. */
  readonly children?: ReactNode;
}

/** Small text on a translucent plate, legible over any base layer. */
export function MapCaption({ text, children }: MapCaptionProps): ReactElement {
  const palette = getChartPalette(useChartSettings().isNight);
  return (
    <View style={[styles.plate, { backgroundColor: applyOpacity(palette.casing, 0.86) }]}>
      {children}
      <AppText variant="secondary" color={palette.town} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
  },
  text: { flexShrink: 1, fontSize: 10, lineHeight: 14 },
});
