import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { readSubscription } from '../accounts/subscriptions';
import { enforceRateLimit } from '../http/enforceRateLimit';
import { billingDetailsSchema } from '../orders/order';
import { closeOrder, listUserOrders, placeOrder } from '../orders/orderRepository';
import { sendOrderMail } from '../orders/sendOrderMail';
import { readPublishedRegions } from '../packs/readPublishedRegions';
import type { ServerDependencies } from '../ServerDependencies';
import type { Html } from './pages/elements';
import type { CheckoutForm } from './pages/renderCheckoutForm';
import { renderPacksPage } from './pages/renderPacksPage';
import { renderSubscriptionPage } from './pages/renderSubscriptionPage';
import type { SignedInEnvironment } from './portalSession';
import { readFormFields } from './readFormFields';

const MAX_ORDERS_PER_HOUR = 10;
const EMPTY_BILLING_DETAILS = { organisation: '', address: '', purchaseOrder: '' };

export function createAccountRoutes(dependencies: ServerDependencies): Hono<SignedInEnvironment> {
  const { portalUrl, plans } = dependencies.settings;
  const routes = new Hono<SignedInEnvironment>();

  async function loadSubscriptionPage(
    context: Context<SignedInEnvironment>,
    submittedForm?: CheckoutForm,
  ): Promise<Awaited<Html>> {
    const user = context.get('user');
    const [subscription, orders] = await Promise.all([
      readSubscription(dependencies, user.userId),
      listUserOrders(dependencies.firestore, user.userId),
    ]);
    const initialValues = { planId: plans[0]?.id ?? '', ...(orders[0]?.billing ?? EMPTY_BILLING_DETAILS) };
    const checkoutForm = submittedForm ?? { values: initialValues, errors: {} };
    return renderSubscriptionPage(
      { portalUrl, user, noticeId: context.req.query('notice') },
      { subscription, orders, plans, checkoutForm },
    );
  }

  routes.get('/', (context) => context.html(loadSubscriptionPage(context)));

  routes.get('/packs', async (context) => {
    const regions = await readPublishedRegions(dependencies.packStore);
    return context.html(renderPacksPage({ portalUrl, user: context.get('user') }, regions, dependencies.getNowMs()));
  });

  routes.post('/orders', async (context) => {
    const { userId, email } = context.get('user');
    const values = await readFormFields(context, ['planId', 'organisation', 'address', 'purchaseOrder']);
    const plan = plans.find(({ id }) => id === values.planId);
    const billing = billingDetailsSchema.safeParse(values);
    if (plan === undefined || !billing.success) {
      const errors = {
        ...(billing.error && z.flattenError(billing.error).fieldErrors),
        planId: plan ? [] : ['Choose a plan'],
      };
      return context.html(loadSubscriptionPage(context, { values, errors }), 400);
    }

    await enforceRateLimit(dependencies, {
      operation: 'placeOrder',
      subject: userId,
      maxRequestsPerHour: MAX_ORDERS_PER_HOUR,
    });
    const order = await placeOrder(dependencies, { userId, email, plan, billing: billing.data });
    if (order === null) return context.redirect(`${portalUrl}/?notice=alreadyOrdered`, 303);
    const isMailed = await sendOrderMail(dependencies, order);
    return context.redirect(`${portalUrl}/?notice=${isMailed ? 'ordered' : 'mailFailed'}`, 303);
  });

  routes.post('/orders/:reference/cancel', async (context) => {
    const { userId } = context.get('user');
    const reference = context.req.param('reference');
    const isOwnPendingOrder = (await readSubscription(dependencies, userId)).pendingOrderReference === reference;
    const order = isOwnPendingOrder
      ? await closeOrder(dependencies, reference, { status: 'cancelled', closedByUserId: userId })
      : null;
    if (order === null) return context.redirect(`${portalUrl}/?notice=alreadyClosed`, 303);
    const isMailed = await sendOrderMail(dependencies, order);
    return context.redirect(`${portalUrl}/?notice=${isMailed ? 'cancelled' : 'mailFailed'}`, 303);
  });

  return routes;
}
