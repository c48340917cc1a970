import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import type { MissionEditorRoutes, MissionsRoutes } from '../config/routes';
import { EditorFrame, MissionEditorProvider } from '../features/missionEditor';
import { EditorMenuButton, ReadOnlyBar } from '../features/missions';
import { MissionStatusActions } from '../features/warnings';
import { DocumentsScreen } from '../screens/missionEditor/DocumentsScreen';
import { FmsExportScreen } from '../screens/missionEditor/FmsExportScreen';
import { IfrOptionsScreen } from '../screens/missionEditor/IfrOptionsScreen';
import { LoadingScreen } from '../screens/missionEditor/LoadingScreen';
import { PerformanceScreen } from '../screens/missionEditor/PerformanceScreen';
import { RouteScreen } from '../screens/missionEditor/RouteScreen';
import { WeatherScreen } from '../screens/missionEditor/WeatherScreen';
import { TAB_DEFAULTS } from './navigatorDefaults';

const EditorTabs = createBottomTabNavigator<MissionEditorRoutes>();

/** Mounts only the active tab, so that an edit or a drag renders one tab and not seven. */
function ActiveTabContent({ children }: { readonly children: ReactNode }): ReactElement | null {
  const { key } = useRoute();
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return isActive ? <ErrorBoundary>{children}</ErrorBoundary> : null;
}

export function MissionEditorNavigator({
  route,
}: NativeStackScreenProps<MissionsRoutes, 'MissionEditor'>): ReactElement {
  const { missionId } = route.params;
  return (
    <MissionEditorProvider key={missionId} missionId={missionId}>
      <EditorTabs.Navigator
        {...TAB_DEFAULTS}
        tabBar={() => null}
        screenLayout={({ children }) => <ActiveTabContent>{children}</ActiveTabContent>}
        layout={({ state, children }) => {
          const activeTab = state.routes[state.index]?.name ?? 'Route';
          return (
            <EditorFrame
              activeTab={activeTab}
              menuButton={<EditorMenuButton />}
              readOnlyBar={<ReadOnlyBar />}
              renderStatusActions={(isStretched) => (
                <MissionStatusActions isStretched={isStretched} isPrimary={activeTab !== 'Weather'} />
              )}
            >
              {children}
            </EditorFrame>
          );
        }}
      >
        <EditorTabs.Screen name="Route" component={RouteScreen} />
        <EditorTabs.Screen name="Loading" component={LoadingScreen} />
        <EditorTabs.Screen name="Weather" component={WeatherScreen} />
        <EditorTabs.Screen name="Performance" component={PerformanceScreen} />
        <EditorTabs.Screen name="Documents" component={DocumentsScreen} />
        <EditorTabs.Screen name="IfrOptions" component={IfrOptionsScreen} />
        <EditorTabs.Screen name="FmsExport" component={FmsExportScreen} />
      </EditorTabs.Navigator>
    </MissionEditorProvider>
  );
}
