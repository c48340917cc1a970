import type { BackgroundLocation } from '../../src/services/traceRecording/TraceRecording';

export class FakeBackgroundLocation implements BackgroundLocation {
  isRunning = false;
  isRefusing = false;

  async startUpdates(): Promise<void> {
    if (this.isRefusing) throw new Error('Location permission is not granted');
    this.isRunning = true;
  }

  async stopUpdates(): Promise<void> {
    this.isRunning = false;
  }
}
