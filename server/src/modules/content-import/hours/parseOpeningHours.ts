import type { OpeningPeriod } from '@rambla/core';
import { CellError } from '../CellError';
import type { TimeRange } from './parseTimeRange';
import { tokenizeHours, type HoursToken } from './tokenizeHours';

interface Rule {
  days: number[];
  ranges: TimeRange[];
  isClosed: boolean;
  /** "Mon 9am-5pm", as opposed to "9am-5pm Mon". */
  isDaysFirst: boolean;
  /** It follows the previous rule without a semicolon, so it may add a shift to that rule's days. */
  isContinuation: boolean;
}

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function isStartOfRule(token: HoursToken, previous: Rule): boolean {
  const { days, ranges, isClosed, isDaysFirst } = previous;
  if (token.type === 'closed') return ranges.length > 0;
  const isComplete = days.length > 0 && (ranges.length > 0 || isClosed);
  return isComplete && token.type === (isDaysFirst ? 'days' : 'times');
}

function groupIntoRules(tokens: HoursToken[]): Rule[] {
  const rules: Rule[] = [];
  let rule: Rule | undefined;
  for (const token of tokens) {
    if (token.type === 'ruleEnd') {
      rule = undefined;
      continue;
    }
    if (!rule || isStartOfRule(token, rule)) {
      const isDaysFirst = token.type === 'days';
      rule = { days: [], ranges: [], isClosed: false, isDaysFirst, isContinuation: Boolean(rule) };
      rules.push(rule);
    }
    if (token.type === 'days') rule.days.push(...token.days);
    if (token.type === 'times') rule.ranges.push(token.range);
    if (token.type === 'closed') rule.isClosed = true;
  }
  return rules;
}

function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  const getEnd = ({ opens, closes }: TimeRange): string => (closes <= opens ? '24:00' : closes);
  return first.opens < getEnd(second) && second.opens < getEnd(first);
}

/** A later rule for a day replaces an earlier one that it overlaps: "Mo-Sa 9-18; Sa 9-13". */
function applyRule(earlierRanges: TimeRange[], { ranges, isContinuation }: Rule): TimeRange[] {
  const isOverlapping = earlierRanges.some((earlier) =>
    ranges.some((range) => doRangesOverlap(earlier, range)),
  );
  if (isOverlapping || ranges.length === 0 || earlierRanges.length === 0) return ranges;
  if (isContinuation) return [...earlierRanges, ...ranges];
  throw new CellError(
    'A day is listed twice. For a split shift, list it once: Mo 09:00-13:00,15:00-19:00.',
  );
}

/**
 * Reads weekly hours in OpenStreetMap's notation or in everyday English.
 * Throws a `CellError` for text that is ambiguous, or that weekly periods can't express.
 */
export function parseOpeningHours(text: string): OpeningPeriod[] {
  const rangesByDay: TimeRange[][] = EVERY_DAY.map(() => []);
  const rules = groupIntoRules(tokenizeHours(text));

  for (const [index, rule] of rules.entries()) {
    const isDaily = rule.days.length === 0;
    const hasTimes = rule.ranges.length > 0;
    if (hasTimes === rule.isClosed || (isDaily && index > 0)) {
      throw new CellError(`“${text}” doesn't give both days and times, as in Mo-Fr 09:00-17:00.`);
    }
    for (const day of new Set(isDaily ? EVERY_DAY : rule.days)) {
      rangesByDay[day] = applyRule(rangesByDay[day]!, rule);
    }
  }

  const periods = rangesByDay.flatMap((ranges, day) => ranges.map((range) => ({ day, ...range })));
  if (periods.length === 0) {
    throw new CellError(
      `“${text}” has no opening times. Leave the cell empty if they are unknown.`,
    );
  }
  return periods;
}
