import Layers from 'lucide-react-native/icons/layers';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerPickerSheet } from './LayerPickerSheet';
import { MapToolbarButton, ToolbarSizeContext } from './MapToolbar';

/** Opens the layer picker. `children` are the screen's own switches, shown in the picker below night mode. */
export function MapLayersButton({ children }: { readonly children?: ReactNode }): ReactElement {
  const { t } = useTranslation('chart');
  const size = useContext(ToolbarSizeContext);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MapToolbarButton
        icon={Layers}
        label={t('picker.title')}
        isSelected={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <LayerPickerSheet size={size} onClose={() => setIsOpen(false)}>
          {children}
        </LayerPickerSheet>
      )}
    </>
  );
}
