import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Mission } from '../../domain/mission/mission';
import { useUserScope } from '../../hooks/useUserScope';
import { getMissionStore, listLiveRecords } from '../records';

/** Returns every mission as of the screen's last focus, so that an edit does not re-render the list under the editor. */
export function useMissionsWhileFocused(): readonly Mission[] {
  const missionStore = getMissionStore(useUserScope());
  const isFocused = useIsFocused();
  const focusedRecords = useStore(missionStore, ({ storedRecords }) => (isFocused ? storedRecords : null));
  const [shownRecords, setShownRecords] = useState(() => missionStore.getState().storedRecords);
  if (focusedRecords && focusedRecords !== shownRecords) setShownRecords(focusedRecords);
  return useMemo(() => listLiveRecords(shownRecords), [shownRecords]);
}
