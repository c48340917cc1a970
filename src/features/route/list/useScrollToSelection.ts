import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** The selected row grows, and the list measures it in a later frame. */
const LAYOUT_DELAY_MS = 80;

type ScrollProps<Item> = Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> & { ref: RefObject<FlatList<Item> | null> };

/** Returns the list props that centre the row at `selectedIndex` whenever it changes. An index of -1 is no selection. */
export function useScrollToSelection<Item>(selectedIndex: number): ScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const [highestMeasuredIndex, setHighestMeasuredIndex] = useState(-1);

  useEffect(() => {
    if (selectedIndex < 0) return undefined;
    const timer = setTimeout(
      () => ref.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 }),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [highestMeasuredIndex, selectedIndex]);

  return {
    ref,
    // A row beyond the measured ones is reached by jumping to its estimated offset, and retrying while that measures more.
    onScrollToIndexFailed({ index, averageItemLength, highestMeasuredFrameIndex }) {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setHighestMeasuredIndex(highestMeasuredFrameIndex);
    },
  };
}
