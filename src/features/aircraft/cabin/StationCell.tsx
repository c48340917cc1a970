import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, fontFamilies } from '../../../config/theme';
import type { Station } from '../../../domain/aircraft/loadingData';
import { isSeat } from '../../../domain/loading/stations';
import { CELL_HEIGHT } from './cabinLayout';

const STATE_COLORS = {
  empty: { text: colors.textSecondary, border: colors.track, fill: colors.card },
  filled: { text: colors.textPrimary, border: colors.info, fill: colors.infoContainer },
  crew: { text: colors.textPrimary, border: colors.textSecondary, fill: colors.outline },
  selected: { text: colors.accent, border: colors.accent, fill: colors.accentContainer },
  fault: { text: colors.danger, border: colors.danger, fill: colors.dangerContainer },
} as const;

export interface StationContent {
  readonly state: keyof typeof STATE_COLORS;
  readonly title: string;
  readonly detail?: string;
  readonly icon?: LucideIcon;
  readonly accessibilityLabel: string;
  readonly onPress?: () => void;
  readonly onLongPress?: () => void;
}

interface StationCellProps extends StationContent {
  readonly station: Station;
  readonly style: StyleProp<ViewStyle>;
}

export function StationCell({
  station,
  state,
  title,
  detail,
  icon: Icon,
  style,
  ...touchableProps
}: StationCellProps): ReactElement {
  const { text, border, fill } = STATE_COLORS[state];
  const textProps = { color: text, numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
  return (
    <Touchable
      {...touchableProps}
      style={[styles.cell, isSeat(station) && styles.seat, { borderColor: border, backgroundColor: fill }, style]}
    >
      <AppText {...textProps} style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText {...textProps} style={styles.detail}>
          {detail}
        </AppText>
      )}
      {Icon && <Icon size={13} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: 9,
  },
  // The thick bottom border is the backrest.
  seat: { borderBottomWidth: 4, borderTopLeftRadius: 13, borderTopRightRadius: 13, borderRadius: 7 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
  detail: { fontSize: 11, lineHeight: 14 },
});
