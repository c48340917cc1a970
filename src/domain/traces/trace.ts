import type { LatLon } from '../geodesy/latLon';

export interface TracePoint extends LatLon {
  /** Milliseconds since the Unix epoch. It increases along a trace. */
  readonly t: number;
  /** Above mean sea level. */
  readonly altFt: number | null;
  readonly gsKt: number | null;
  /** The position between the previous point and this one is unknown, so no line joins them. */
  readonly isAfterGap: boolean;
}

/** Totals of the points, stored so that listing traces reads no points file. */
export interface TraceSummary {
  readonly pointCount: number;
  readonly distanceNm: number;
  readonly maxAltFt: number | null;
}

/** A recorded flight. Its points are in an append-only file of their own; the summary is set when recording ends. */
export interface Trace extends TraceSummary {
  readonly id: string;
  readonly userId: string;
  readonly missionId: string | null;
  /** The mission's name at the time of the flight. It outlives the mission. */
  readonly missionName: string | null;
  readonly startedAt: string;
  /** Null while recording. */
  readonly endedAt: string | null;
}

export function computeTraceDurationMs({ startedAt, endedAt }: Trace): number {
  return Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
}
