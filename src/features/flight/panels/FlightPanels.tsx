import type { ReactElement } from 'react';

import { getUserPointStore, useRecord } from '../../records';
import { MarkListPanel } from '../marks/MarkListPanel';
import { MarkPanel } from '../marks/MarkPanel';
import { SearchPanel } from '../marks/SearchPanel';
import { NearestPanel } from '../nearest/NearestPanel';
import { FuelPanel } from './FuelPanel';
import { MenuPanel } from './MenuPanel';
import { MissionPickerPanel } from './MissionPickerPanel';
import { useOpenPanel } from './panelStore';
import { RoutePanel } from './RoutePanel';

export function FlightPanels(): ReactElement | null {
  const panel = useOpenPanel();
  const userPoint = useRecord(getUserPointStore, panel && 'userPointId' in panel ? panel.userPointId : null);

  switch (panel?.kind) {
    case 'menu':
      return <MenuPanel />;
    case 'nearest':
      return <NearestPanel />;
    case 'route':
      return <RoutePanel />;
    case 'missions':
      return <MissionPickerPanel />;
    case 'fuel':
      return <FuelPanel />;
    case 'marks':
      return <MarkListPanel />;
    case 'mark':
      return userPoint ? <MarkPanel key={userPoint.id} userPoint={userPoint} /> : <MarkListPanel />;
    case 'search':
      return userPoint ? <SearchPanel userPoint={userPoint} /> : <MarkListPanel />;
    case undefined:
      return null;
  }
}
