import type { OpeningPeriod } from '@rambla/core';
import OpeningHours from 'opening_hours';

export type OpeningHoursResult =
  | { outcome: 'weekly'; periods: OpeningPeriod[] }
  | { outcome: 'missing' | 'holidays' | 'invalid' | 'irregular'; periods?: undefined };

const DAY_MS = 24 * 60 * 60 * 1000;

/** Day 0 is a Sunday. The library uses the process's time zone; none changed offset that week. */
function getReferenceDate(day: number, hour = 0): Date {
  return new Date(2024, 0, 7 + day, hour);
}

/** Public and school holidays. */
const HOLIDAY_SELECTOR = /\b(PH|SH)\b/i;
/** Without a location, the library takes these for fixed times. */
const SOLAR_EVENT = /sun(rise|set)|dawn|dusk/i;
/** A rule such as `12:00-13:00 off` subtracts from earlier rules and does not replace them. */
const PARTIAL_CLOSURE = /\d\s*(off|closed)/i;
const HOUR_RANGE = /(\d+):\d+\s*-\s*(\d+):\d+/g;

function formatTimeOfDay(date: Date): string {
  return date.toTimeString().slice(0, 5);
}

/** The margins keep intervals that cross the edges of the week whole. */
function listIntervals(hours: OpeningHours): ReturnType<OpeningHours['getOpenIntervals']> {
  return hours.getOpenIntervals(getReferenceDate(-2), getReferenceDate(9));
}

/** A period lasts at most 24 hours, so a longer interval is split at each midnight. */
function splitInterval(start: Date, end: Date): [Date, Date][] {
  if (end.getTime() - start.getTime() <= DAY_MS) return [[start, end]];
  const midnight = new Date(start.getFullYear(), start.getMonth(), start.getDate() + 1);
  return [[start, midnight], ...splitInterval(midnight, end)];
}

function listPeriods(hours: OpeningHours): OpeningPeriod[] {
  return listIntervals(hours)
    .flatMap(([start, end]) => splitInterval(start, end))
    .filter(([start]) => start >= getReferenceDate(0) && start < getReferenceDate(7))
    .map(([start, end]) => ({
      day: start.getDay(),
      opens: formatTimeOfDay(start),
      closes: formatTimeOfDay(end),
    }));
}

/**
 * A rule replaces the periods that start on its days. The library replaces calendar days instead,
 * which would close `Th 20:00-01:00; Fr 20:00-03:00` at midnight on Thursday.
 */
function applyRule(periods: OpeningPeriod[], rule: string): OpeningPeriod[] {
  const hours = new OpeningHours(rule);
  const rulePeriods = listPeriods(hours);
  const isReplaced = (day: number): boolean =>
    rulePeriods.some((period) => period.day === day) ||
    hours.getMatchingRule(getReferenceDate(day, 12)) !== undefined;
  return [...periods.filter(({ day }) => !isReplaced(day)), ...rulePeriods];
}

function hasOvernightRange(value: string): boolean {
  return [...value.matchAll(HOUR_RANGE)].some(
    ([, opens, closes]) => Number(closes) < Number(opens),
  );
}

/**
 * `Sa 12:00-15:00; Sa 20:00-23:00` and `Sa 12:00-15:00; 20:00-23:00` parse, but probably not as
 * their author meant: lunch and dinner on Saturday.
 */
function isAmbiguous(rules: string[]): boolean {
  const daySelectors = rules
    .filter((rule) => !PARTIAL_CLOSURE.test(rule))
    .map((rule) => rule.split(/\d/)[0]!.trim());
  return new Set(daySelectors).size < daySelectors.length || daySelectors.includes('', 1);
}

function evaluateWeek(value: string): OpeningHoursResult {
  const hours = new OpeningHours(value);
  const isConditional = listIntervals(hours).some(
    ([, , isUnknown, comment]) => isUnknown || comment,
  );
  if (!hours.isWeekStable() || SOLAR_EVENT.test(value) || isConditional)
    return { outcome: 'irregular' };

  const rules = value.split(';').filter((rule) => rule.trim());
  if (isAmbiguous(rules)) return { outcome: 'invalid' };

  const periods =
    hasOvernightRange(value) && !PARTIAL_CLOSURE.test(value)
      ? rules.reduce(applyRule, []).sort((a, b) => a.day - b.day)
      : listPeriods(hours);
  return periods.length > 0 ? { outcome: 'weekly', periods } : { outcome: 'irregular' };
}

/** Converts an OSM `opening_hours` value to periods, if it is identical for every week. */
export function parseOpeningHours(value: string | undefined): OpeningHoursResult {
  if (!value) return { outcome: 'missing' };
  if (HOLIDAY_SELECTOR.test(value)) return { outcome: 'holidays' };
  try {
    return evaluateWeek(value);
  } catch {
    return { outcome: 'invalid' };
  }
}
