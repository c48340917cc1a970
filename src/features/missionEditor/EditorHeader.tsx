import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { formatAircraftName } from './formatAircraftName';
import { useEditorFrame } from './useEditorFrame';
import { useMissionEditor } from './useMissionEditor';

interface EditorHeaderProps {
  readonly isMapTab: boolean;
  readonly children: ReactNode;
}

export function EditorHeader({ isMapTab, children }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation('missions');
  const { isWide } = useLayout();
  const { formatDateTime } = useFormatters();
  const { openMissionList } = useAppNavigation();
  const { storedMission, plan } = useMissionEditor();
  const { panelSize, setPanelSize } = useEditorFrame();

  const aircraftName = isWide && !isMapTab ? formatAircraftName(plan.aircraft) : plan.aircraft.registration;
  const subtitle = [t(`status.${storedMission.status}`), formatDateTime(storedMission.departureAt), aircraftName].join(
    ' · ',
  );
  const canExpand = isWide ? panelSize === 'collapsed' : panelSize !== 'expanded';
  const reducedSize = isWide ? 'collapsed' : 'regular';
  return (
    <ScreenHeader
      title={storedMission.name}
      subtitle={subtitle}
      onBack={openMissionList}
      isInSheet={!isWide && isMapTab}
    >
      {isMapTab && (
        <IconButton
          icon={canExpand ? Maximize2 : Minimize2}
          accessibilityLabel={t(canExpand ? 'editor.expandPanel' : 'editor.collapsePanel')}
          onPress={() => setPanelSize(canExpand ? 'expanded' : reducedSize)}
        />
      )}
      {children}
    </ScreenHeader>
  );
}
