import { colors, fontFamilies } from '../config/theme';

/** Props of the SVG text on a chart's axes. */
export const CHART_TEXT_PROPS = { fontFamily: fontFamilies.medium, fontSize: 11, fill: colors.textSecondary };
