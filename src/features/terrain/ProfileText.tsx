import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';

import { colors, fontFamilies } from '../../config/theme';

const FONT_SIZE = 11;
/** Mean advance of Inter's capitals and digits at `FONT_SIZE`. SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.2;

interface ProfileTextProps {
  readonly text: string;
  readonly x: number;
  /** Baseline. */
  readonly y: number;
  readonly color?: string;
  readonly anchor?: 'start' | 'middle' | 'end';
  /** Outlines the text, for legibility over terrain and lines. */
  readonly hasHalo?: boolean;
}

export function estimateTextWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

export function ProfileText({
  text,
  x,
  y,
  color = colors.textSecondary,
  anchor = 'middle',
  hasHalo,
}: ProfileTextProps): ReactElement {
  const textProps = { x, y, fontFamily: fontFamilies.medium, fontSize: FONT_SIZE, textAnchor: anchor, children: text };
  return (
    <G>
      {hasHalo && <Text {...textProps} stroke={colors.panel} strokeWidth={3} strokeLinejoin="round" />}
      <Text {...textProps} fill={color} />
    </G>
  );
}
