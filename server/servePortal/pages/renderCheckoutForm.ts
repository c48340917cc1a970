import { html } from 'hono/html';

import { BILLING_FIELD_MAX_LENGTHS, type Order } from '../../orders/order';
import { formatPlanDuration, formatPlanPrice, type SubscriptionPlan } from '../../orders/subscriptionPlan';
import { type Html, renderField, renderFieldError } from './elements';

type CheckoutValues = Order['billing'] & { readonly planId: string };

export interface CheckoutForm {
  readonly values: CheckoutValues;
  readonly errors: { readonly [Name in keyof CheckoutValues]?: readonly string[] };
}

function renderPlanOption(plan: SubscriptionPlan, isSelected: boolean): Html {
  const monthlyPrice = formatPlanPrice({ ...plan, price: plan.price / plan.durationMonths });
  return html`<label class="plan">
    <input type="radio" name="planId" value="${plan.id}" ${isSelected && 'checked'} required />
    <strong>${plan.name}</strong>
    <span class="price">${formatPlanPrice(plan)}</span>
    <small>${formatPlanDuration(plan)} · ${monthlyPrice} a month</small>
  </label>`;
}

export function renderCheckoutForm(
  portalUrl: string,
  title: string,
  plans: readonly SubscriptionPlan[],
  { values, errors }: CheckoutForm,
): Html {
  const maxLengths = BILLING_FIELD_MAX_LENGTHS;
  const organisationInput = html`<input
    name="organisation"
    value="${values.organisation}"
    maxlength="${maxLengths.organisation}"
    autocomplete="organization"
    required
  />`;
  const purchaseOrderInput = html`<input
    name="purchaseOrder"
    value="${values.purchaseOrder}"
    maxlength="${maxLengths.purchaseOrder}"
    autocomplete="off"
  />`;
  const addressInput = html`<textarea name="address" rows="3" required>${values.address}</textarea>`;

  return html`<form class="card" method="post" action="${portalUrl}/orders">
    <h2>${title}</h2>
    <div class="columns" role="radiogroup" aria-label="Plan">
      ${plans.map((plan) => renderPlanOption(plan, plan.id === values.planId))}
    </div>
    ${renderFieldError(errors.planId?.[0])}
    <div class="columns">
      ${renderField('Name on the invoice', organisationInput, errors.organisation?.[0])}
      ${renderField('Purchase order or tax number (optional)', purchaseOrderInput, errors.purchaseOrder?.[0])}
    </div>
    ${renderField('Billing address', addressInput, errors.address?.[0])}
    <div class="row card-footer">
      <p>Paid by invoice, plus any tax. Nothing renews by itself.</p>
      <button class="button primary">Place order</button>
    </div>
  </form>`;
}
