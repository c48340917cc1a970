import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AircraftRoutes, MissionsRoutes, TracesRoutes } from '../config/routes';
import { AircraftEditorScreen } from '../screens/AircraftEditorScreen';
import { AircraftListScreen } from '../screens/AircraftListScreen';
import { MissionListScreen } from '../screens/MissionListScreen';
import { SyncConflictsScreen } from '../screens/SyncConflictsScreen';
import { TraceListScreen } from '../screens/TraceListScreen';
import { TraceReplayScreen } from '../screens/TraceReplayScreen';
import { UserPointsScreen } from '../screens/UserPointsScreen';
import { MissionEditorNavigator } from './MissionEditorNavigator';
import { STACK_DEFAULTS } from './navigatorDefaults';

const MissionsStack = createNativeStackNavigator<MissionsRoutes>();
const AircraftStack = createNativeStackNavigator<AircraftRoutes>();
const TracesStack = createNativeStackNavigator<TracesRoutes>();

export function MissionsNavigator(): ReactElement {
  return (
    <MissionsStack.Navigator {...STACK_DEFAULTS}>
      <MissionsStack.Screen name="MissionList" component={MissionListScreen} />
      <MissionsStack.Screen name="MissionEditor" component={MissionEditorNavigator} />
      <MissionsStack.Screen name="UserPoints" component={UserPointsScreen} />
      <MissionsStack.Screen name="SyncConflicts" component={SyncConflictsScreen} />
    </MissionsStack.Navigator>
  );
}

export function AircraftNavigator(): ReactElement {
  return (
    <AircraftStack.Navigator {...STACK_DEFAULTS}>
      <AircraftStack.Screen name="AircraftList" component={AircraftListScreen} />
      <AircraftStack.Screen
        name="AircraftEditor"
        component={AircraftEditorScreen}
        getId={({ params }) => params.aircraftId ?? 'new'}
      />
    </AircraftStack.Navigator>
  );
}

export function TracesNavigator(): ReactElement {
  return (
    <TracesStack.Navigator {...STACK_DEFAULTS}>
      <TracesStack.Screen name="TraceList" component={TraceListScreen} />
      <TracesStack.Screen name="TraceReplay" component={TraceReplayScreen} />
    </TracesStack.Navigator>
  );
}
