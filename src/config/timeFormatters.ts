import { utc } from '@date-fns/utc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { padDigits } from '../domain/text/padDigits';
import { HOURS_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE, SECONDS_PER_HOUR } from '../domain/units/conversionFactors';
import { i18n } from './i18n/i18n';

/** Epoch milliseconds or an ISO 8601 string. */
type Instant = number | string;

/** Shown in place of a value that is unknown. */
export const NO_VALUE = '–';

const DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats in UTC with a date-fns pattern. */
function formatUtc(instant: Instant | null, pattern: string): string {
  return instant === null || Number.isNaN(new Date(instant).getTime())
    ? NO_VALUE
    : format(instant, pattern, { in: utc });
}

function joinSexagesimal(total: number): string {
  return `${Math.floor(total / 60)}:${padDigits(total % 60, 2)}`;
}

export const timeFormatters = {
  formatUtc,
  /** `16:00Z` */
  formatTime: (instant: Instant | null): string => formatUtc(instant, "HH:mm'Z'"),
  /** An estimated time. It rounds to the nearest minute, so that it agrees with `formatDuration`. */
  formatEta: (timeMs: number | null, pattern = "HH:mm'Z'"): string =>
    formatUtc(timeMs === null ? null : Math.round(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE, pattern),
  /** `10 Jan 2027` */
  formatDate: (instant: Instant | null): string => formatUtc(instant, 'd MMM yyyy'),
  /** `10 Jan 16:00Z` */
  formatDateTime: (instant: Instant | null): string => formatUtc(instant, "d MMM HH:mm'Z'"),
  /** `Today 16:00Z`, by UTC days. */
  formatRelativeDateTime(instant: Instant, nowMs: number): string {
    const dayKey = DAY_KEYS[differenceInCalendarDays(instant, nowMs, { in: utc })];
    const datePattern = formatUtc(instant, 'yyyy') === formatUtc(nowMs, 'yyyy') ? 'd MMM' : 'd MMM yyyy';
    return `${dayKey ? i18n.t(`time.${dayKey}`) : formatUtc(instant, datePattern)} ${formatUtc(instant, "HH:mm'Z'")}`;
  },
  /** `Sun 09:00 local`, in the device's time zone. */
  formatLocalTime: (instant: Instant): string => i18n.t('time.local', { time: format(instant, 'EEE HH:mm') }),
  /** Hours and minutes: `0:56`. */
  formatDuration(durationMin: number | null): string {
    if (durationMin === null || !Number.isFinite(durationMin)) return NO_VALUE;
    const wholeMinutes = Math.round(durationMin);
    return (wholeMinutes < 0 ? '−' : '') + joinSexagesimal(Math.abs(wholeMinutes));
  },
  /** Minutes and seconds, with hours from one hour on: `6:14`, `1:06:14`. */
  formatStopwatch(durationS: number | null): string {
    if (durationS === null || !Number.isFinite(durationS)) return NO_VALUE;
    const seconds = Math.max(0, Math.round(durationS));
    if (seconds < SECONDS_PER_HOUR) return joinSexagesimal(seconds);
    return `${Math.floor(seconds / SECONDS_PER_HOUR)}:${joinSexagesimal(seconds % SECONDS_PER_HOUR).padStart(5, '0')}`;
  },
  /** `2 min ago` */
  formatAge(instant: Instant, nowMs: number): string {
    const ageMin = Math.floor((nowMs - new Date(instant).getTime()) / MS_PER_MINUTE);
    const ageH = Math.floor(ageMin / MINUTES_PER_HOUR);
    if (ageMin < 1) return i18n.t('time.justNow');
    if (ageH < 1) return i18n.t('time.minutesAgo', { count: ageMin });
    if (ageH < HOURS_PER_DAY) return i18n.t('time.hoursAgo', { count: ageH });
    return i18n.t('time.daysAgo', { count: Math.floor(ageH / HOURS_PER_DAY) });
  },
};
