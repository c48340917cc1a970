import { UTCDate } from '@date-fns/utc';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../config/theme';
import { timeFormatters } from '../../config/timeFormatters';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { formatNumber } from '../../domain/units/formatNumber';
import { parseTimeOfDay } from '../../domain/units/parseTimeOfDay';
import { useNow } from '../../hooks/useNow';
import { Button } from '../Button';
import { Columns } from '../layout/Columns';
import { Sheet } from '../overlays/Sheet';
import { MonthCalendar } from './MonthCalendar';
import { TextField } from './TextField';

const TIME_SHIFTS_MIN = [-15, 15];

interface DateTimeSheetProps {
  readonly title: string;
  /** ISO 8601. Defaults to the present time. */
  readonly initialValue: string | undefined;
  readonly onSubmit: (isoTime: string) => void;
  readonly onClear: (() => void) | undefined;
  readonly onClose: () => void;
}

function splitInstant(instant: number | string): { dayMs: number; timeText: string } {
  return { dayMs: startOfDay(new UTCDate(instant)).getTime(), timeText: timeFormatters.formatUtc(instant, 'HH:mm') };
}

export function DateTimeSheet({ title, initialValue, onSubmit, onClear, onClose }: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [{ dayMs, timeText }, setEntry] = useState(() => splitInstant(initialValue ?? nowMs));
  const timeOfDayMin = parseTimeOfDay(timeText);
  const isValid = timeOfDayMin !== null;
  const instantMs = dayMs + (timeOfDayMin ?? 0) * MS_PER_MINUTE;

  const footer = (
    <Columns gap={spacing.sm}>
      {onClear && <Button label={t('clear')} onPress={onClear} />}
      <Button
        variant="primary"
        label={t('dateTime.set', { dateTime: timeFormatters.formatDateTime(isValid ? instantMs : null) })}
        isDisabled={!isValid}
        onPress={() => onSubmit(new Date(instantMs).toISOString())}
      />
    </Columns>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <TextField
        label={t('dateTime.timeUtc')}
        value={timeText}
        onChangeText={(text) => setEntry({ dayMs, timeText: text })}
        suffix={isValid ? timeFormatters.formatLocalTime(instantMs) : undefined}
        error={isValid ? undefined : t('dateTime.invalidTime')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <Columns minColumnWidth={90} gap={spacing.sm}>
        <Button label={t('dateTime.now')} onPress={() => setEntry(splitInstant(nowMs))} />
        {TIME_SHIFTS_MIN.map((shiftMin) => (
          <Button
            key={shiftMin}
            label={t('dateTime.shift', { minutes: formatNumber(shiftMin, { isSigned: true }) })}
            isDisabled={!isValid}
            onPress={() => setEntry(splitInstant(instantMs + shiftMin * MS_PER_MINUTE))}
          />
        ))}
      </Columns>
      <MonthCalendar
        selectedDayMs={dayMs}
        nowMs={nowMs}
        onSelectDay={(selectedDayMs) => setEntry({ dayMs: selectedDayMs, timeText })}
      />
    </Sheet>
  );
}
