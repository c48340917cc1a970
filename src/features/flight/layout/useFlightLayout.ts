import { sizes, typography } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';

const MIN_FIVE_INSTRUMENT_WIDTH = 700;
/** The window width, in font sizes, that one row of instruments needs. */
const PORTRAIT_WIDTH_PER_FONT_SIZE = 13;
const LANDSCAPE_WIDTH_PER_FONT_SIZE = 34;

export interface FlightLayout {
  /** The instrument bars are docked to the top and bottom edges; in landscape they float. */
  readonly isPortrait: boolean;
  /** A phone in portrait. */
  readonly isNarrow: boolean;
  /** A phone in landscape. */
  readonly isShort: boolean;
  readonly instrumentFontSize: number;
  /** From the window's edges to floating content. This screen has no navigation rail. */
  readonly sideInsets: { readonly left: number; readonly right: number };
}

export function useFlightLayout(): FlightLayout {
  const { width, height, isWide, safeArea } = useLayout();
  const isPortrait = !isWide && height >= width;
  const isNarrow = isPortrait && width < MIN_FIVE_INSTRUMENT_WIDTH;
  const isShort = !isWide && !isPortrait;
  const fittedFontSize = Math.floor(
    width / (isPortrait ? PORTRAIT_WIDTH_PER_FONT_SIZE : LANDSCAPE_WIDTH_PER_FONT_SIZE),
  );
  return {
    isPortrait,
    isNarrow,
    isShort,
    instrumentFontSize: Math.min(typography.instrument.fontSize, fittedFontSize),
    sideInsets: { left: safeArea.left + sizes.panelInset, right: safeArea.right + sizes.panelInset },
  };
}
