import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { enableScreens } from 'react-native-screens';

import { colors } from '../src/config/theme';
import { reportLayoutMoves } from './reportLayoutMoves';

/** Makes the page behave as a device does: overlay scroll bars, and no text selection during a drag. */
const PAGE_STYLE = `
  html { background: ${colors.background}; color-scheme: dark; -webkit-font-smoothing: antialiased; text-rendering: geometricPrecision; }
  * { scrollbar-width: none; }
  body { user-select: none; }
`;

/** A browser scrolls a view with `overflow: hidden` to reveal a focused field. On a device only a ScrollView scrolls. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && !('getScrollableNode' in target)) target.scrollTo(0, 0);
}

export async function prepareBrowser(): Promise<void> {
  reportLayoutMoves();
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));
  // Without it, the previous tab shows through a transparent screen.
  enableScreens();
  await LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') });
}
