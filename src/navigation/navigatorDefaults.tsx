import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';

function renderInErrorBoundary({ children }: { readonly children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** Screens are transparent panels over one map: a slide or a swipe-back would show two at once. */
export const STACK_DEFAULTS = {
  screenLayout: renderInErrorBoundary,
  screenOptions: { headerShown: false, animation: 'none', gestureEnabled: false },
} as const;

export const TAB_DEFAULTS = {
  screenLayout: renderInErrorBoundary,
  screenOptions: { headerShown: false },
} as const;
