import type { OpeningPeriod } from '@rambla/core';
import OpeningHours from 'opening_hours';

export type OpeningHoursResult =
  | { outcome: 'weekly'; periods: OpeningPeriod[] }
  | { outcome: 'missing' | 'invalid' | 'irregular'; periods?: undefined };

const DAY_MS = 24 * 60 * 60 * 1000;

// opening_hours evaluates in the process's time zone. No zone changed its offset on these dates.
const WEEK_START = new Date(2024, 0, 7);
const WEEK_END = new Date(2024, 0, 14);
// The margins keep periods that cross the week's edges whole.
const EVALUATION_START = new Date(2024, 0, 5);
const EVALUATION_END = new Date(2024, 0, 16);

/** The parser needs a country for these selectors, and no weekly period can express them. */
const HOLIDAY_SELECTOR = /\b(PH|SH)\b/i;

function formatTimeOfDay(date: Date): string {
  return date.toTimeString().slice(0, 5);
}

/** A period lasts at most 24 hours, so a longer interval is split at each midnight. */
function splitInterval(start: Date, end: Date): [Date, Date][] {
  if (end.getTime() - start.getTime() <= DAY_MS) return [[start, end]];
  const midnight = new Date(start.getFullYear(), start.getMonth(), start.getDate() + 1);
  return [[start, midnight], ...splitInterval(midnight, end)];
}

function evaluateWeek(hours: OpeningHours): OpeningHoursResult {
  if (!hours.isWeekStable()) return { outcome: 'irregular' };
  const intervals = hours.getOpenIntervals(EVALUATION_START, EVALUATION_END);
  const isConditional = intervals.some(([, , isUnknown, comment]) => isUnknown || comment);
  if (isConditional || intervals.length === 0) return { outcome: 'irregular' };

  const periods = intervals
    .flatMap(([start, end]) => splitInterval(start, end))
    .filter(([start]) => start >= WEEK_START && start < WEEK_END)
    .map(([start, end]) => ({
      day: start.getDay(),
      opens: formatTimeOfDay(start),
      closes: formatTimeOfDay(end),
    }));
  return { outcome: 'weekly', periods };
}

/** Converts an OSM `opening_hours` value to periods, if it describes every week alike. */
export function parseOpeningHours(value: string | undefined): OpeningHoursResult {
  if (!value) return { outcome: 'missing' };
  if (HOLIDAY_SELECTOR.test(value)) return { outcome: 'irregular' };
  try {
    return evaluateWeek(new OpeningHours(value));
  } catch {
    return { outcome: 'invalid' };
  }
}
