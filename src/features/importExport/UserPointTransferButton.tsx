import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { getUserPointStore, useRecords } from '../records';
import { RouteImportSheet } from './RouteImportSheet';
import { useExportActions } from './useExportActions';
import { useRouteImport } from './useRouteImport';

/** Opens the menu that imports user points and exports all of them. */
export function UserPointTransferButton(): ReactElement {
  const { t } = useTranslation(['importExport', 'userPoints']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const userPoints = useRecords(getUserPointStore);
  const routeImport = useRouteImport();
  const exportActions = useExportActions(
    userPoints.length > 0 ? () => ({ name: t('userPoints:title'), userPoints }) : null,
  );
  const importAction = {
    icon: FileInput,
    title: t('importFile'),
    subtitle: t('importFormats'),
    onPress: routeImport.pickFile,
  };

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={t('transfer')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionMenu
          title={t('transfer')}
          actions={[importAction, ...exportActions]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <RouteImportSheet routeImport={routeImport} />
    </>
  );
}
