import { addDays } from 'date-fns/addDays';

import { ApiError } from '../../src/api/ApiError';
import type { Subscription, SubscriptionStatus } from '../../src/domain/account/subscription';
import type { SubscriptionService } from '../../src/services/subscription/SubscriptionService';

const PERIOD_END_OFFSET_DAYS = { active: 365, expired: -30 };

export function createSubscriptionFixture(status: SubscriptionStatus, nowMs = Date.now()): Subscription {
  const periodEnd = status === 'none' ? null : addDays(nowMs, PERIOD_END_OFFSET_DAYS[status]).toISOString();
  return { status, periodEnd, pendingOrderReference: null };
}

export class FakeSubscriptionService implements SubscriptionService {
  status: SubscriptionStatus;
  delayMs = 0;
  isFailing = false;
  checkoutCount = 0;

  constructor(status: SubscriptionStatus = 'active') {
    this.status = status;
  }

  async getStatus(): Promise<Subscription> {
    await this.simulateRequest();
    return createSubscriptionFixture(this.status);
  }

  async startCheckout(): Promise<void> {
    await this.simulateRequest();
    this.checkoutCount += 1;
  }

  restore(): Promise<Subscription> {
    return this.getStatus();
  }

  private async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isFailing) throw new ApiError('unreachable', 'FakeSubscriptionService.isFailing is true');
  }
}
