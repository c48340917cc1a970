import type { Waypoint } from '../../domain/mission/mission';
import { placeAxisLabels } from '../../domain/terrain/placeAxisLabels';
import type { PlottedWaypoint } from '../../domain/terrain/profileGeometry';
import { truncateText } from '../../domain/text/truncateText';
import { estimateTextWidth } from './ProfileText';

const MAX_NAME_LENGTH = 12;
const LABEL_MARGIN = 10;

interface WaypointLabels {
  readonly dots: readonly PlottedWaypoint[];
  readonly labels: readonly (PlottedWaypoint & { readonly text: string })[];
}

export function shortenWaypointName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH);
}

/** Sorts a whole route: the selected waypoint first, then the two ends, then waypoints with actions. */
export function sortByLabelPriority<Entry extends { readonly waypoint: Waypoint }>(
  entries: readonly Entry[],
  selectedWaypointId: string | null,
): Entry[] {
  function computeRank({ waypoint: { id, seq, actions } }: Entry): number {
    if (id === selectedWaypointId) return 0;
    if (seq === 0 || seq === entries.length - 1) return 1;
    return actions.length > 0 ? 2 : 3;
  }
  return [...entries].sort((first, second) => computeRank(first) - computeRank(second));
}

/** Returns the dots and the names that fit a profile of `width`. */
export function placeWaypointLabels(
  waypoints: readonly PlottedWaypoint[],
  width: number,
  selectedWaypointId: string | null,
): WaypointLabels {
  const rankedWaypoints = sortByLabelPriority(waypoints, selectedWaypointId);
  const dots = rankedWaypoints.map((plotted) => ({ ...plotted, width: 0 }));
  const labels = rankedWaypoints.map((plotted) => {
    const text = shortenWaypointName(plotted.waypoint.name);
    return { ...plotted, text, width: estimateTextWidth(text) };
  });
  return { dots: placeAxisLabels(dots, 0, width), labels: placeAxisLabels(labels, LABEL_MARGIN, width - LABEL_MARGIN) };
}
