import type { LatLon } from '../geodesy/latLon';

export type AltitudeDatum = 'msl' | 'ellipsoid' | 'pressure';
export type PositionSourceKind = 'onboard' | 'tablet';

/** A position as its source reports it. */
export interface PositionFix extends LatLon {
  readonly altFt: number | null;
  /** Null when `altFt` is null. */
  readonly altitudeDatum: AltitudeDatum | null;
  readonly gsKt: number | null;
  readonly trackTrueDeg: number | null;
  /**
   * The source's time in milliseconds since the Unix epoch. Receivers report wrong dates after a GPS week rollover,
   * so only the difference between two fixes is used.
   */
  readonly timeMs: number | null;
}

/** A stateful decoder of one byte stream. The result does not depend on how the stream is divided into chunks. */
export interface PositionDecoder {
  decodeBytes(bytes: Uint8Array): PositionFix[];
}

/** Below this ground speed the reported track is noise and a time to go is meaningless. */
export const MIN_NAVIGATION_SPEED_KT = 5;
