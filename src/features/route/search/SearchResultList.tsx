import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { spacing } from '../../../config/theme';
import { useServices } from '../../../hooks/useServices';
import { RouteTextResult } from '../../ifr';
import { useInstalledPacks } from '../../packs';
import { SearchResultRow, type PointSelectionProps } from './SearchResultRow';
import type { PointSearch } from './usePointSearch';

export interface SearchActionProps extends PointSelectionProps {
  /** Shown beside Paste until the pilot types. */
  readonly shortcuts?: readonly ButtonProps[];
  /** When set, a query that matches no point can be a whole route. Called once that route is applied. */
  readonly onRouteApplied?: () => void;
}

interface SearchResultListProps extends SearchActionProps {
  readonly search: PointSearch;
  readonly initialQuery?: string;
}

export function SearchResultList({
  search,
  initialQuery = '',
  shortcuts = [],
  onRouteApplied,
  ...selectionProps
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation('route');
  const { documentService } = useServices();
  const showToast = useShowToast();
  const hasNavdb = useInstalledPacks().some(({ pack }) => pack.kind === 'navdb');
  const { query, results } = search;
  const isBlank = query.trim() === '';

  async function pasteQuery(): Promise<void> {
    const text = (await documentService.readClipboardText().catch(() => '')).replace(/\s+/g, ' ').trim();
    if (text) search.setQuery(text);
    else showToast({ message: t('search.clipboardEmpty') });
  }

  const noMatch = <EmptyState icon={SearchX} title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />;
  const noMatchContent = onRouteApplied ? (
    <RouteTextResult text={query} near={search.near} fallback={noMatch} onApplied={onRouteApplied} />
  ) : (
    noMatch
  );

  return (
    <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {(isBlank || query === initialQuery) && (
        <Columns gap={6} minColumnWidth={150}>
          <Button icon={ClipboardPaste} label={t('search.paste')} onPress={() => void pasteQuery()} />
          {shortcuts.map((shortcut) => (
            <Button key={shortcut.label} {...shortcut} />
          ))}
        </Columns>
      )}
      {isBlank && results.length > 0 && (
        <AppText variant="label" role="heading" style={styles.heading}>
          {t('search.nearby')}
        </AppText>
      )}
      {search.isAmbiguous && <Notice tone="caution" title={t('search.ambiguous')} />}
      {results.map((result, index) => (
        <SearchResultRow key={index} result={result} near={search.near} {...selectionProps} />
      ))}
      {results.length === 0 && !hasNavdb && (
        <Notice tone="info" title={t('search.noNavdbTitle')} message={t('search.noNavdbMessage')} />
      )}
      {results.length === 0 && !isBlank && noMatchContent}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0, gap: 6 },
  heading: { marginTop: spacing.sm, marginLeft: spacing.xs },
});
