import { useState } from 'react';

import { useLayout } from '../../../hooks/useLayout';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';

/** A narrow window of this height, such as a portrait tablet, has room for the map, the profile and the list. */
const MIN_PERMANENT_PROFILE_WINDOW_HEIGHT = 1100;

export interface ProfileVisibility {
  readonly isShown: boolean;
  /** Null where the profile is always shown. */
  readonly toggleProfile: (() => void) | null;
}

/** On a phone the vertical profile replaces the waypoint list on request, so that the map stays visible above it. */
export function useProfileVisibility(): ProfileVisibility {
  const { isWide, height } = useLayout();
  const { panelSize, setPanelSize } = useEditorFrame();
  const hasLegs = useMissionEditor().plan.legs.length > 0;
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested && panelSize !== 'collapsed') setIsRequested(false);

  if (isWide || height >= MIN_PERMANENT_PROFILE_WINDOW_HEIGHT) return { isShown: hasLegs, toggleProfile: null };
  return {
    isShown: isRequested,
    toggleProfile() {
      setIsRequested(!isRequested);
      setPanelSize(isRequested ? 'regular' : 'collapsed');
    },
  };
}
