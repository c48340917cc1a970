import { useFormik } from 'formik';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/forms/FormSheet';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { i18n } from '../../../config/i18n/i18n';
import { MAX_TABLE_COLUMN_COUNT, MAX_TABLE_ROW_COUNT } from '../../../domain/aircraft/aircraftRanges';
import type { PasteUnits } from '../../../formats/spreadsheet/parseQuantityCell';
import { PastedTableError } from '../../../formats/spreadsheet/PastedTableError';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';

const MAX_QUOTED_LENGTH = 60;

type TableParser<Table> = (text: string, units: PasteUnits) => Table;

interface PasteSheetProps<Table> {
  readonly title: string;
  readonly formatHint: string;
  readonly submitLabel: string;
  readonly parseTable: TableParser<Table>;
  readonly renderPreview: (table: Table) => ReactNode;
  readonly onSubmit: (table: Table) => void;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

function readTable<Table>(
  parseTable: TableParser<Table>,
  text: string,
  units: PasteUnits,
): { table?: Table; error?: string } {
  try {
    return { table: parseTable(text, units) };
  } catch (error) {
    if (!(error instanceof PastedTableError)) throw error;
    const values = {
      row: error.cell?.rowNumber ?? '',
      text: error.cell?.text.slice(0, MAX_QUOTED_LENGTH) ?? '',
      rowLimit: MAX_TABLE_ROW_COUNT,
      columnLimit: MAX_TABLE_COLUMN_COUNT,
    };
    return { error: i18n.t(`paste.faults.${error.fault}`, { ns: 'aircraft', ...values }) };
  }
}

export function PasteSheet<Table>(props: PasteSheetProps<Table>): ReactElement {
  const { formatHint, parseTable, renderPreview, onSubmit, children, ...sheetProps } = props;
  const { t } = useTranslation('aircraft');
  const { documentService } = useServices();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const formik = useFormik({
    initialValues: { text: '' },
    onSubmit({ text }) {
      const submitted = readTable(parseTable, text, formatters);
      if (submitted.table) onSubmit(submitted.table);
    },
  });
  const { table, error } = readTable(parseTable, formik.values.text, formatters);

  function pasteClipboard(): void {
    documentService.readClipboardText().then(
      (text) => void formik.setValues({ text }),
      () => showToast({ message: t('paste.clipboardFailed'), tone: 'caution' }),
    );
  }

  return (
    <FormSheet {...sheetProps} formik={formik}>
      <AppText tone="neutral">{`${formatHint} ${t('paste.unitsHint')}`}</AppText>
      <Button icon={ClipboardPaste} label={t('paste.fromClipboard')} onPress={pasteClipboard} />
      <FormTextField
        multiline
        name="text"
        label={t('paste.field')}
        autoCapitalize="none"
        error={formik.dirty || formik.submitCount > 0 ? error : undefined}
        inputStyle={styles.input}
      />
      {children}
      {table && renderPreview(table)}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140, fontSize: 13 },
});
