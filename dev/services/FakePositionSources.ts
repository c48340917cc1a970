import type { PositionFix } from '../../src/domain/position/positionFix';
import type {
  LinkStatus,
  OnboardLink,
  PositionListener,
  PositionSource,
  PositionSources,
} from '../../src/services/position/PositionSource';

class FakePositionSource implements PositionSource {
  private readonly listeners = new Set<PositionListener>();
  private status: LinkStatus = 'open';

  get isStarted(): boolean {
    return this.listeners.size > 0;
  }

  startUpdates(listener: PositionListener): () => void {
    this.listeners.add(listener);
    listener.onStatus(this.status);
    return () => void this.listeners.delete(listener);
  }

  /** Any status but `open` refuses: fixes are discarded. */
  setStatus(status: LinkStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener.onStatus(status));
  }

  emitFix(fix: PositionFix): void {
    if (this.status === 'open') this.listeners.forEach((listener) => listener.onFixes([fix]));
  }
}

export class FakePositionSources implements PositionSources {
  readonly tablet = new FakePositionSource();
  readonly onboard = new FakePositionSource();
  lastOnboardLink: OnboardLink | null = null;

  createOnboardSource(link: OnboardLink): PositionSource {
    this.lastOnboardLink = link;
    return this.onboard;
  }

  /** Acts as a user who grants the permission. */
  async openLocationSettings(): Promise<void> {
    this.tablet.setStatus('open');
  }
}
