import { MINUTES_PER_DAY, toMinuteOfDay, type OpeningPeriod } from '@rambla/core';
import { parseTime } from '../../../components/parseTime';

export type TimeRange = Pick<OpeningPeriod, 'opens' | 'closes'>;

export const ALL_DAY_RANGE: TimeRange = { opens: '00:00', closes: '00:00' };
const FIRST_RANGE: TimeRange = { opens: '09:00', closes: '18:00' };

/** Replaces the periods of each of `days` with `ranges`. */
export function setDayRanges(
  periods: readonly OpeningPeriod[],
  days: readonly number[],
  ranges: readonly TimeRange[],
): OpeningPeriod[] {
  return [
    ...periods.filter(({ day }) => !days.includes(day)),
    ...days.flatMap((day) => ranges.map(({ opens, closes }) => ({ day, opens, closes }))),
  ].sort((a, b) => a.day - b.day);
}

function addHours(time: string, hourCount: number): string {
  const minuteOfDay = (toMinuteOfDay(time) + hourCount * 60) % MINUTES_PER_DAY;
  return `${String(Math.floor(minuteOfDay / 60)).padStart(2, '0')}${time.slice(2)}`;
}

export function suggestNextRange(ranges: readonly TimeRange[]): TimeRange {
  const lastClosingTime = parseTime(ranges.at(-1)?.closes ?? '');
  return lastClosingTime
    ? { opens: addHours(lastClosingTime, 1), closes: addHours(lastClosingTime, 4) }
    : FIRST_RANGE;
}

export function isOvernight({ opens, closes }: TimeRange): boolean {
  const areValid = [opens, closes].every(parseTime);
  return areValid && closes !== '00:00' && closes <= opens;
}
