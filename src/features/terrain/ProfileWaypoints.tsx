import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { colors } from '../../config/theme';
import type { PlottedWaypoint, ProfileGeometry } from '../../domain/terrain/profileGeometry';
import { placeWaypointLabels } from './placeWaypointLabels';
import { ProfileText } from './ProfileText';

interface ProfileWaypointsProps {
  readonly geometry: ProfileGeometry;
  readonly width: number;
  readonly selectedWaypointId: string | null;
}

export function ProfileWaypoints({ geometry, width, selectedWaypointId }: ProfileWaypointsProps): ReactElement {
  const isSelected = ({ waypoint }: PlottedWaypoint): boolean => waypoint.id === selectedWaypointId;
  const selectColor = (plotted: PlottedWaypoint): string => (isSelected(plotted) ? colors.accent : colors.textPrimary);
  const { dots, labels } = placeWaypointLabels(geometry.waypoints, width, selectedWaypointId);

  return (
    <G>
      {dots.map(
        (dot) =>
          dot.y !== null && (
            <Circle key={dot.waypoint.id} cx={dot.x} cy={dot.y} r={isSelected(dot) ? 6 : 4} fill={selectColor(dot)} />
          ),
      )}
      {labels.map((label) => (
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
