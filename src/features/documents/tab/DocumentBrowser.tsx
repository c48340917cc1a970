import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { colors, radii, spacing } from '../../../config/theme';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { useLayout } from '../../../hooks/useLayout';
import { useMissionEditor } from '../../missionEditor';
import { PAGE_LAYOUTS, PAPER_SIZES, type PaperSize } from '../layout/paperSizes';
import type { DocumentKind } from '../renderDocuments';
import { DocumentList } from './DocumentList';
import { DocumentPreview } from './DocumentPreview';
import { ExportList } from './ExportList';
import { ListGroup } from './ListGroup';
import { ShareControls } from './ShareControls';
import { useDocumentRenderer } from './useDocumentRenderer';
import { useDocumentSharing } from './useDocumentSharing';

/** From this window width the preview is beside the list; below it, the preview is a sheet. */
const SPLIT_LAYOUT_MIN_WIDTH = 740;
const LIST_COLUMN_WIDTH = 352;

interface DocumentBrowserProps {
  readonly paperSize: PaperSize;
  readonly onPaperSizeChange: (paperSize: PaperSize) => void;
}

export function DocumentBrowser({ paperSize, onPaperSizeChange }: DocumentBrowserProps): ReactElement {
  const { t } = useTranslation('documents');
  const { mission, isReadOnly, openTab } = useMissionEditor();
  const isSplit = useLayout().width >= SPLIT_LAYOUT_MIN_WIDTH;
  const layout = PAGE_LAYOUTS[paperSize];
  const renderDocuments = useDocumentRenderer(layout);
  const documents = useMemo(() => renderDocuments(), [renderDocuments]);
  const sharing = useDocumentSharing(layout);
  const [openKind, setOpenKind] = useState<DocumentKind | null>(null);

  const kind = openKind !== null && documents[openKind].pageCount > 0 ? openKind : 'briefing';
  const title = t(`kinds.${kind}.title`);
  const subtitle = joinPhrases([
    t('tab.pageCount', { count: documents[kind].pageCount }),
    t(`tab.paperSizes.${paperSize}`),
    mission.status === 'draft' && t('tab.draft'),
  ]);
  const preview = <DocumentPreview title={title} html={documents[kind].html} layout={layout} />;
  // While the editor offers Mark planned, that is the view's primary action.
  const shareVariant = mission.status === 'draft' && !isReadOnly ? 'secondary' : 'primary';
  const shareProps = { kind, label: t('tab.share'), sharing };

  return (
    <View style={styles.container}>
      <View style={isSplit ? styles.listColumn : styles.fill}>
        <ScrollContent>
          {documents.navigationLog.pageCount === 0 && (
            <Notice
              tone="info"
              title={t('tab.noRoute.title')}
              message={t('tab.noRoute.message')}
              action={{ label: t('tab.noRoute.action'), onPress: () => openTab('Route') }}
            />
          )}
          <DocumentList documents={documents} selectedKind={isSplit ? kind : null} onSelect={setOpenKind} />
          {!isSplit && (
            <ShareControls kind="briefing" label={t('tab.shareBriefing')} variant={shareVariant} sharing={sharing} />
          )}
          <ListGroup title={t('tab.paperSize')}>
            <SegmentedControl
              isLabelHidden
              label={t('tab.paperSize')}
              options={PAPER_SIZES.map((value) => ({ value, label: t(`tab.paperSizes.${value}`) }))}
              value={paperSize}
              onChange={onPaperSizeChange}
            />
          </ListGroup>
          <ExportList />
        </ScrollContent>
      </View>
      {isSplit && (
        <View style={styles.previewCard}>
          <View style={styles.previewHeader}>
            <View style={styles.previewTitles}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              <AppText variant="secondary">{subtitle}</AppText>
            </View>
            <ShareControls {...shareProps} variant={shareVariant} />
          </View>
          {preview}
        </View>
      )}
      {!isSplit && openKind !== null && (
        <Sheet
          title={title}
          subtitle={subtitle}
          contentMode="fill"
          footer={<ShareControls {...shareProps} variant="primary" />}
          onClose={() => setOpenKind(null)}
        >
          {preview}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listColumn: { width: LIST_COLUMN_WIDTH },
  previewCard: {
    flex: 1,
    marginRight: spacing.md,
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  previewHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  previewTitles: { flexGrow: 1, flexBasis: 180 },
});
