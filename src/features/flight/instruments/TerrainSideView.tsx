import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { colors, mapColors, radii, spacing } from '../../../config/theme';
import { projectPath } from '../../../domain/guidance/findHazards';
import { TERRAIN_AHEAD_DISTANCE_NM } from '../../../domain/guidance/terrainAhead';
import { clampNumber } from '../../../domain/math/clampNumber';
import { useElementSize } from '../../../hooks/useElementSize';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAwareness } from '../awareness/awarenessStore';
import { selectCurrentOwnship, usePosition } from '../position/positionStore';
import { computeSideView, type SideView } from './computeSideView';

const GRADIENT_ID = 'terrainAheadFill';

/** Pairs of equal offsets give hard edges between the warning, caution and clear bands. */
function listGradientStops({ aircraft }: SideView, height: number): { offset: number; color: string }[] {
  const convertToOffset = (y = 0): number => clampNumber(y / height, 0, 1);
  const warningOffset = convertToOffset(aircraft?.warningY);
  const cautionOffset = convertToOffset(aircraft?.cautionY);
  return [
    { offset: warningOffset, color: mapColors.terrainWarning },
    { offset: warningOffset, color: mapColors.terrainCaution },
    { offset: cautionOffset, color: mapColors.terrainCaution },
    { offset: cautionOffset, color: colors.terrainProfileTop },
    { offset: 1, color: colors.terrainProfileBottom },
  ];
}

/** The terrain along the present track, and the aircraft's path for the next 60 s. */
export function TerrainSideView({ style }: { readonly style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('flight');
  const { formatQuantity } = useFormatters();
  const size = useElementSize();
  const ownship = usePosition(selectCurrentOwnship);
  const samples = useAwareness(({ terrain }) => terrain?.samples) ?? [];
  const isPathBlocked = useAwareness(({ hazard }) => hazard?.kind === 'terrain');

  const view = ownship && computeSideView(samples, ownship.altFt, projectPath(ownship), size);
  const hasUnknownTerrain = samples.some(({ elevationFt }) => elevationFt === null);
  const emptyCaptionKey = ownship ? 'instruments.noTrack' : 'source.none';
  const caption = view
    ? t(hasUnknownTerrain ? 'instruments.partialTerrain' : 'instruments.highestAhead', {
        range: formatQuantity('distance', TERRAIN_AHEAD_DISTANCE_NM, { decimals: 0 }),
        elevation: formatQuantity('altitude', view.highestFt),
      })
    : t(hasUnknownTerrain ? 'instruments.noTerrain' : emptyCaptionKey);
  const aircraft = view?.aircraft;

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('instruments.terrainAhead')}: ${caption}`}
      onLayout={size.onLayout}
      style={[styles.frame, style]}
    >
      {view && size.height > 0 && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={GRADIENT_ID} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={size.height}>
              {listGradientStops(view, size.height).map(({ offset, color }, stopIndex) => (
                <Stop key={stopIndex} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Path d={view.terrainPath} fill={`url(#${GRADIENT_ID})`} stroke={colors.terrainProfileTop} />
          {aircraft && (
            <>
              <Line
                x1={aircraft.x}
                y1={aircraft.y}
                x2={size.width}
                y2={aircraft.y}
                stroke={colors.track}
                strokeDasharray="3 4"
              />
              <Line
                x1={aircraft.x}
                y1={aircraft.y}
                x2={aircraft.pathEndX}
                y2={aircraft.pathEndY}
                stroke={isPathBlocked ? colors.danger : colors.info}
                strokeWidth={2}
              />
              <Path d={`M${aircraft.x + 5} ${aircraft.y}l-12 -5l3 5l-3 5Z`} fill={colors.info} />
            </>
          )}
        </Svg>
      )}
      <AppText
        variant="secondary"
        numberOfLines={view ? 1 : 2}
        align="center"
        maxFontSizeMultiplier={1.1}
        style={view && styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  caption: { position: 'absolute', top: 0, right: spacing.md, fontSize: 11 },
});
