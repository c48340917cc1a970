import { html } from 'hono/html';

import type { Tone } from '../../../src/config/theme';
import type { Subscription, SubscriptionStatus } from '../../../src/domain/account/subscription';
import { formatUtcDate } from '../../formatUtcDate';
import type { Order } from '../../orders/order';
import type { SubscriptionPlan } from '../../orders/subscriptionPlan';
import type { PortalUser } from '../portalSession';
import { type Html, renderPill, renderPostButton } from './elements';
import { renderOrderCard, renderOrderHistory } from './orderElements';
import { type CheckoutForm, renderCheckoutForm } from './renderCheckoutForm';
import { type PageFrame, renderPage } from './renderPage';

interface SubscriptionPageData {
  readonly subscription: Subscription;
  readonly orders: readonly Order[];
  readonly plans: readonly SubscriptionPlan[];
  readonly checkoutForm: CheckoutForm;
}

const STATUS_TEXTS: Record<SubscriptionStatus, { label: string; tone: Tone; detail: string; checkoutTitle: string }> = {
  active: {
    label: 'Active',
    tone: 'success',
    detail: 'Everything is unlocked. An early renewal is added to the time that you have left.',
    checkoutTitle: 'Extend your subscription',
  },
  expired: {
    label: 'Expired',
    tone: 'caution',
    detail: 'Your missions stay readable, and unsynced work is kept until you renew.',
    checkoutTitle: 'Renew your subscription',
  },
  none: {
    label: 'None',
    tone: 'neutral',
    detail: 'Your subscription starts on the day that your order is approved.',
    checkoutTitle: 'Choose a plan',
  },
};

function formatPeriod({ status, periodEnd }: Subscription): string {
  if (periodEnd === null) return 'No subscription yet';
  return `${status === 'active' ? 'Runs until' : 'Ended'} ${formatUtcDate(periodEnd)}`;
}

function renderPendingOrder(portalUrl: string, order: Order): Html {
  const footer = html`<p>You can return to the app. It picks up the approval by itself.</p>
    ${renderPostButton(`${portalUrl}/orders/${order.reference}/cancel`, 'Cancel order')}`;
  return renderOrderCard(order, footer);
}

export function renderSubscriptionPage(
  frame: PageFrame & { readonly user: PortalUser },
  { subscription, orders, plans, checkoutForm }: SubscriptionPageData,
): Html {
  const { label, tone, detail, checkoutTitle } = STATUS_TEXTS[subscription.status];
  const pendingOrder = orders.find(({ status }) => status === 'pending');
  const closedOrders = orders.filter(({ status }) => status !== 'pending');
  const heading = {
    title: 'Subscription',
    subtitle: `Planning, sync, data packs, weather, IFR routes and export on every device of ${frame.user.email}.`,
  };
  const content = html`<section class="card">
      <div>
        <div class="row">
          <h2>${formatPeriod(subscription)}</h2>
          ${renderPill(label, tone)}
        </div>
        <p>${detail}</p>
      </div>
    </section>
    ${pendingOrder ? renderPendingOrder(frame.portalUrl, pendingOrder) : renderCheckoutForm(frame.portalUrl, checkoutTitle, plans, checkoutForm)}
    ${renderOrderHistory('Earlier orders', closedOrders)}`;
  return renderPage(frame, heading, content);
}
