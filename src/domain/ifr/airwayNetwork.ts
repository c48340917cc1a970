import { type BoundingBox, containsPosition } from '../geodesy/boundingBox';
import type { LatLon } from '../geodesy/latLon';

export interface AirwayEdition {
  /** The publisher's name for the data: "FAA CIFP". */
  readonly name: string;
  readonly cycle: string;
  /** ISO 8601. Null for data without a validity period. */
  readonly expiresAt: string | null;
  readonly credit: string;
}

/** The airways of one publisher. Publishers disagree on fixes and altitudes, so a route never uses two networks. */
export interface AirwayNetwork {
  readonly id: string;
  readonly edition: AirwayEdition;
  /** Null is worldwide. */
  readonly coverage: readonly BoundingBox[] | null;
  /** Digest of the graph file. */
  readonly buildId: string;
}

/** Returns the regional network that covers every position, or else the worldwide one. */
export function selectAirwayNetwork(
  networks: readonly AirwayNetwork[],
  positions: readonly LatLon[],
): AirwayNetwork | null {
  const regionalNetwork = networks.find(({ coverage }) =>
    positions.every((position) => coverage?.some((box) => containsPosition(box, position))),
  );
  return regionalNetwork ?? networks.find(({ coverage }) => coverage === null) ?? null;
}
