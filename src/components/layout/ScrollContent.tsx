import { type ReactElement, type RefObject, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, StyleSheet, TextInput } from 'react-native';

import { spacing } from '../../config/theme';

/** Leaves room for the field's hint or error. */
const FOCUSED_INPUT_MARGIN = 40;

interface ScrollContentProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  readonly ref?: RefObject<ScrollView | null>;
}

/** The scrolling body of a panel or sheet, with the standard padding and keyboard behaviour. */
export function ScrollContent({ contentContainerStyle, ref, ...scrollProps }: ScrollContentProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const scrollOffsetRef = useRef(0);

  /**
   * A `KeyboardAvoidingView` resizes and moves this view. `automaticallyAdjustKeyboardInsets` measures it before that,
   * and so would scroll a sheet's focused field out at the top.
   */
  function revealFocusedInput(viewportHeight: number): void {
    if (!Keyboard.isVisible()) return;
    const nativeScrollView = scrollRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;
    // measureLayout ignores the scroll offset, and does not call back for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(nativeScrollView, (_left, top, _width, height) => {
      const minOffset = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
      if (minOffset > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      onLayout={({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
