import { createCirclePath, type LabelSide, type MapLabel, type MapMarker, type MapSymbol } from '../../components/map';
import { colors, mapColors } from '../../config/theme';
import type { Waypoint } from '../../domain/mission/mission';
import { truncateText } from '../../domain/text/truncateText';
import type { RouteTarget } from './routeTarget';

/** Every marker is placed before any name, and every name before the chart's features. */
export const ROUTE_PRIORITIES = { cursor: 1100, highlighted: 1002, endpoint: 1001, waypoint: 1000 } as const;

const NAME_PRIORITY_OFFSET = -100;
const MARKER_RADIUS_DP = 11.5;
const MARKER_PATH = createCirclePath(MARKER_RADIUS_DP);
const MAX_NAME_LENGTH = 22;
const NAME_SIDES: readonly LabelSide[] = [
  'left',
  'topLeft',
  'bottomLeft',
  'right',
  'topRight',
  'bottomRight',
  'top',
  'bottom',
];
const NAME_GAPS_DP = [5, 16];
/** A name moves further out to clear its waypoint's search pattern. */
const PATTERN_NAME_GAPS_DP = [...NAME_GAPS_DP, 28, 42, 58];

export function createWaypointSymbol(text: string, isSelected: boolean): MapSymbol {
  const fillColor = isSelected ? colors.accent : mapColors.marker;
  return {
    radius: MARKER_RADIUS_DP,
    shapes: [{ path: MARKER_PATH, fillColor, stroke: { color: mapColors.casing, width: 2 } }],
    text: {
      text,
      color: isSelected ? colors.onAccent : colors.textPrimary,
      fontSize: text.length > 2 ? 9.5 : 12,
      isBold: true,
    },
  };
}

export function createNameLabel(name: string, markerPriority: number): MapLabel {
  return {
    text: truncateText(name, MAX_NAME_LENGTH),
    color: colors.textPrimary,
    pillColor: mapColors.markerPill,
    fontSize: 12,
    isBold: true,
    sides: NAME_SIDES,
    gaps: NAME_GAPS_DP,
    priority: markerPriority + NAME_PRIORITY_OFFSET,
  };
}

interface WaypointMarkerOptions {
  readonly selectedWaypointId: string | null;
  readonly activeWaypointId: string | null;
  readonly draggedWaypointId: string | undefined;
  readonly isEditable: boolean;
}

export function buildWaypointMarkers(
  waypoints: readonly Waypoint[],
  { selectedWaypointId, activeWaypointId, draggedWaypointId, isEditable }: WaypointMarkerOptions,
): MapMarker[] {
  function getPriority(id: string, waypointIndex: number): number {
    if (id === selectedWaypointId || id === activeWaypointId) return ROUTE_PRIORITIES.highlighted;
    const isEndpoint = waypointIndex === 0 || waypointIndex === waypoints.length - 1;
    return isEndpoint ? ROUTE_PRIORITIES.endpoint : ROUTE_PRIORITIES.waypoint;
  }

  return waypoints.map(({ id, lat, lon, name, actions }, waypointIndex) => {
    const priority = getPriority(id, waypointIndex);
    const label = createNameLabel(name, priority);
    const hasPattern = actions.some(({ kind }) => kind === 'sarPattern');
    const target: RouteTarget = { kind: 'waypoint', id, waypointIndex };
    return {
      position: { lat, lon },
      symbol: createWaypointSymbol(String(waypointIndex + 1), id === selectedWaypointId),
      label: hasPattern ? { ...label, gaps: PATTERN_NAME_GAPS_DP } : label,
      priority,
      collision: id === draggedWaypointId ? 'ignore' : 'hide',
      target,
      isDraggable: isEditable,
    };
  });
}
