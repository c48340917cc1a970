import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useFormField } from '../../../components/forms/FormProvider';
import { Notice } from '../../../components/Notice';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { spacing } from '../../../config/theme';
import { getTypeSources, type OperatorDataKey } from '../../../domain/aircraft/dataCoverage';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import type { PasteUnits } from '../../../formats/spreadsheet/parseQuantityCell';
import { PasteSheet } from '../paste/PasteSheet';
import { OriginPill } from '../typeData/OriginPill';

interface OperatorDataCardProps<Table> {
  readonly typeModel: TypeModel;
  readonly dataKey: OperatorDataKey;
  /** The table that typing starts from. Without it, `addAction` starts the entry. */
  readonly initialTable?: Table;
  /** An error that is shown while typing, before the form is submitted. */
  readonly liveError?: string;
  readonly addAction?: ButtonProps | null;
  readonly parseTable: (text: string, units: PasteUnits) => Table;
  readonly countRows: (table: Table) => number;
  readonly children?: ReactNode;
}

/** One kind of figure that the operator can enter, paste, or return to the type's data. */
export function OperatorDataCard<Table>(props: OperatorDataCardProps<Table>): ReactElement {
  const { typeModel, dataKey, initialTable, addAction, parseTable, countRows, children } = props;
  const { t } = useTranslation(['aircraft', 'common']);
  const showToast = useShowToast();
  const [isPasting, setIsPasting] = useState(false);
  const fieldName = `operatorData.${dataKey}`;
  const { value: table, error, onChange, isDisabled } = useFormField<Table | null>(fieldName);
  const tableError = props.liveError ?? error;
  const typeSource = getTypeSources(typeModel)[dataKey];
  const name = t(`fields.${dataKey}`);

  function replaceTable(nextTable: Table | null): void {
    onChange(nextTable);
    setIsPasting(false);
    if (table === null) return;
    const message = t(nextTable === null ? 'operatorData.cleared' : 'operatorData.pasted', { name });
    showToast({ message, action: { label: t('common:undo'), onPress: () => onChange(table) } });
  }

  const entryKind = typeSource ? 'override' : 'enter';
  return (
    <Card title={name} accessory={<OriginPill origin={table ? 'operator' : (typeSource?.origin ?? 'none')} />}>
      {table === null && (
        <AppText variant="secondary">
          {typeSource?.origin === 'manual'
            ? [typeSource.document, typeSource.location].filter(Boolean).join(', ')
            : t('operatorData.missing')}
        </AppText>
      )}
      {children}
      {tableError !== undefined && <Notice tone="danger" title={tableError} />}
      {!isDisabled && (
        <View style={styles.actions}>
          {table === null && initialTable && (
            <Button
              icon={Pencil}
              label={t(`operatorData.${entryKind}`)}
              accessibilityLabel={t(`operatorData.${entryKind}Label`, { name })}
              onPress={() => onChange(initialTable)}
            />
          )}
          {addAction && <Button {...addAction} />}
          <Button
            icon={ClipboardPaste}
            label={t('operatorData.paste')}
            accessibilityLabel={t('operatorData.pasteLabel', { name })}
            onPress={() => setIsPasting(true)}
          />
          {table !== null && (
            <Button
              variant="danger"
              label={t(typeSource ? 'operatorData.revert' : 'operatorData.clear')}
              accessibilityLabel={t('operatorData.clearLabel', { name })}
              onPress={() => replaceTable(null)}
            />
          )}
        </View>
      )}
      {isPasting && (
        <PasteSheet
          title={t('operatorData.pasteLabel', { name })}
          formatHint={t(`paste.formats.${dataKey}`)}
          submitLabel={t('paste.apply')}
          parseTable={parseTable}
          renderPreview={(pastedTable) => (
            <Notice tone="success" title={t('paste.rowCount', { count: countRows(pastedTable) })} />
          )}
          onSubmit={replaceTable}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
