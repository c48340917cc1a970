import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/overlays/Sheet';
import type { RegionListing } from '../../../domain/packs/regionListing';
import type { PackDeletion } from './DeletePacksDialog';

interface RegionDetailsSheetProps {
  readonly listing: RegionListing;
  readonly onDelete: (deletion: PackDeletion) => void;
  readonly onClose: () => void;
}

export function RegionDetailsSheet({
  listing: { region, packs },
  onDelete,
  onClose,
}: RegionDetailsSheetProps): ReactElement {
  const { t } = useTranslation('packs');
  const storedPacks = packs.filter(({ isOnDevice }) => isOnDevice);

  function requestDeletion(): void {
    onClose();
    onDelete({ name: region.name, packs: storedPacks });
  }

  return (
    <Sheet title={region.name} subtitle={t('details.subtitle')} onClose={onClose}>
      {packs.map(({ kind, credits }) => (
        <Card key={kind} title={t(`kinds.${kind}`)}>
          {credits.map((credit, creditIndex) => (
            <AppText key={creditIndex}>{credit}</AppText>
          ))}
        </Card>
      ))}
      {storedPacks.length > 0 && (
        <Button variant="danger" icon={Trash} label={t('details.deleteRegion')} onPress={requestDeletion} />
      )}
    </Sheet>
  );
}
