import Mountain from 'lucide-react-native/icons/mountain';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { MapLayersButton, MapToolbar, MapToolbarButton, MapZoomButtons } from '../../chart';
import { useMissionEditor } from '../../missionEditor';
import type { RouteToolProps } from '../routeTool';
import type { ProfileVisibility } from './useProfileVisibility';

/** In a shorter window the map has room for five buttons, so Redo replaces the fit button. */
const MIN_SIX_BUTTON_WINDOW_HEIGHT = 740;

interface RouteToolbarProps extends RouteToolProps {
  readonly profile: ProfileVisibility;
  readonly onFitRoute: () => void;
}

export function RouteToolbar({ profile, onOpenTool, onFitRoute }: RouteToolbarProps): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { isWide, width, height } = useLayout();
  const { isReadOnly, canUndo, canRedo, undoEdit, redoEdit } = useMissionEditor();
  const isTablet = profile.toggleProfile === null;
  const hasFitButton = isTablet || !canRedo || height >= MIN_SIX_BUTTON_WINDOW_HEIGHT;

  return (
    <MapToolbar style={!isWide && width > height && styles.horizontal}>
      {!isWide && !isReadOnly && (
        <MapToolbarButton
          icon={Search}
          label={t('map.search')}
          onPress={() => onOpenTool({ kind: 'search', waypointId: null })}
        />
      )}
      <MapLayersButton />
      {isWide && <MapZoomButtons />}
      {hasFitButton && <MapToolbarButton icon={Scan} label={t('map.fit')} onPress={onFitRoute} />}
      {profile.toggleProfile && (
        <MapToolbarButton
          icon={Mountain}
          label={t('map.profile')}
          isSelected={profile.isShown}
          onPress={profile.toggleProfile}
        />
      )}
      {!isReadOnly && (
        <MapToolbarButton icon={Undo2} label={t('common:undo')} isDisabled={!canUndo} onPress={undoEdit} />
      )}
      {!isReadOnly && (isTablet || canRedo) && (
        <MapToolbarButton icon={Redo2} label={t('common:redo')} isDisabled={!canRedo} onPress={redoEdit} />
      )}
    </MapToolbar>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
});
