import { html } from 'hono/html';

import type { Order } from '../../orders/order';
import { formatPlanDuration } from '../../orders/subscriptionPlan';
import { type Html, renderEmptyState, renderPostButton } from './elements';
import { renderOrderCard, renderOrderHistory } from './orderElements';
import { type PageFrame, renderPage } from './renderPage';

function renderDecisionCard(portalUrl: string, order: Order): Html {
  const orderUrl = `${portalUrl}/admin/orders/${order.reference}`;
  const footer = html`<p>Approval adds ${formatPlanDuration(order.plan)} and cannot be undone.</p>
    ${renderPostButton(`${orderUrl}/decline`, 'Decline', 'danger')}
    ${renderPostButton(`${orderUrl}/approve`, 'Approve', 'primary')}`;
  return renderOrderCard(order, footer);
}

export function renderAdminPage(
  frame: PageFrame,
  pendingOrders: readonly Order[],
  closedOrders: readonly Order[],
): Html {
  const heading = {
    title: 'Orders',
    subtitle: 'Each decision is e-mailed to the customer, and to sales for invoicing.',
  };
  const pendingSection =
    pendingOrders.length === 0
      ? renderEmptyState('No orders are waiting', 'Sales gets an e-mail for each new order.')
      : pendingOrders.map((order) => renderDecisionCard(frame.portalUrl, order));
  return renderPage(frame, heading, html`${pendingSection} ${renderOrderHistory('Recently closed', closedOrders)}`);
}
