import type { OpeningPeriod } from '../content';
import { toMinuteOfDay } from './cityTime';

/** Day numbers in display order, Monday first. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export interface DayHours {
  day: number;
  /** The periods that start on `day`, ordered by opening time. */
  periods: OpeningPeriod[];
}

export function getDayPeriods(
  openingHours: readonly OpeningPeriod[],
  day: number,
): OpeningPeriod[] {
  return openingHours
    .filter((period) => period.day === day)
    .sort((a, b) => toMinuteOfDay(a.opens) - toMinuteOfDay(b.opens));
}

export function getWeeklyHours(openingHours: readonly OpeningPeriod[]): DayHours[] {
  return WEEK_DAYS.map((day) => ({ day, periods: getDayPeriods(openingHours, day) }));
}

export function isAllDayPeriod({ opens, closes }: OpeningPeriod): boolean {
  return opens === '00:00' && closes === '00:00';
}
