import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import type { Weekday } from './device';

export type DateSection =
  'Today' | 'Yesterday' | 'Earlier This Week' | 'Earlier This Month' | 'This Year' | 'Older';

/**
 * Does the calendar work once, so that placing a time is a few comparisons. The first section
 * that matches wins, and a time in the future, left by a clock that was set back, is Today.
 */
export function dateSectionFinder(
  now: number,
  firstWeekday: Weekday,
): (time: number) => DateSection {
  const today = startOfDay(now).getTime();
  const yesterday = startOfDay(today - 1).getTime();
  const week = startOfWeek(now, { weekStartsOn: firstWeekday }).getTime();
  const month = startOfMonth(now).getTime();
  const year = startOfYear(now).getTime();

  return (time) => {
    if (time >= today) return 'Today';
    if (time >= yesterday) return 'Yesterday';
    if (time >= week) return 'Earlier This Week';
    if (time >= month) return 'Earlier This Month';
    return time >= year ? 'This Year' : 'Older';
  };
}
