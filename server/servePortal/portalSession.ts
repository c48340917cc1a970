import type { Context, MiddlewareHandler } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';

import { consumePortalToken, createPortalToken, readPortalToken } from '../accounts/portalTokens';
import { hasAdminRole } from '../accounts/roles';
import { readUserEmail } from '../accounts/users';
import type { ServerDependencies } from '../ServerDependencies';

/** The only cookie that Firebase Hosting forwards, should an operator put it in front of the portal. */
const COOKIE_NAME = '__session';

export interface PortalUser {
  readonly userId: string;
  readonly email: string;
  readonly isAdmin: boolean;
}

export interface SignedInEnvironment {
  Variables: { user: PortalUser };
}

function getCookieOptions({ settings }: ServerDependencies): CookieOptions {
  return { path: new URL(settings.portalUrl).pathname, httpOnly: true, secure: true, sameSite: 'Lax' };
}

export async function startSession(dependencies: ServerDependencies, context: Context, userId: string): Promise<void> {
  setCookie(
    context,
    COOKIE_NAME,
    await createPortalToken(dependencies, 'session', userId),
    getCookieOptions(dependencies),
  );
}

export async function endSession(dependencies: ServerDependencies, context: Context): Promise<void> {
  const token = getCookie(context, COOKIE_NAME);
  if (token === undefined) return;
  await consumePortalToken(dependencies, 'session', token);
  deleteCookie(context, COOKIE_NAME, getCookieOptions(dependencies));
}

async function readSessionUser(
  dependencies: ServerDependencies,
  token: string | undefined,
): Promise<PortalUser | null> {
  const userId = token === undefined ? null : await readPortalToken(dependencies, 'session', token);
  if (userId === null) return null;

  const { auth, firestore } = dependencies;
  const [{ disabled }, email, isAdmin] = await Promise.all([
    auth.getUser(userId),
    readUserEmail(firestore, userId),
    hasAdminRole(firestore, userId),
  ]);
  return disabled ? null : { userId, email, isAdmin };
}

/** Sets the `user` variable, or redirects to the sign-in page. The role is read on every request. */
export function requireSession(dependencies: ServerDependencies): MiddlewareHandler<SignedInEnvironment> {
  return async (context, next) => {
    const user = await readSessionUser(dependencies, getCookie(context, COOKIE_NAME));
    if (user === null) return context.redirect(`${dependencies.settings.portalUrl}/sign-in`, 303);
    context.set('user', user);
    return next();
  };
}
