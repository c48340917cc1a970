import { formatUtcDate } from '../formatUtcDate';
import { reportError } from '../http/reportError';
import type { MailMessage } from '../mail/Mailer';
import type { ServerDependencies, ServerSettings } from '../ServerDependencies';
import type { Order } from './order';
import { formatPlanDuration, formatPlanPrice } from './subscriptionPlan';

const CUSTOMER_TEXTS: Record<Order['status'], { event: string; introduction: string }> = {
  pending: {
    event: 'received',
    introduction: 'Thank you for your order. We will e-mail you when it is approved, and send the invoice separately.',
  },
  approved: { event: 'approved', introduction: 'Your subscription is active. Open Hoverline to start planning.' },
  declined: {
    event: 'declined',
    introduction: 'We could not accept this order, and nothing will be invoiced. Reply to this message to reach us.',
  },
  cancelled: { event: 'cancelled', introduction: 'You cancelled this order. Nothing will be invoiced.' },
};

function formatOrderDetails({ reference, email, plan, billing, periodEnd }: Order): string {
  return [
    `Order: ${reference}`,
    `Account: ${email}`,
    `Plan: ${plan.name}, ${formatPlanDuration(plan)}`,
    `Price: ${formatPlanPrice(plan)} before tax`,
    ...(periodEnd === null ? [] : [`Subscription runs until: ${formatUtcDate(periodEnd)}`]),
    ...(billing.purchaseOrder === '' ? [] : [`Purchase order or tax number: ${billing.purchaseOrder}`]),
    `\nInvoice to:\n${billing.organisation}\n${billing.address}`,
  ].join('\n');
}

function composeMessages(order: Order, { salesEmail, portalUrl }: ServerSettings): MailMessage[] {
  const { event, introduction } = CUSTOMER_TEXTS[order.status];
  const subject = `Hoverline order ${order.reference} ${event}`;
  const details = formatOrderDetails(order);
  return [
    { to: order.email, replyTo: salesEmail, subject, text: `${introduction}\n\n${details}` },
    { to: salesEmail, replyTo: order.email, subject, text: `Orders: ${portalUrl}/admin\n\n${details}` },
  ];
}

/** Mails the order's status to the customer and sales. On failure it resolves with false, and the order is kept. */
export async function sendOrderMail({ mailer, settings }: ServerDependencies, order: Order): Promise<boolean> {
  const deliveries = await Promise.allSettled(
    composeMessages(order, settings).map((message) => mailer.sendMail(message)),
  );
  const failures = deliveries.filter((delivery) => delivery.status === 'rejected');
  for (const { reason } of failures) reportError(`Mail for order ${order.reference}`, reason);
  return failures.length === 0;
}
