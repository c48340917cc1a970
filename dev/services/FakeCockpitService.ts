import type { CockpitService } from '../../src/services/cockpit/CockpitService';

export class FakeCockpitService implements CockpitService {
  isInFlightMode = false;
  alertCount = 0;
  confirmationCount = 0;

  enterFlightMode(): () => void {
    this.isInFlightMode = true;
    return () => {
      this.isInFlightMode = false;
    };
  }

  vibrateAlert(): void {
    this.alertCount += 1;
  }

  vibrateConfirmation(): void {
    this.confirmationCount += 1;
  }
}
