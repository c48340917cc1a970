import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LaunchScreen } from '../components/layout/LaunchScreen';
import type { MainRoutes, RootRoutes } from '../config/routes';
import { useInitialRouteName } from '../features/account';
import { useShouldResumeFlight } from '../features/flight';
import { DataPacksScreen } from '../screens/DataPacksScreen';
import { FlyScreen } from '../screens/FlyScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SubscriptionGateScreen } from '../screens/SubscriptionGateScreen';
import { MainTabBar } from './MainTabBar';
import { STACK_DEFAULTS, TAB_DEFAULTS } from './navigatorDefaults';
import { AircraftNavigator, MissionsNavigator, TracesNavigator } from './sectionNavigators';

const RootStack = createNativeStackNavigator<RootRoutes>();
const MainTabs = createBottomTabNavigator<MainRoutes>();

function MainNavigator(): ReactElement {
  return (
    <MainTabs.Navigator {...TAB_DEFAULTS} backBehavior="history" tabBar={(props) => <MainTabBar {...props} />}>
      <MainTabs.Screen name="MissionsTab" component={MissionsNavigator} />
      <MainTabs.Screen name="Fly" component={FlyScreen} />
      <MainTabs.Screen name="AircraftTab" component={AircraftNavigator} />
      <MainTabs.Screen name="TracesTab" component={TracesNavigator} />
      <MainTabs.Screen name="DataPacks" component={DataPacksScreen} />
      <MainTabs.Screen name="Settings" component={SettingsScreen} />
      <MainTabs.Screen name="More" component={MoreScreen} />
    </MainTabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const initialRouteName = useInitialRouteName();
  const shouldResumeFlight = useShouldResumeFlight();
  if (shouldResumeFlight === null) return <LaunchScreen />;
  return (
    <RootStack.Navigator {...STACK_DEFAULTS} initialRouteName={shouldResumeFlight ? 'Main' : initialRouteName}>
      <RootStack.Screen
        name="Main"
        component={MainNavigator}
        initialParams={shouldResumeFlight ? { screen: 'Fly' } : undefined}
      />
      <RootStack.Screen name="SubscriptionGate" component={SubscriptionGateScreen} options={{ animation: 'fade' }} />
    </RootStack.Navigator>
  );
}
