import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { colors, mapColors } from '../../config/theme';
import type { AirspacePassage } from '../../domain/airspace/findAirspacePassages';
import { isControlledAirspace } from '../../domain/navdb/airspace';
import { placeAxisLabels } from '../../domain/terrain/placeAxisLabels';
import type { ProfileGeometry } from '../../domain/terrain/profileGeometry';
import { createPlotSpan } from '../../domain/terrain/profileScales';
import { estimateTextWidth, ProfileText } from './ProfileText';

const MIN_LABELLED_HEIGHT = 18;
const LABEL_PADDING = 4;

interface ProfileAirspaceProps {
  readonly geometry: ProfileGeometry;
  readonly passages: readonly AirspacePassage[];
  /** Drawn above the volumes and below their labels. */
  readonly children: ReactNode;
}

/** Volumes that the path enters are drawn stronger than those that it passes over or under. */
export function ProfileAirspace({ geometry, passages, children }: ProfileAirspaceProps): ReactElement {
  const { t } = useTranslation('terrain');
  const { plot, altitudeScale } = geometry;
  const scaleWithinPlot = altitudeScale.copy().clamp(true);
  const boxes = passages
    .map((passage) => {
      const { airspace } = passage;
      const isControlled = isControlledAirspace(airspace);
      const y = scaleWithinPlot(passage.upperFt);
      return {
        key: `${airspace.id}:${passage.startNm}`,
        rect: { ...createPlotSpan(geometry, passage), y, height: scaleWithinPlot(passage.lowerFt) - y },
        color: isControlled ? mapColors.nightSymbol : colors.caution,
        text: isControlled ? t(`airspaceTypes.${airspace.type}`) : airspace.name,
        isEntered: passage.entryNm !== null,
      };
    })
    .filter(({ rect }) => rect.height > 0);
  const labels = boxes.flatMap((box) => {
    const width = estimateTextWidth(box.text);
    const hasRoom = box.rect.height >= MIN_LABELLED_HEIGHT && box.rect.width >= width;
    return hasRoom ? [{ ...box, x: box.rect.x + width / 2, width }] : [];
  });

  return (
    <G>
      {boxes.map(({ key, rect, color, isEntered }) => (
        <Rect
          key={key}
          {...rect}
          fill={color}
          fillOpacity={isEntered ? 0.12 : 0.05}
          stroke={color}
          strokeOpacity={isEntered ? 0.5 : 0.2}
        />
      ))}
      {children}
      {placeAxisLabels(labels, plot.left, plot.right).map(({ key, rect, color, text }) => (
        <ProfileText
          key={key}
          hasHalo
          text={text}
          x={rect.x + LABEL_PADDING}
          y={rect.y + 13}
          anchor="start"
          color={color}
        />
      ))}
    </G>
  );
}
