import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/layout/Panel';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { LoadingState } from '../../../components/LoadingState';
import { sizes } from '../../../config/theme';
import type { Trace } from '../../../domain/traces/trace';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { getTraceStore, useRecord } from '../../records';
import { TraceMap } from '../TraceMap';
import { TraceMenu } from '../TraceMenu';
import { useTracePoints } from '../useTracePoints';
import { ReplayPlayer } from './ReplayPlayer';

const BOTTOM_PANEL_HEIGHT_FRACTION = 0.55;

function ReplayContent({ trace }: { readonly trace: Trace }): ReactElement {
  const { t } = useTranslation(['traces', 'common']);
  const { data: points, isError, refetch } = useTracePoints(trace.id);
  if (points) return <ReplayPlayer trace={trace} points={points} />;
  if (!isError) return <LoadingState label={t('replay.loading')} />;
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title={t('replay.failedTitle')}
      message={t('replay.failedMessage')}
      action={{ label: t('common:retry'), onPress: () => void refetch() }}
    />
  );
}

/** The map with a panel beside it, or below it in portrait. */
export function TraceReplay({ traceId }: { readonly traceId: string }): ReactElement {
  const { t } = useTranslation('traces');
  const { goBack } = useAppNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { width, height, isWide, safeArea, contentInsets, workPanelWidth } = useLayout();
  const trace = useRecord(getTraceStore, traceId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const isSidePanel = isWide || width > height;
  const panelWidth = Math.max(workPanelWidth, sizes.minSheetWidth);
  const panelHeight = Math.round(height * BOTTOM_PANEL_HEIGHT_FRACTION);
  const mapInsets = isSidePanel
    ? { ...contentInsets, right: contentInsets.right + panelWidth + sizes.panelInset }
    : { ...contentInsets, bottom: panelHeight + sizes.panelInset };
  const panelStyle = isSidePanel
    ? { ...contentInsets, left: undefined, width: panelWidth }
    : [styles.bottomPanel, { height: panelHeight, paddingBottom: safeArea.bottom }];
  const title = trace ? (trace.missionName ?? t('noMission')) : t('title');

  return (
    <>
      {trace && <TraceMap trace={trace} insets={mapInsets} />}
      <Panel style={[styles.panel, panelStyle]}>
        <ScreenHeader
          title={title}
          subtitle={trace && `${formatDate(trace.startedAt)} · ${formatTime(trace.startedAt)}`}
          onBack={goBack}
        >
          {trace && (
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('options', { name: title })}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </ScreenHeader>
        {trace ? (
          <ReplayContent key={trace.id} trace={trace} />
        ) : (
          <EmptyState icon={FileX} title={t('replay.deletedTitle')} />
        )}
      </Panel>
      <TraceMenu trace={isMenuOpen ? trace : null} onClose={() => setIsMenuOpen(false)} onDeleted={goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute' },
  bottomPanel: {
    left: 0,
    right: 0,
    bottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
