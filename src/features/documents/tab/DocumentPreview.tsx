import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../hooks/useServices';
import type { PageLayout } from '../../../services/documents/DocumentService';
import { computePreviewWidthPx } from '../layout/renderPages';

interface DocumentPreviewProps {
  readonly title: string;
  readonly html: string;
  readonly layout: PageLayout;
}

export function DocumentPreview({ title, html, layout }: DocumentPreviewProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { HtmlView } = useServices();
  const [failedHtml, setFailedHtml] = useState<string | null>(null);

  if (html === failedHtml) {
    return (
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('tab.previewFailed.title')}
        message={t('tab.previewFailed.message')}
        action={{ label: t('common:retry'), variant: 'secondary', onPress: () => setFailedHtml(null) }}
      />
    );
  }
  return (
    <HtmlView
      html={html}
      contentWidthPx={computePreviewWidthPx(layout)}
      accessibilityLabel={t('tab.previewOf', { title })}
      onError={() => setFailedHtml(html)}
    />
  );
}
