import { Hono } from 'hono';

import { closeOrder, listPendingOrders, listRecentlyClosedOrders } from '../orders/orderRepository';
import { sendOrderMail } from '../orders/sendOrderMail';
import type { ServerDependencies } from '../ServerDependencies';
import { renderAdminPage } from './pages/renderAdminPage';
import { renderErrorPage } from './pages/renderErrorPage';
import type { SignedInEnvironment } from './portalSession';

const DECISIONS = [
  { action: 'approve', status: 'approved' },
  { action: 'decline', status: 'declined' },
] as const;

export function createAdminRoutes(dependencies: ServerDependencies): Hono<SignedInEnvironment> {
  const {
    firestore,
    settings: { portalUrl },
  } = dependencies;
  const routes = new Hono<SignedInEnvironment>();

  routes.use(async (context, next) => {
    if (context.get('user').isAdmin) return next();
    return context.html(renderErrorPage({ portalUrl }, 'This page is for Hoverline staff.'), 403);
  });

  routes.get('/', async (context) => {
    const [pendingOrders, closedOrders] = await Promise.all([
      listPendingOrders(firestore),
      listRecentlyClosedOrders(firestore),
    ]);
    const frame = { portalUrl, user: context.get('user'), noticeId: context.req.query('notice') };
    return context.html(renderAdminPage(frame, pendingOrders, closedOrders));
  });

  for (const { action, status } of DECISIONS) {
    routes.post(`/orders/:reference{[A-Z0-9-]+}/${action}`, async (context) => {
      const order = await closeOrder(dependencies, context.req.param('reference'), {
        status,
        closedByUserId: context.get('user').userId,
      });
      if (order === null) return context.redirect(`${portalUrl}/admin?notice=alreadyClosed`, 303);
      const isMailed = await sendOrderMail(dependencies, order);
      return context.redirect(`${portalUrl}/admin?notice=${isMailed ? status : 'mailFailed'}`, 303);
    });
  }

  return routes;
}
