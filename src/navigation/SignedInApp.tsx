import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapProvider } from '../components/map';
import { navigationTheme } from '../config/libraryThemes';
import { colors } from '../config/theme';
import { SubscriptionMonitor } from '../features/account';
import { ChartMap } from '../features/chart';
import { FlightRuntime } from '../features/flight';
import { PreferencesProvider } from '../features/preferences';
import { RecordsGate, StorageNotice } from '../features/records';
import { SyncRunner } from '../features/sync';
import { WeatherQueueRunner } from '../features/weather';
import { RootNavigator } from './RootNavigator';

/** The shared map, the screens above it, and the work that continues on every screen. */
export function SignedInApp(): ReactElement {
  const statusBarHeight = useSafeAreaInsets().top;
  return (
    <PreferencesProvider>
      <RecordsGate>
        <SubscriptionMonitor />
        <SyncRunner />
        <WeatherQueueRunner />
        <FlightRuntime />
        <MapProvider>
          <ChartMap />
          <View style={[styles.statusBarScrim, { height: statusBarHeight }]} />
          {/* An edge-to-edge window does not resize for the keyboard on either platform. */}
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill}>
              <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                <Portal.Host>
                  <RootNavigator />
                </Portal.Host>
              </NavigationContainer>
            </View>
          </KeyboardAvoidingView>
        </MapProvider>
        <StorageNotice />
      </RecordsGate>
    </PreferencesProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.scrim },
});
