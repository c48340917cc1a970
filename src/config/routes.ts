import type { NavigatorScreenParams } from '@react-navigation/native';

export type MissionEditorRoutes = {
  Route: undefined;
  Loading: undefined;
  Weather: undefined;
  Performance: undefined;
  Documents: undefined;
  /** These two have no tab button: the Route and Documents tabs open them. */
  IfrOptions: undefined;
  FmsExport: undefined;
};

export type MissionsRoutes = {
  MissionList: undefined;
  MissionEditor: { missionId: string; screen?: keyof MissionEditorRoutes };
  UserPoints: undefined;
  SyncConflicts: undefined;
};

export type AircraftRoutes = {
  AircraftList: undefined;
  /** Without an `aircraftId`, the editor creates an aircraft. */
  AircraftEditor: { aircraftId?: string };
};

export type TracesRoutes = {
  TraceList: undefined;
  TraceReplay: { traceId: string };
};

export type MainRoutes = {
  MissionsTab: NavigatorScreenParams<MissionsRoutes> | undefined;
  Fly: { missionId?: string } | undefined;
  AircraftTab: NavigatorScreenParams<AircraftRoutes> | undefined;
  TracesTab: NavigatorScreenParams<TracesRoutes> | undefined;
  DataPacks: { regionId?: string } | undefined;
  Settings: undefined;
  More: undefined;
};

export type RootRoutes = {
  Main: NavigatorScreenParams<MainRoutes> | undefined;
  SubscriptionGate: undefined;
};
