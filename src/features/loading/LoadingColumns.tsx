import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';

const TWO_COLUMN_MIN_WIDTH = 640;
const THREE_COLUMN_MIN_WIDTH = 980;

type LoadingColumnsProps = Readonly<
  Record<'summary' | 'cabin' | 'fuel' | 'warnings' | 'actions' | 'list' | 'envelopes', ReactNode>
>;

/** Arranges the parts of the Loading tab in one, two or three scrolling columns. */
export function LoadingColumns({
  summary,
  cabin,
  fuel,
  warnings,
  actions,
  list,
  envelopes,
}: LoadingColumnsProps): ReactElement {
  const { width, contentInsets } = useLayout();
  const panelWidth = width - contentInsets.left - contentInsets.right;
  const hasCabinColumn = panelWidth >= TWO_COLUMN_MIN_WIDTH;
  const hasEnvelopeColumn = panelWidth >= THREE_COLUMN_MIN_WIDTH;

  return (
    <View style={styles.columns}>
      {hasCabinColumn && (
        <ScrollContent style={styles.sideColumn} contentContainerStyle={styles.content}>
          {cabin}
          {!hasEnvelopeColumn && envelopes}
        </ScrollContent>
      )}
      <ScrollContent style={styles.mainColumn} contentContainerStyle={styles.content}>
        {summary}
        {!hasCabinColumn && cabin}
        {!hasCabinColumn && actions}
        {fuel}
        {warnings}
        {hasCabinColumn ? actions : envelopes}
        {list}
      </ScrollContent>
      {hasEnvelopeColumn && (
        <ScrollContent style={styles.sideColumn} contentContainerStyle={styles.content}>
          {envelopes}
        </ScrollContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  sideColumn: { width: 320, flexGrow: 0, flexShrink: 0 },
  mainColumn: { flex: 1 },
  content: { paddingHorizontal: 0 },
});
