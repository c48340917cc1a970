import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

interface MonthCalendarProps {
  readonly selectedDayMs: number;
  readonly nowMs: number;
  /** Receives 00:00 UTC of the chosen day. */
  readonly onSelectDay: (dayMs: number) => void;
}

/** A calendar of UTC days. */
export function MonthCalendar({ selectedDayMs, nowMs, onSelectDay }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatUtc, formatDate } = useFormatters();
  const [month, setMonth] = useState(() => startOfMonth(new UTCDate(selectedDayMs)));
  const weeks = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: 1 }).map((monday) =>
    WEEKDAY_OFFSETS.map((dayOffset) => addDays(monday, dayOffset)),
  );

  function renderDay(day: Date): ReactElement {
    const isSelected = isSameDay(day, selectedDayMs);
    const unselectedColor = isSameMonth(day, month) ? colors.textPrimary : colors.textSecondary;
    return (
      <Touchable
        key={day.getTime()}
        role="radio"
        accessibilityLabel={formatDate(day.getTime())}
        isSelected={isSelected}
        onPress={() => onSelectDay(day.getTime())}
        style={[styles.day, isSameDay(day, nowMs) && styles.today, isSelected && styles.selectedDay]}
      >
        <AppText
          variant={isSameMonth(day, month) ? 'strong' : 'body'}
          color={isSelected ? colors.onAccent : unselectedColor}
        >
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          accessibilityLabel={t('dateTime.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="strong" align="center" style={styles.cell}>
          {formatUtc(month.getTime(), 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          accessibilityLabel={t('dateTime.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <AppText key={day.getTime()} variant="label" align="center" style={styles.cell}>
            {formatUtc(day.getTime(), 'EEEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.control },
  selectedDay: { backgroundColor: colors.accent },
});
