import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_IN_WEEK = 7;

/** "Today", "Yesterday", a weekday within the last week, then "Mar 4" or "Mar 4, 2025". */
export function dayLabel(time: number | Date, now: number | Date = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < DAYS_IN_WEEK) return format(time, 'EEEE');
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "7:05 PM". */
export function timeLabel(time: number | Date): string {
  return format(time, 'p');
}

/** "Yesterday, 7:05 PM". */
export function dayAndTimeLabel(time: number | Date, now: number | Date = Date.now()): string {
  return `${dayLabel(time, now)}, ${timeLabel(time)}`;
}
