import { z } from 'zod';

export const subscriptionPlanSchema = z.strictObject({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string().min(1),
  durationMonths: z.int().positive(),
  /** In the currency's main unit, before tax. */
  price: z.number().nonnegative(),
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
});

export type SubscriptionPlan = z.infer<typeof subscriptionPlanSchema>;

export function formatPlanPrice({ price, currency }: Pick<SubscriptionPlan, 'price' | 'currency'>): string {
  return new Intl.NumberFormat('en', { style: 'currency', currency, trailingZeroDisplay: 'stripIfInteger' }).format(
    price,
  );
}

export function formatPlanDuration({ durationMonths }: SubscriptionPlan): string {
  return new Intl.NumberFormat('en', { style: 'unit', unit: 'month', unitDisplay: 'long' }).format(durationMonths);
}
