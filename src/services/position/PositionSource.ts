import type { PositionFix } from '../../domain/position/positionFix';

/** The state of a source's link. Whether it has a position is judged from the age of its fixes. */
export type LinkStatus =
  | 'connecting'
  /** The socket is open, or location updates are on, and nothing has arrived. */
  | 'open'
  | 'receivingData'
  /** The source retries by itself. */
  | 'failed'
  | 'permissionDenied'
  | 'locationOff'
  /** The system supplies only an approximate location. */
  | 'inaccurate';

export interface PositionListener {
  /** Fixes that arrived together, oldest first. */
  onFixes(fixes: readonly PositionFix[]): void;
  onStatus(status: LinkStatus): void;
}

export interface PositionSource {
  /** Returns the function that stops the updates. */
  startUpdates(listener: PositionListener): () => void;
}

export type OnboardProtocol = 'gdl90' | 'nmeaUdp' | 'nmeaTcp';

export interface OnboardLink {
  readonly protocol: OnboardProtocol;
  /** Used by TCP only. */
  readonly host: string;
  readonly port: number;
}

export interface PositionSources {
  readonly tablet: PositionSource;
  createOnboardSource(link: OnboardLink): PositionSource;
  /** Opens the system page on which the user grants location permission. */
  openLocationSettings(): Promise<void>;
}
