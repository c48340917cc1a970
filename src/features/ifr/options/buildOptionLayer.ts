import type { MapLayerContent, MapLine, MapMarker, MapTarget } from '../../../components/map';
import { colors, mapColors } from '../../../config/theme';
import { computeDestination } from '../../../domain/geodesy/geodesic';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import { createTrackDistanceMeasure } from '../../../domain/ifr/trackDistance';
import { createLegLine, ROUTE_PRIORITIES } from '../../routeMap';
import { getOptionLetter } from './describeOption';

export const OPTION_TARGET_KIND = 'ifrOption';

const BADGE_RADIUS_DP = 13;
const BADGE_PATH = 'M-6-13H6a7 7 0 0 1 7 7V6a7 7 0 0 1-7 7H-6a7 7 0 0 1-7-7V-6a7 7 0 0 1 7-7Z';
/** Above the markers of the fixes, which a badge hides, and below those of the two sites. */
const BADGE_PRIORITY = (ROUTE_PRIORITIES.waypoint + ROUTE_PRIORITIES.endpoint) / 2;

export function listOptionPath({ sectorMission }: IfrOption): readonly LatLon[] {
  return sectorMission.waypoints;
}

function listLegMidpoints({ rows }: IfrOption): LatLon[] {
  return rows.flatMap(({ leg }) => (leg ? computeDestination(leg.from, leg.courseTrueDeg, leg.distanceNm / 2) : []));
}

/** The badge goes where the option is farthest from the others, so that it clearly belongs to one line. */
function findBadgePosition(option: IfrOption, otherOptions: readonly IfrOption[]): LatLon | undefined {
  const otherTracks = otherOptions.map(listOptionPath).map(createTrackDistanceMeasure);
  const midpoints = listLegMidpoints(option);
  const separationsNm = midpoints.map((midpoint) =>
    Math.min(...otherTracks.map((measureDistanceNm) => measureDistanceNm(midpoint))),
  );
  return midpoints[separationsNm.indexOf(Math.max(...separationsNm))];
}

/** Draws the options that are not selected, and a letter on every option. */
export function buildOptionLayer(
  options: readonly IfrOption[],
  selectedIndex: number,
  isNight: boolean,
): MapLayerContent {
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  options.forEach((option, optionIndex) => {
    const isSelected = optionIndex === selectedIndex;
    const target: MapTarget = { kind: OPTION_TARGET_KIND, id: String(optionIndex) };
    if (!isSelected) lines.push({ ...createLegLine(listOptionPath(option), 'transit', 'inactive', isNight), target });

    const position = findBadgePosition(
      option,
      options.filter((other) => other !== option),
    );
    if (!position) return;
    const fillColor = isSelected ? colors.accent : mapColors.inactiveLeg;
    const textColor = isSelected ? colors.onAccent : colors.textPrimary;
    const symbol = {
      radius: BADGE_RADIUS_DP,
      shapes: [{ path: BADGE_PATH, fillColor, stroke: { color: mapColors.casing, width: 2 } }],
      text: { text: getOptionLetter(optionIndex), color: textColor, fontSize: 14, isBold: true },
    };
    markers.push({ position, symbol, target, priority: BADGE_PRIORITY, collision: 'reserve' });
  });
  return { lines, markers };
}
