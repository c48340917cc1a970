import BottomSheet from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { DiscardDialog } from '../forms/DiscardDialog';
import { IconButton } from '../IconButton';
import { ScrollContent } from '../layout/ScrollContent';
import { ScreenPortal } from './ScreenPortal';
import { FULL_HEIGHT_SNAP_POINT, SHEET_HANDLE_HEIGHT, SHEET_PROPS } from './sheetProps';

const MAX_SHEET_WIDTH = 560;
/** A side sheet that would leave less than this takes the full height, so that it never cuts a header in half. */
const MIN_UNCOVERED_PANEL_HEIGHT = 140;
export const NON_MODAL_MAX_HEIGHT_FRACTION = 0.56;

interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Called once the sheet has slid into view, when a field can take focus. */
  readonly onOpen?: () => void;
  readonly onClose: () => void;
  /** Asks before the user's dismissal calls `onClose`. */
  readonly hasUnsavedChanges?: boolean;
  /** Pinned below the content. */
  readonly footer?: ReactNode;
  /** `scroll` fits the sheet to its children and scrolls them. `fill` gives them the full height, for a list. */
  readonly contentMode?: 'scroll' | 'fill';
  /** A non-modal sheet has no backdrop, and leaves part of the map visible and usable. */
  readonly isModal?: boolean;
  readonly size?: 'regular' | 'flight';
  readonly children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. In the wide layout it covers the work panel. */
export function Sheet(props: SheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <ScreenPortal>
        <SheetSurface
          {...props}
          onClose={props.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : props.onClose}
        />
      </ScreenPortal>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={props.onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

function SheetSurface(props: SheetProps): ReactElement {
  const { title, subtitle, onClose, footer, contentMode = 'scroll', isModal = true, size, children } = props;
  const { t } = useTranslation();
  const { width, height, isWide, safeArea, contentInsets, workPanelWidth } = useLayout();
  const [containerHeight, setContainerHeight] = useState(height);
  const [headerHeight, setHeaderHeight] = useState<number>(sizes.flightTouchTarget);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  useBackHandler(onClose);

  const isSidePanel = isWide || width > height;
  // Without a backdrop, a narrower sheet would cut the controls beside it in half.
  const sideMargin = isModal ? Math.max(0, (width - MAX_SHEET_WIDTH) / 2) : 0;
  const containerStyle = isSidePanel
    ? { ...contentInsets, left: undefined, width: Math.max(workPanelWidth, sizes.minSheetWidth) }
    : { top: contentInsets.top, bottom: 0, left: sideMargin, right: sideMargin };
  const bottomPadding = isSidePanel ? 0 : safeArea.bottom;
  const maxHeight = Math.min(containerHeight, isModal || isSidePanel ? height : height * NON_MODAL_MAX_HEIGHT_FRACTION);
  const fittedHeight = SHEET_HANDLE_HEIGHT + headerHeight + contentHeight + (footer ? footerHeight : 0) + bottomPadding;
  const maxFittedHeight = isSidePanel ? maxHeight - MIN_UNCOVERED_PANEL_HEIGHT : maxHeight;
  const sheetHeight = contentMode === 'fill' || fittedHeight > maxFittedHeight ? maxHeight : Math.ceil(fittedHeight);

  return (
    <View aria-modal={isModal} role="dialog" aria-label={title} style={styles.overlay}>
      {isModal && <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      <View
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
        style={[styles.container, isSidePanel && styles.roundedClip, containerStyle]}
      >
        <BottomSheet
          {...SHEET_PROPS}
          snapPoints={[sheetHeight < containerHeight ? sheetHeight : FULL_HEIGHT_SNAP_POINT]}
          onChange={(snapIndex) => snapIndex >= 0 && props.onOpen?.()}
          enablePanDownToClose={!props.hasUnsavedChanges}
          onClose={onClose}
        >
          <View style={{ height: sheetHeight - SHEET_HANDLE_HEIGHT, paddingBottom: bottomPadding }}>
            <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)} style={styles.header}>
              <View style={styles.titles}>
                <AppText variant="heading" role="heading" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
              </View>
              <IconButton icon={X} size={size} accessibilityLabel={t('close')} onPress={onClose} />
            </View>
            {contentMode === 'fill' ? (
              <View style={styles.fillContent}>{children}</View>
            ) : (
              <ScrollContent
                contentContainerStyle={styles.scrollContent}
                onContentSizeChange={(_width, measuredHeight) => setContentHeight(measuredHeight)}
              >
                {children}
              </ScrollContent>
            )}
            {footer && (
              <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
                {footer}
              </View>
            )}
          </View>
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { position: 'absolute', pointerEvents: 'box-none' },
  roundedClip: { overflow: 'hidden', borderRadius: radii.panel },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 18,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  fillContent: { flex: 1 },
  scrollContent: { flexGrow: 0 },
  footer: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.control },
});
