import type { OpeningPeriod } from '@rambla/core';
import { CellError } from '../CellError';

export type TimeRange = Pick<OpeningPeriod, 'opens' | 'closes'>;

interface WrittenTime {
  hour: number;
  minute: number;
  meridiem: string | undefined;
  hasLeadingZero: boolean;
}

const TIME = String.raw`(\d{1,2})(?:[:.h](\d\d)(?::00)?)? ?(?:(am|pm)|hrs|hs|h)?`;
export const TIME_RANGE_PATTERN = `${TIME}-${TIME}`;

const TIME_RANGE = new RegExp(`^${TIME_RANGE_PATTERN}$`);
const TWENTY_FOUR_HOUR_RANGE = /^\d\d:\d\d-\d\d:\d\d$/;
const MINUTES_PER_DAY = 24 * 60;

/** Nobody opens this early, so a bare "1-5" probably means the afternoon. */
const LATEST_IMPLAUSIBLE_OPENING_HOUR = 5;

function toWrittenTime([hour = '', minute = '0', meridiem]: (string | undefined)[]): WrittenTime {
  return { hour: Number(hour), minute: Number(minute), meridiem, hasLeadingZero: hour[0] === '0' };
}

function toMinutes({ hour, minute }: WrittenTime, meridiem: string | undefined): number {
  if (!meridiem) return hour * 60 + minute;
  return ((hour % 12) + (meridiem === 'pm' ? 12 : 0)) * 60 + minute;
}

function isValidTime(time: WrittenTime): boolean {
  if (time.minute > 59) return false;
  return time.meridiem ? time.hour <= 12 : toMinutes(time, undefined) <= MINUTES_PER_DAY;
}

/** Whether the time could be on either a 12-hour or a 24-hour clock. */
function isBare({ hour, meridiem, hasLeadingZero }: WrittenTime): boolean {
  return !meridiem && !hasLeadingZero && hour <= 12;
}

function isAmbiguous(opens: WrittenTime, closes: WrittenTime): boolean {
  if (!isBare(closes)) return false;
  if (opens.meridiem) return true;
  const isOvernight = toMinutes(closes, undefined) <= toMinutes(opens, undefined);
  if (isOvernight) return opens.hour <= 12;
  return isBare(opens) && opens.hour <= LATEST_IMPLAUSIBLE_OPENING_HOUR;
}

/** "9-5pm" opens at 9 am and "1-5pm" at 1 pm: the latest reading before the closing time. */
function getOpeningMeridiem(opens: WrittenTime, closes: WrittenTime): string | undefined {
  if (!isBare(opens) || !closes.meridiem) return opens.meridiem;
  if (toMinutes(opens, 'am') < toMinutes(closes, 'am')) return closes.meridiem;
  return closes.meridiem === 'pm' ? 'am' : 'pm';
}

function formatMinutes(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** `text` must match `TIME_RANGE_PATTERN`. */
export function parseTimeRange(text: string): TimeRange {
  const groups = TIME_RANGE.exec(text)?.slice(1) ?? [];
  const opens = toWrittenTime(groups.slice(0, 3));
  const closes = toWrittenTime(groups.slice(3));

  if (!isValidTime(opens) || !isValidTime(closes)) {
    throw new CellError(`“${text}” has a time that doesn't exist.`);
  }
  if (!TWENTY_FOUR_HOUR_RANGE.test(text) && isAmbiguous(opens, closes)) {
    throw new CellError(
      `“${text}” could be morning or evening. Add am and pm, or write times as 09:00-17:00.`,
    );
  }
  return {
    opens: formatMinutes(toMinutes(opens, getOpeningMeridiem(opens, closes))),
    closes: formatMinutes(toMinutes(closes, closes.meridiem)),
  };
}
