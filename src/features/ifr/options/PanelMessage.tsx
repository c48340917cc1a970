import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useLayout } from '../../../hooks/useLayout';

/** In a shorter window the half-height sheet would cut off an empty state's text and button. */
const MIN_EMPTY_STATE_WINDOW_HEIGHT = 1100;

export function PanelMessage(props: ComponentProps<typeof EmptyState> & ComponentProps<typeof Notice>): ReactElement {
  const { isWide, height } = useLayout();
  return isWide || height >= MIN_EMPTY_STATE_WINDOW_HEIGHT ? <EmptyState {...props} /> : <Notice {...props} />;
}
