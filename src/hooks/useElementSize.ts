import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ElementSize {
  /** Both are 0 until the first layout. */
  readonly width: number;
  readonly height: number;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

export function useElementSize(): ElementSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
