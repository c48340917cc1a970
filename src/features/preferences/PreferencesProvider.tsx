import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { FormattersProvider } from '../../components/FormattersProvider';
import { LaunchScreen } from '../../components/layout/LaunchScreen';
import { useUserScope } from '../../hooks/useUserScope';
import { getPreferencesStore } from './preferencesStore';

/** Renders `children` once the user's units are known, so that no figure appears in the wrong unit. */
export function PreferencesProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { isLoaded, value } = useStore(getPreferencesStore(useUserScope()));
  return isLoaded ? <FormattersProvider units={value.units}>{children}</FormattersProvider> : <LaunchScreen />;
}
