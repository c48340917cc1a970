import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SyncStatusLine } from '../sync';

interface MissionListHeaderProps {
  /** Null hides the button. */
  readonly onCreate: (() => void) | null;
  readonly onImport: () => void;
}

export function MissionListHeader({ onCreate, onImport }: MissionListHeaderProps): ReactElement {
  const { t } = useTranslation(['missions', 'importExport']);
  const { openUserPoints } = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [
    { title: t('menu.userPoints'), subtitle: t('menu.userPointsHint'), icon: MapPin, onPress: openUserPoints },
    {
      title: t('importExport:importFile'),
      subtitle: t('importExport:importFormats'),
      icon: FileInput,
      onPress: onImport,
    },
  ];
  return (
    <ScreenHeader title={t('title')} subtitle={<SyncStatusLine />}>
      <IconButton icon={Ellipsis} accessibilityLabel={t('menu.listOptions')} onPress={() => setIsMenuOpen(true)} />
      {onCreate && (
        <Button
          variant="primary"
          icon={Plus}
          label={t('new')}
          accessibilityLabel={t('newMission')}
          onPress={onCreate}
        />
      )}
      {isMenuOpen && <ActionMenu title={t('title')} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </ScreenHeader>
  );
}
