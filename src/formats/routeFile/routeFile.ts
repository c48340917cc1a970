import type { RoutePoint } from '../../domain/mission/mission';
import type { UserPointFields } from '../../domain/userPoints/userPoint';

export const MAX_ROUTE_FILE_SIZE_MB = 5;
export const MAX_ROUTE_FILE_BYTES = MAX_ROUTE_FILE_SIZE_MB * 1024 * 1024;

export interface NamedRoute {
  /** Empty when the file gives none. */
  readonly name: string;
  readonly waypoints: readonly RoutePoint[];
}

export type SkipReason =
  | 'missingCoordinates'
  | 'invalidCoordinates'
  | 'ambiguousCoordinates'
  | 'coordinatesOutOfRange'
  | 'invalidElevation'
  | 'extraColumns'
  | 'notInWaypointTable'
  | 'duplicateIdentifier'
  | 'unsupportedGeometry'
  | 'noWaypoints'
  | 'tooManyWaypoints';

export interface Rejection {
  readonly reason: SkipReason;
  /** The text or the count that caused the rejection. */
  readonly value: string;
}

export interface SkippedEntry extends Rejection {
  readonly kind: 'row' | 'point' | 'routePoint' | 'placemark' | 'route';
  /** One-based index among the file's entries of this kind, or within its route for a route point. */
  readonly ordinal: number;
  readonly name: string;
}

export interface RouteFile {
  readonly routes: readonly NamedRoute[];
  readonly userPoints: readonly UserPointFields[];
  readonly skippedEntries: readonly SkippedEntry[];
}

export type RouteFileFailure =
  | {
      readonly code:
        | 'empty'
        | 'tooLarge'
        | 'unknownFormat'
        | 'spreadsheet'
        | 'corruptArchive'
        | 'noKmlInArchive'
        | 'noWaypointTable';
    }
  | { readonly code: 'malformedXml' | 'malformedQuotes'; readonly lineNumber: number }
  | { readonly code: 'tooManyWaypoints'; readonly waypointCount: number }
  | { readonly code: 'noPoints'; readonly skippedEntries: readonly SkippedEntry[] };

/** Nothing in the file can be imported. `failure` selects the text that the pilot sees. */
export class RouteFileError extends Error {
  readonly failure: RouteFileFailure;

  constructor(failure: RouteFileFailure, message: string) {
    super(message);
    this.name = 'RouteFileError';
    this.failure = failure;
  }
}
