import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { LaunchScreen } from './components/layout/LaunchScreen';
import { ToastProvider } from './components/overlays/ToastProvider';
import { fontAssets } from './config/fontAssets';
import { i18n } from './config/i18n/i18n';
import { paperTheme } from './config/libraryThemes';
import { colors } from './config/theme';
import { SessionProvider, useSession } from './features/account';
import { ServicesContext, useServices } from './hooks/useServices';
import { UserScopeContext } from './hooks/useUserScope';
import { SignedInApp } from './navigation/SignedInApp';
import { SignInScreen } from './screens/SignInScreen';
import type { AppServices } from './services/AppServices';
import { createUserScope } from './services/UserScope';

/** The API client reports a missing connection itself, and the user decides when to retry. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false } as const;

interface AppProps {
  readonly services: AppServices;
  /** Rendered above every screen, inside the app's providers. */
  readonly children?: ReactNode;
}

/** Gives each sign-in its own stores and query cache. */
function SessionScope({ children }: Pick<AppProps, 'children'>): ReactElement {
  const services = useServices();
  const userId = useSession()?.userId;
  const { scope, queryClient } = useMemo(
    () => ({
      scope: userId === undefined ? null : createUserScope(userId, services),
      queryClient: new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
    }),
    [userId, services],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <UserScopeContext value={scope}>
        <PaperProvider theme={paperTheme}>
          <ToastProvider key={userId}>
            <ErrorBoundary>{scope ? <SignedInApp /> : <SignInScreen />}</ErrorBoundary>
          </ToastProvider>
          {children}
        </PaperProvider>
      </UserScopeContext>
    </QueryClientProvider>
  );
}

export function App({ services, children }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <SessionProvider>
              {areFontsLoaded || fontError ? <SessionScope>{children}</SessionScope> : <LaunchScreen />}
            </SessionProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
