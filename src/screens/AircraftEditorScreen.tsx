import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PanelScreen } from '../components/layout/PanelScreen';
import type { AircraftRoutes } from '../config/routes';
import { AircraftEditor } from '../features/aircraft';

export function AircraftEditorScreen({
  route,
}: NativeStackScreenProps<AircraftRoutes, 'AircraftEditor'>): ReactElement {
  const { aircraftId } = route.params;
  return (
    <PanelScreen variant="wide" hasBottomInset>
      <AircraftEditor key={aircraftId} aircraftId={aircraftId} />
    </PanelScreen>
  );
}
