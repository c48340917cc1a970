import type { ReactElement } from 'react';

import { PanelScreen } from '../components/layout/PanelScreen';
import { AircraftList } from '../features/aircraft';

export function AircraftListScreen(): ReactElement {
  return (
    <PanelScreen variant="wide">
      <AircraftList />
    </PanelScreen>
  );
}
