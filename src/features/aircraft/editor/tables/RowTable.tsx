import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { useFormField } from '../../../../components/forms/FormProvider';
import { FormQuantityField } from '../../../../components/forms/FormQuantityField';
import { IconButton } from '../../../../components/IconButton';
import { colors } from '../../../../config/theme';
import { AIRCRAFT_RANGES } from '../../../../domain/aircraft/aircraftRanges';
import { useFormatters } from '../../../../hooks/useFormatters';
import { tableStyles } from './tableStyles';

const COLUMN_KINDS = { armM: 'arm', lateralArmM: 'arm', weightKg: 'weight', fuelKg: 'fuel' } as const;

type Column = keyof typeof COLUMN_KINDS;

interface RowTableProps {
  /** Dotted name of the form's array of rows. */
  readonly name: string;
  readonly label: string;
  readonly hint: string;
  readonly columns: readonly Column[];
}

export function RowTable({ name, label, hint, columns }: RowTableProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { value: rows, onChange, isDisabled } = useFormField<readonly object[]>(name);
  const { getUnitLabel } = useFormatters();
  const formatHeading = (column: Column): string => `${t(`table.${column}`)} (${getUnitLabel(COLUMN_KINDS[column])})`;
  const canRemoveRow = !isDisabled && rows.length > 1;
  return (
    <View style={tableStyles.table}>
      <View style={tableStyles.row}>
        {columns.map((column) => (
          <AppText key={column} variant="caption" tone="neutral" style={tableStyles.cell}>
            {formatHeading(column)}
          </AppText>
        ))}
        {canRemoveRow && <View style={tableStyles.buttonColumn} />}
      </View>
      {rows.map((_row, rowIndex) => (
        <View key={rowIndex} style={tableStyles.row}>
          {columns.map((column) => (
            <FormQuantityField
              isLabelHidden
              isUnitHidden
              key={column}
              name={`${name}.${rowIndex}.${column}`}
              label={t('table.cell', { table: label, row: rowIndex + 1, column: formatHeading(column) })}
              kind={COLUMN_KINDS[column]}
              style={tableStyles.cell}
              {...AIRCRAFT_RANGES[column]}
            />
          ))}
          {canRemoveRow && (
            <IconButton
              variant="plain"
              icon={X}
              color={colors.textSecondary}
              accessibilityLabel={t('table.removeRow', { table: label, row: rowIndex + 1 })}
              onPress={() => onChange(rows.filter((_other, index) => index !== rowIndex))}
            />
          )}
        </View>
      ))}
      <AppText variant="secondary">{hint}</AppText>
    </View>
  );
}
