import type { ComponentType } from 'react';

export interface HtmlViewProps {
  /** A self-contained document whose viewport is `contentWidthPx` wide. */
  readonly html: string;
  /** In CSS pixels. The view scales this width to its own. */
  readonly contentWidthPx: number;
  readonly accessibilityLabel: string;
  /** Called when the document cannot be shown, as when the system ends the web content process. */
  readonly onError: () => void;
}

/** A scrollable view of a static document. It fills its parent and runs no script. */
export type HtmlView = ComponentType<HtmlViewProps>;
