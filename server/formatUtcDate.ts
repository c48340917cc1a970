import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

/** `10 Jan 2027`, as in the app. */
export function formatUtcDate(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy', { in: utc });
}
