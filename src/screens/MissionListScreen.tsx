import type { ReactElement } from 'react';

import { MissionList } from '../features/missions';
import { PlanningAidNotice } from '../features/preferences';

export function MissionListScreen(): ReactElement {
  return (
    <>
      <MissionList />
      <PlanningAidNotice />
    </>
  );
}
