import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../config/theme';
import type { CheckStatus, PlanRow } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { COLUMN_KEYS, getColumnUnits, type RowSummary } from './summarizeRow';

const BACKGROUND_COLORS: Record<CheckStatus, string> = {
  passed: colors.card,
  noData: colors.card,
  marginal: colors.cautionContainer,
  failed: colors.dangerContainer,
};

export interface PerformanceRowProps {
  readonly row: PlanRow;
  readonly summary: RowSummary;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

interface RowFrameProps extends PerformanceRowProps {
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The pressable surface of a table row or a card, in the colour of its status. Its label reads every cell. */
export function RowFrame({ row, summary, isSelected, onPress, style, children }: RowFrameProps): ReactElement {
  const { t } = useTranslation('performance');
  const units = getColumnUnits(useFormatters());
  const cellLabels = COLUMN_KEYS.flatMap((key) => {
    const { text, note } = summary.cells[key];
    return [`${t(`columns.${key}`)} ${text}${/\d/.test(text) ? ` ${units[key]}` : ''}`, note];
  });
  const labelParts = [
    row.waypoint.name,
    t(`statuses.${row.status}`),
    summary.subtitle,
    summary.fault?.label,
    ...cellLabels,
  ];

  return (
    <Touchable
      isRow
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('row.hint')}
      isSelected={isSelected}
      onPress={onPress}
      style={[style, { backgroundColor: BACKGROUND_COLORS[row.status] }]}
    >
      {children}
    </Touchable>
  );
}
