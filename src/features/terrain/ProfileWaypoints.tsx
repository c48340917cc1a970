import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { colors } from '../../config/theme';
import { placeAxisLabels } from '../../domain/terrain/placeAxisLabels';
import type { PlottedWaypoint, ProfileGeometry } from '../../domain/terrain/profileGeometry';
import { estimateTextWidth, ProfileText } from './ProfileText';

const MAX_NAME_LENGTH = 12;
const LABEL_MARGIN = 10;

interface ProfileWaypointsProps {
  readonly geometry: ProfileGeometry;
  readonly width: number;
  readonly selectedWaypointId: string | null;
}

function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** Where space is short, the selected waypoint comes first, then the two ends, then waypoints with actions. */
export function ProfileWaypoints({ geometry, width, selectedWaypointId }: ProfileWaypointsProps): ReactElement {
  const isSelected = ({ waypoint }: PlottedWaypoint): boolean => waypoint.id === selectedWaypointId;
  const selectColor = (plotted: PlottedWaypoint): string => (isSelected(plotted) ? colors.accent : colors.textPrimary);

  function computeRank(plotted: PlottedWaypoint): number {
    const { seq, actions } = plotted.waypoint;
    if (isSelected(plotted)) return 0;
    if (seq === 0 || seq === geometry.waypoints.length - 1) return 1;
    return actions.length > 0 ? 2 : 3;
  }

  const rankedWaypoints = [...geometry.waypoints].sort((first, second) => computeRank(first) - computeRank(second));
  const dots = rankedWaypoints.map((plotted) => ({ ...plotted, width: 0 }));
  const labels = rankedWaypoints.map((plotted) => {
    const text = shortenName(plotted.waypoint.name);
    return { ...plotted, text, width: estimateTextWidth(text) };
  });

  return (
    <G>
      {placeAxisLabels(dots, 0, width).map(
        (dot) =>
          dot.y !== null && (
            <Circle key={dot.waypoint.id} cx={dot.x} cy={dot.y} r={isSelected(dot) ? 6 : 4} fill={selectColor(dot)} />
          ),
      )}
      {placeAxisLabels(labels, LABEL_MARGIN, width - LABEL_MARGIN).map((label) => (
        <ProfileText
          key={label.waypoint.id}
          text={label.text}
          x={label.x}
          y={geometry.plot.bottom + 16}
          color={selectColor(label)}
        />
      ))}
    </G>
  );
}
