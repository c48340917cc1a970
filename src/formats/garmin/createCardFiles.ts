import type { FmsExport } from '../../domain/fms/fmsExport';
import { formatFmsText, MAX_FMS_TEXT_LENGTH } from '../../domain/fms/fmsText';
import { serializeFpl } from './serializeFpl';
import { serializeGfp } from './serializeGfp';
import { serializeUserWpt } from './serializeUserWpt';

export const GTN_ROUTE_DIRECTORY = 'FPL';
export const GTN_USER_WAYPOINT_PATH = 'user.wpt';
/** For a mission name without Latin letters or digits. */
const FALLBACK_ROUTE_NAME = 'ROUTE';

export interface CardFile {
  /** Relative to the root of the card, with at most one directory. */
  readonly path: string;
  /** ASCII. */
  readonly content: string;
}

/** The suffix contains the part count, so that a part of an earlier, longer export cannot pass for one of this export. */
function formatRouteName({ missionName, parts }: FmsExport, partIndex: number): string {
  const suffix = parts.length > 1 ? ` ${partIndex + 1}OF${parts.length}` : '';
  const name = formatFmsText(missionName.replace(/\//g, ' '), MAX_FMS_TEXT_LENGTH - suffix.length);
  return (name || FALLBACK_ROUTE_NAME) + suffix;
}

function formatFileStem(fmsExport: FmsExport, partIndex: number): string {
  return formatRouteName(fmsExport, partIndex).replace(/ /g, '_');
}

function createGtnFiles(fmsExport: FmsExport): CardFile[] {
  const { parts, userWaypoints } = fmsExport;
  const routeFiles = parts.map((points, partIndex) => ({
    path: `${GTN_ROUTE_DIRECTORY}/${formatFileStem(fmsExport, partIndex)}.gfp`,
    content: serializeGfp(points),
  }));
  if (userWaypoints.length === 0) return routeFiles;
  return [{ path: GTN_USER_WAYPOINT_PATH, content: serializeUserWpt(userWaypoints) }, ...routeFiles];
}

function createG1000Files(fmsExport: FmsExport): CardFile[] {
  return fmsExport.parts.map((points, partIndex) => ({
    path: `${formatFileStem(fmsExport, partIndex)}.fpl`,
    content: serializeFpl({
      routeName: formatRouteName(fmsExport, partIndex),
      // An unchanged mission yields identical bytes, which need no confirmation to overwrite.
      createdAt: fmsExport.missionUpdatedAt,
      route: points.map(({ waypoint }) => waypoint),
      offRouteWaypoints: partIndex === 0 ? fmsExport.offRouteWaypoints : [],
    }),
  }));
}

/** Returns the files of the unit's SD card, in the order in which the pilot imports them. */
export function createCardFiles(fmsExport: FmsExport): CardFile[] {
  return fmsExport.version === 'gtn' ? createGtnFiles(fmsExport) : createG1000Files(fmsExport);
}
