import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { spacing } from '../../../config/theme';
import type { PreparedFlightPlan } from '../../../formats/icao/prepareFlightPlan';
import { useServices } from '../../../hooks/useServices';
import { createFileName } from '../../../services/documents/createFileName';
import { useRequireSubscription } from '../../account';
import { useFileExport } from '../../importExport';

interface FlightPlanActionsProps {
  readonly flightPlan: PreparedFlightPlan;
  readonly fileTitle: string;
}

export function FlightPlanActions({ flightPlan, fileTitle }: FlightPlanActionsProps): ReactElement {
  const { t } = useTranslation('ifr');
  const { documentService } = useServices();
  const requireSubscription = useRequireSubscription();
  const exportFile = useFileExport();
  const showToast = useShowToast();
  const content = `${flightPlan.messageText}\n\n${flightPlan.supplementaryText}\n`;

  async function copyFlightPlan(): Promise<void> {
    if (!requireSubscription()) return;
    try {
      await documentService.copyText(content);
      showToast({ message: t('flightPlan.copied'), tone: 'success' });
    } catch {
      showToast({ message: t('flightPlan.copyFailed'), tone: 'danger' });
    }
  }

  return (
    <Columns gap={spacing.sm}>
      <Button icon={Copy} label={t('flightPlan.copy')} onPress={() => void copyFlightPlan()} />
      <Button
        icon={Share}
        variant="primary"
        label={t('flightPlan.share')}
        onPress={() => void exportFile({ fileName: createFileName(fileTitle, 'txt'), mimeType: 'text/plain', content })}
      />
    </Columns>
  );
}
