import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadingState } from '../../../components/LoadingState';
import { spacing } from '../../../config/theme';
import type { RegionListing } from '../../../domain/packs/regionListing';
import { ReadOnlyNotice } from '../../account';
import { CatalogueState } from './CatalogueState';
import { RegionCard } from './RegionCard';
import type { PackListing } from './usePackListing';

const SCROLL_RETRY_DELAY_MS = 100;

interface RegionListProps {
  readonly listing: PackListing;
  readonly selectedRegionId: string | null;
  readonly onSelectRegion: (regionId: string | null) => void;
}

export function RegionList({ listing, selectedRegionId, onSelectRegion }: RegionListProps): ReactElement {
  const { t } = useTranslation('packs');
  const listRef = useRef<FlatList<RegionListing>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { regions, nowMs, isLoading } = listing;
  const hasCatalogue = listing.isOnline && !isLoading && listing.catalogueError === null;
  const selectedIndex = regions.findIndex(({ region }) => region.id === selectedRegionId);

  const scrollToSelection = useCallback(() => {
    if (selectedIndex >= 0) listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);
  useEffect(() => {
    scrollToSelection();
    return () => clearTimeout(retryTimerRef.current);
  }, [scrollToSelection]);

  return (
    <FlatList
      ref={listRef}
      data={regions}
      keyExtractor={({ region }) => region.id}
      renderItem={({ item, index }) => (
        <RegionCard
          listing={item}
          nowMs={nowMs}
          hasCatalogue={hasCatalogue}
          isSelected={index === selectedIndex}
          onSelect={() => onSelectRegion(index === selectedIndex ? null : item.region.id)}
        />
      )}
      // The card has not been measured yet, and scrolling to its estimated offset renders it.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        retryTimerRef.current = setTimeout(scrollToSelection, SCROLL_RETRY_DELAY_MS);
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReadOnlyNotice />
          {regions.length > 0 && <CatalogueState listing={listing} />}
        </View>
      }
      ListEmptyComponent={<CatalogueState listing={listing} />}
      ListFooterComponent={isLoading ? <LoadingState label={t('loading')} /> : null}
      indicatorStyle="white"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.sm },
});
