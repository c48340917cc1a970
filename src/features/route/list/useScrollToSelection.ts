import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

/** The selected row grows, and the list measures it in a later frame. */
const LAYOUT_DELAY_MS = 150;
/** A jump ends this many rows before the selection, so that the list still measures the rows around the selection. */
const JUMP_MARGIN_ROW_COUNT = 40;
const MIN_JUMP_ROW_COUNT = 20;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };

interface ScrollProps<Item> extends Pick<
  FlatListProps<Item>,
  'getItemLayout' | 'onContentSizeChange' | 'onScrollToIndexFailed' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
  readonly ref: RefObject<FlatList<Item> | null>;
}

/** A list scrolls past unrendered rows only while it has `getItemLayout`, and measures no row during that time. */
interface Jump {
  readonly rowIndex: number;
  readonly rowHeight: number;
}

/** Returns the list props that centre a newly selected row unless it is fully visible. An index of -1 is no selection. */
export function useScrollToSelection<Item>(selectedIndex: number): ScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const visibleRowsRef = useRef<readonly ViewToken[]>([]);
  const isRetryPendingRef = useRef(false);
  const [retryCount, setRetryCount] = useState(0);
  const [jump, setJump] = useState<Jump | null>(null);

  useEffect(() => {
    if (selectedIndex < 0 || jump) return undefined;
    const timer = setTimeout(() => {
      isRetryPendingRef.current = false;
      if (visibleRowsRef.current.some(({ index }) => index === selectedIndex)) return;
      ref.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [jump, retryCount, selectedIndex]);

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    getItemLayout: jump ? (_, index) => ({ index, length: jump.rowHeight, offset: index * jump.rowHeight }) : undefined,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
      visibleRowsRef.current = viewableItems;
      if (viewableItems.length > 0) setJump(null);
    }, []),
    // An unmeasured row is reached by scrolling to its estimated offset, and retrying each time the list grows.
    onScrollToIndexFailed({ index, averageItemLength, highestMeasuredFrameIndex }) {
      const reachedIndex = Math.max(highestMeasuredFrameIndex, visibleRowsRef.current.at(-1)?.index ?? 0);
      const rowIndex = index - JUMP_MARGIN_ROW_COUNT;
      if (averageItemLength > 0 && rowIndex - reachedIndex >= MIN_JUMP_ROW_COUNT) {
        setJump({ rowIndex, rowHeight: averageItemLength });
        return;
      }
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      isRetryPendingRef.current = true;
    },
    onContentSizeChange() {
      if (jump) ref.current?.scrollToIndex({ index: jump.rowIndex, animated: false });
      else if (isRetryPendingRef.current) setRetryCount((count) => count + 1);
    },
  };
}
