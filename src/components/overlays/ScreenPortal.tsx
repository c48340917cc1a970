import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { Portal } from 'react-native-paper';

import { FormattersContext, useFormatters } from '../../hooks/useFormatters';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

/**
 * Renders `children` above the screen, while that screen is focused. A portal drops the contexts between its host and
 * its caller, so navigation and formatters are provided again; any other context must be provided inside it.
 */
export function ScreenPortal({ children }: { readonly children: ReactNode }): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const formatters = useFormatters();
  if (!useIsScreenFocused()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </NavigationContext>
    </Portal>
  );
}
