import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { useFormField } from '../../../../components/forms/FormProvider';
import { FormQuantityField } from '../../../../components/forms/FormQuantityField';
import { IconButton } from '../../../../components/IconButton';
import { colors, spacing } from '../../../../config/theme';
import { AIRCRAFT_RANGES, MAX_TABLE_COLUMN_COUNT } from '../../../../domain/aircraft/aircraftRanges';
import { addTemperature, removeAltitude, removeTemperature, type HoverTableDraft } from './hoverTableEdits';
import { tableStyles } from './tableStyles';

const MIN_AXIS_LENGTH = 2;
const CELL_PROPS = { isLabelHidden: true, style: tableStyles.fixedCell };
const REMOVE_BUTTON_PROPS = { variant: 'plain', icon: X, color: colors.textSecondary } as const;

export function HoverGrid({ name, label }: { readonly name: string; readonly label: string }): ReactElement {
  const { t } = useTranslation('aircraft');
  const { value: table, onChange, isDisabled } = useFormField<HoverTableDraft>(name);
  const columnIndexes = [...table.tempsC.keys()];
  const rowIndexes = [...table.pressureAltsFt.keys()];

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" indicatorStyle="white">
      <View style={tableStyles.table}>
        <View style={[tableStyles.row, styles.headerRow]}>
          <AppText variant="caption" tone="neutral" style={[styles.altitudeCell, styles.corner]}>
            {t('hoverTable.corner')}
          </AppText>
          {columnIndexes.map((index) => (
            <FormQuantityField
              key={index}
              {...CELL_PROPS}
              {...AIRCRAFT_RANGES.tempC}
              name={`${name}.tempsC.${index}`}
              kind="temperature"
              label={t('hoverTable.temperature', { table: label, column: index + 1 })}
            />
          ))}
          {!isDisabled && columnIndexes.length < MAX_TABLE_COLUMN_COUNT && (
            <IconButton
              icon={Plus}
              accessibilityLabel={t('hoverTable.addTemperature', { table: label })}
              onPress={() => onChange(addTemperature(table))}
              style={styles.addButton}
            />
          )}
        </View>
        {rowIndexes.map((rowIndex) => (
          <View key={rowIndex} style={tableStyles.row}>
            <FormQuantityField
              isLabelHidden
              style={styles.altitudeCell}
              {...AIRCRAFT_RANGES.pressureAltFt}
              name={`${name}.pressureAltsFt.${rowIndex}`}
              kind="altitude"
              label={t('hoverTable.altitude', { table: label, row: rowIndex + 1 })}
            />
            {columnIndexes.map((index) => (
              <FormQuantityField
                key={index}
                isOptional
                {...CELL_PROPS}
                {...AIRCRAFT_RANGES.weightKg}
                name={`${name}.limitsKg.${rowIndex}.${index}`}
                kind="weight"
                label={t('hoverTable.limit', { table: label, row: rowIndex + 1, column: index + 1 })}
              />
            ))}
            {!isDisabled && rowIndexes.length > MIN_AXIS_LENGTH && (
              <IconButton
                {...REMOVE_BUTTON_PROPS}
                accessibilityLabel={t('table.removeRow', { table: label, row: rowIndex + 1 })}
                onPress={() => onChange(removeAltitude(table, rowIndex))}
              />
            )}
          </View>
        ))}
        {!isDisabled && columnIndexes.length > MIN_AXIS_LENGTH && (
          <View style={tableStyles.row}>
            <View style={styles.altitudeCell} />
            {columnIndexes.map((index) => (
              <IconButton
                key={index}
                {...REMOVE_BUTTON_PROPS}
                accessibilityLabel={t('hoverTable.removeTemperature', { table: label, column: index + 1 })}
                onPress={() => onChange(removeTemperature(table, index))}
                style={tableStyles.fixedCell}
              />
            ))}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  headerRow: { marginBottom: spacing.xs, paddingBottom: 10, borderBottomWidth: 1, borderBottomColor: colors.track },
  altitudeCell: { ...tableStyles.fixedCell, marginRight: spacing.md },
  corner: { alignSelf: 'flex-end' },
  addButton: { backgroundColor: colors.outline },
});
