import { type NavigationProp, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { MainRoutes, MissionEditorRoutes, RootRoutes } from '../config/routes';

/** Opens any screen from any other, so that features need not know how the navigators are nested. */
export interface AppNavigation {
  goBack(): void;
  openMissionList(): void;
  openMissionEditor(missionId: string, tab?: keyof MissionEditorRoutes): void;
  openUserPoints(): void;
  openSyncConflicts(): void;
  openFlight(missionId?: string): void;
  openAircraftEditor(aircraftId?: string): void;
  openTraceReplay(traceId: string): void;
  openDataPacks(regionId?: string): void;
  openSection(section: keyof MainRoutes): void;
  openSubscriptionGate(): void;
}

/** Keeps the stack's list screen beneath the target, and returns to the target when it is already in the stack. */
const STACK_OPTIONS = { initial: false, pop: true } as const;

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<RootRoutes>>();
  return useMemo(() => {
    const openMainScreen = (params: NavigatorScreenParams<MainRoutes>): void =>
      navigation.navigate('Main', params, { pop: true });
    return {
      goBack: () => navigation.goBack(),
      openMissionList: () => openMainScreen({ screen: 'MissionsTab', params: { screen: 'MissionList', pop: true } }),
      openMissionEditor: (missionId, tab = 'Route') =>
        openMainScreen({
          screen: 'MissionsTab',
          params: { screen: 'MissionEditor', params: { missionId, screen: tab }, ...STACK_OPTIONS },
        }),
      openUserPoints: () =>
        openMainScreen({ screen: 'MissionsTab', params: { screen: 'UserPoints', ...STACK_OPTIONS } }),
      openSyncConflicts: () =>
        openMainScreen({ screen: 'MissionsTab', params: { screen: 'SyncConflicts', ...STACK_OPTIONS } }),
      openFlight: (missionId) => openMainScreen({ screen: 'Fly', params: { missionId } }),
      openAircraftEditor: (aircraftId) =>
        openMainScreen({
          screen: 'AircraftTab',
          params: { screen: 'AircraftEditor', params: { aircraftId }, ...STACK_OPTIONS },
        }),
      openTraceReplay: (traceId) =>
        openMainScreen({
          screen: 'TracesTab',
          params: { screen: 'TraceReplay', params: { traceId }, ...STACK_OPTIONS },
        }),
      openDataPacks: (regionId) => openMainScreen({ screen: 'DataPacks', params: { regionId } }),
      openSection: (section) => openMainScreen({ screen: section }),
      openSubscriptionGate: () => navigation.navigate('SubscriptionGate'),
    };
  }, [navigation]);
}
