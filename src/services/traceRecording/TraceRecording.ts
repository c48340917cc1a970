import type { PositionFix, PositionSourceKind } from '../../domain/position/positionFix';
import type { TracePoint } from '../../domain/traces/trace';

export type TraceWriterEvent =
  | { readonly kind: 'point'; readonly point: TracePoint }
  /** After a failure the points stay in memory and are written with the next ones. */
  | { readonly kind: 'writeFailed' | 'writeSucceeded' };

/** The only appender of a trace's points file. The foreground and the background task share one instance. */
export interface TraceWriter {
  /** Starts or resumes appending to `pointsPath`, and returns the points that it already has. */
  openTrace(pointsPath: string): Promise<TracePoint[]>;
  /**
   * Samples fixes that arrived together, oldest first, and resolves when the write has ended. It never rejects.
   * In a relaunched process it continues the trace that was open; with no open trace it does nothing.
   */
  recordFixes(source: PositionSourceKind, fixes: readonly PositionFix[]): Promise<void>;
  /** Returns every point of the trace. Rejects, and leaves the trace open, when pending points cannot be written. */
  closeTrace(): Promise<TracePoint[]>;
  subscribe(listener: (event: TraceWriterEvent) => void): () => void;
}

/** Keeps the process running and passes the tablet's fixes to the trace writer while the app is in the background. */
export interface BackgroundLocation {
  /** Android shows `notification` while updates run. Rejects without location permission. */
  startUpdates(notification: { readonly title: string; readonly body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface TraceRecording {
  readonly writer: TraceWriter;
  readonly backgroundLocation: BackgroundLocation;
}
