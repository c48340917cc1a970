import { z } from 'zod';

import { subscriptionPlanSchema } from './subscriptionPlan';

export const BILLING_FIELD_MAX_LENGTHS = { organisation: 120, address: 500, purchaseOrder: 60 } as const;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** The messages are shown beside the checkout form's fields. */
export const billingDetailsSchema = z.object({
  organisation: createTextSchema(BILLING_FIELD_MAX_LENGTHS.organisation).min(1, 'Enter the name to put on the invoice'),
  address: createTextSchema(BILLING_FIELD_MAX_LENGTHS.address).min(1, 'Enter the billing address'),
  purchaseOrder: createTextSchema(BILLING_FIELD_MAX_LENGTHS.purchaseOrder),
});

export const orderSchema = z.object({
  reference: z.string(),
  userId: z.string(),
  email: z.string(),
  /** As offered when the order was placed. */
  plan: subscriptionPlanSchema,
  billing: billingDetailsSchema,
  status: z.enum(['pending', 'approved', 'declined', 'cancelled']),
  createdAt: z.iso.datetime(),
  closedAt: z.iso.datetime().nullable(),
  closedByUserId: z.string().nullable(),
  /** The end of the subscription that the approval produced. */
  periodEnd: z.iso.datetime().nullable(),
});

export type Order = z.infer<typeof orderSchema>;
export type ClosedOrderStatus = Exclude<Order['status'], 'pending'>;
