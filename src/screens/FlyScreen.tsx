import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { MainRoutes } from '../config/routes';
import { InFlight } from '../features/flight';

export function FlyScreen({ route, navigation }: BottomTabScreenProps<MainRoutes, 'Fly'>): ReactElement {
  return (
    <InFlight
      requestedMissionId={route.params?.missionId}
      onMissionLoaded={() => navigation.setParams({ missionId: undefined })}
    />
  );
}
