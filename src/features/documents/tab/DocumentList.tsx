import Files from 'lucide-react-native/icons/files';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { DOCUMENT_KINDS, type DocumentKind, type RenderedDocument } from '../renderDocuments';
import { ListGroup } from './ListGroup';

const ICONS = { briefing: Files, navigationLog: Route, weightAndBalance: Scale, manifest: Users };

interface DocumentListProps {
  readonly documents: Record<DocumentKind, RenderedDocument>;
  /** Null when the preview is not beside the list. */
  readonly selectedKind: DocumentKind | null;
  readonly onSelect: (kind: DocumentKind) => void;
}

export function DocumentList({ documents, selectedKind, onSelect }: DocumentListProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <ListGroup title={t('tab.documents')}>
      {DOCUMENT_KINDS.map((kind) => {
        const title = t(`kinds.${kind}.title`);
        const { pageCount } = documents[kind];
        return (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            title={title}
            subtitle={pageCount > 0 ? t(`kinds.${kind}.contents`) : t('tab.needsRoute')}
            trailing={
              pageCount > 0 && <AppText variant="secondary">{t('tab.pageCount', { count: pageCount })}</AppText>
            }
            accessibilityLabel={t('tab.preview', { title })}
            hasChevron={selectedKind === null}
            isSelected={kind === selectedKind}
            isDisabled={pageCount === 0}
            onPress={() => onSelect(kind)}
          />
        );
      })}
    </ListGroup>
  );
}
