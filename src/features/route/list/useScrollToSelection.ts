import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

/** The selected row grows, and the list measures it in a later frame. */
const LAYOUT_DELAY_MS = 150;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

interface ScrollProps<Item> extends Pick<
  FlatListProps<Item>,
  'onContentSizeChange' | 'onScrollToIndexFailed' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
  readonly ref: RefObject<FlatList<Item> | null>;
}

/** Returns the list props that centre a newly selected row unless it is fully visible. An index of -1 is no selection. */
export function useScrollToSelection<Item>(selectedIndex: number): ScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const visibleRowsRef = useRef<readonly ViewToken[]>([]);
  const isRetryPendingRef = useRef(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (selectedIndex < 0) return undefined;
    const timer = setTimeout(() => {
      isRetryPendingRef.current = false;
      if (visibleRowsRef.current.some(({ index }) => index === selectedIndex)) return;
      ref.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [retryCount, selectedIndex]);

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
      visibleRowsRef.current = viewableItems;
    }, []),
    // An unmeasured row is reached by jumping to its estimated offset, and retrying each time the list grows.
    onScrollToIndexFailed({ index, averageItemLength }) {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      isRetryPendingRef.current = true;
    },
    onContentSizeChange() {
      if (isRetryPendingRef.current) setRetryCount((count) => count + 1);
    },
  };
}
