import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../../components/LoadingState';
import { useMissionEditor } from '../../missionEditor';
import { DocumentBrowser } from './DocumentBrowser';
import { usePaperSize } from './usePaperSize';

export function DocumentsTab(): ReactElement {
  const { t } = useTranslation('documents');
  const { isPlanLoading } = useMissionEditor();
  const { paperSize, setPaperSize } = usePaperSize();
  // The figures and warnings of a loading plan are provisional, and must not be printed.
  if (isPlanLoading || paperSize === null) return <LoadingState label={t('tab.loading')} />;
  return <DocumentBrowser paperSize={paperSize} onPaperSizeChange={setPaperSize} />;
}
