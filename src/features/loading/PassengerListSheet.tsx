import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { boardPassengers, type BoardingFailure, type BoardingResult } from '../../domain/loading/boardPassengers';
import type { StopSpan } from '../../domain/loading/loadStops';
import { isPerson, sumWeightKg } from '../../domain/loading/stations';
import { parsePassengerList } from '../../formats/spreadsheet/parsePassengerList';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { PasteSheet } from '../aircraft';
import { useMissionEditor } from '../missionEditor';
import { StopFields } from './item/StopFields';
import { LoadItemRow } from './LoadItemRow';
import { useLoadEditor } from './useLoadEditor';

interface PassengerListSheetProps {
  readonly initialSpan: StopSpan;
  readonly onClose: () => void;
}

export function PassengerListSheet({ initialSpan, onClose }: PassengerListSheetProps): ReactElement {
  const { t } = useTranslation(['loading', 'common']);
  const { createId } = useServices();
  const { formatQuantity } = useFormatters();
  const { undoEdit } = useMissionEditor();
  const showToast = useShowToast();
  const editor = useLoadEditor();
  const [defaultSpan, setDefaultSpan] = useState(initialSpan);

  function describeFailure({ status, passenger }: BoardingFailure): string {
    const { name, seatName, fromName, toName } = passenger;
    return t(`paste.faults.${status}`, { name, seat: seatName ?? '', from: fromName ?? '', to: toName ?? '' });
  }

  function addPassengers(result: BoardingResult): void {
    if (result.status !== 'boarded') {
      showToast({ message: describeFailure(result), tone: 'danger' });
      return;
    }
    editor.saveItems(result.items);
    showToast({
      message: t('paste.added', { count: result.items.filter(isPerson).length }),
      action: { label: t('common:undo'), onPress: undoEdit },
    });
    onClose();
  }

  function renderPreview(result: BoardingResult): ReactElement {
    if (result.status !== 'boarded') return <Notice tone="danger" title={describeFailure(result)} />;
    const weight = formatQuantity('weight', sumWeightKg(result.items), { rounding: 'up' });
    return (
      <View style={styles.preview}>
        <Notice tone="success" title={t('paste.summary', { count: result.items.filter(isPerson).length, weight })} />
        {result.items.map((item, index) => (
          <LoadItemRow key={index} item={item} context={editor} />
        ))}
      </View>
    );
  }

  return (
    <PasteSheet
      title={t('paste.title')}
      formatHint={t('paste.format')}
      submitLabel={t('paste.submit')}
      parseTable={(text, units) =>
        boardPassengers({ ...editor, passengers: parsePassengerList(text, units), defaultSpan, createId })
      }
      renderPreview={renderPreview}
      onSubmit={addPassengers}
      onClose={onClose}
    >
      <StopFields stops={editor.stops} span={defaultSpan} onChange={setDefaultSpan} />
    </PasteSheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 6 },
});
