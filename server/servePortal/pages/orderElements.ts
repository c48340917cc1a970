import { html } from 'hono/html';

import type { Tone } from '../../../src/config/theme';
import { formatUtcDate } from '../../formatUtcDate';
import type { Order } from '../../orders/order';
import { formatPlanDuration, formatPlanPrice } from '../../orders/subscriptionPlan';
import { type Html, renderFacts, renderPill, renderTable } from './elements';

const STATUS_PILLS: Record<Order['status'], [label: string, tone: Tone]> = {
  pending: ['Awaiting approval', 'info'],
  approved: ['Approved', 'success'],
  declined: ['Declined', 'danger'],
  cancelled: ['Cancelled', 'neutral'],
};

export function renderOrderCard({ reference, email, plan, billing, status, createdAt }: Order, footer: Html): Html {
  return html`<section class="card" aria-label="Order ${reference}">
    <div class="row">
      <h2>Order ${reference}</h2>
      ${renderPill(...STATUS_PILLS[status])}
    </div>
    ${renderFacts([
      ['Plan', `${plan.name}, ${formatPlanDuration(plan)}\n${formatPlanPrice(plan)} before tax`],
      ['Ordered', `${formatUtcDate(createdAt)}\n${email}`],
      ['Invoice to', [billing.organisation, billing.address, billing.purchaseOrder].join('\n').trim()],
    ])}
    <div class="row card-footer">${footer}</div>
  </section>`;
}

export function renderOrderHistory(title: string, orders: readonly Order[]): Html | null {
  if (orders.length === 0) return null;
  const rows = orders.map(({ reference, createdAt, billing, plan, status }) => [
    reference,
    formatUtcDate(createdAt),
    billing.organisation,
    `${plan.name} · ${formatPlanPrice(plan)}`,
    renderPill(...STATUS_PILLS[status]),
  ]);
  return html`<section class="card">
    <h2>${title}</h2>
    ${renderTable(['Order', 'Ordered', 'Invoice to', 'Plan', 'Status'], rows)}
  </section>`;
}
