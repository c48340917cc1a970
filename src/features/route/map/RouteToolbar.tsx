import Redo2 from 'lucide-react-native/icons/redo-2';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { MapLayersButton, MapToolbar, MapToolbarButton } from '../../chart';
import { useMissionEditor } from '../../missionEditor';
import type { RouteToolProps } from '../routeTool';

export function RouteToolbar({
  onOpenTool,
  onFitRoute,
}: RouteToolProps & { readonly onFitRoute: () => void }): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { isWide, width, height } = useLayout();
  const { storedMission, isReadOnly, canUndo, canRedo, undoEdit, redoEdit } = useMissionEditor();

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
      <MapToolbarButton
        icon={Scan}
        label={t('map.fit')}
        isDisabled={storedMission.waypoints.length === 0}
        onPress={onFitRoute}
      />
      {!isReadOnly && (
        <MapToolbarButton icon={Undo2} label={t('common:undo')} isDisabled={!canUndo} onPress={undoEdit} />
      )}
      {!isReadOnly && (isWide || canRedo) && (
        <MapToolbarButton icon={Redo2} label={t('common:redo')} isDisabled={!canRedo} onPress={redoEdit} />
      )}
    </MapToolbar>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
});
