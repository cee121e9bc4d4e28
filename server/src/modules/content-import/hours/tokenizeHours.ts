import { CellError } from '../CellError';
import { parseTimeRange, TIME_RANGE_PATTERN, type TimeRange } from './parseTimeRange';

export type HoursToken =
  | { type: 'days'; days: number[] }
  | { type: 'times'; range: TimeRange }
  | { type: 'closed' }
  | { type: 'ruleEnd' };

const DAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** Phrases, and the words of the grammar that they stand for. */
const SYNONYMS: [RegExp, string][] = [
  [/\s*[\r\n|]\s*/g, ';'],
  [/\s+/g, ' '],
  [/ ?(?:[-‐‑–—−]|\b(?:to|till|until|through)\b) ?/g, '-'],
  [/\b(?:open|from|and)\b|&/g, ' '],
  [/([ap])\.m\.?/g, '$1m'],
  [/\b(?:12 ?)?(?:noon|midday)\b/g, '12pm'],
  [/\b(?:12 ?)?midnight\b/g, '12am'],
  [/\b(?:daily|every ?day)\b/g, 'mo-su'],
  [/\bweekdays\b/g, 'mo-fr'],
  [/\bweekends?\b/g, 'sa-su'],
  [/24 ?\/ ?7|(?<![\d-])24 ?(?:hours|hrs|h)\b(?!-)/g, '00:00-24:00'],
];

const TOKEN = new RegExp(
  String.raw`(?<times>${TIME_RANGE_PATTERN})(?![a-z\d])|(?<closed>off|closed)\b|` +
    String.raw`(?<firstDay>[a-z]{2,})\.?(?:-(?<lastDay>[a-z]{2,}))?|(?<ruleEnd>;)|[ ,:./]`,
  'y',
);

function createUnreadableError(text: string): CellError {
  return new CellError(
    `“${text}” can't be read as weekly hours. Write them as Mo-Fr 09:00-17:00; Sa 10:00-14:00.`,
  );
}

function parseDay(word: string): number {
  const day = DAY_NAMES.findIndex((name) => `${name}s`.startsWith(word));
  if (day === -1) throw createUnreadableError(word);
  return day;
}

function parseDayRange(firstWord: string, lastWord = firstWord): number[] {
  const firstDay = parseDay(firstWord);
  const dayCount = ((parseDay(lastWord) - firstDay + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstDay + offset) % 7);
}

export function tokenizeHours(text: string): HoursToken[] {
  const source = SYNONYMS.reduce(
    (result, [phrase, replacement]) => result.replace(phrase, replacement),
    text.toLowerCase(),
  );

  const tokens: HoursToken[] = [];
  for (let offset = 0; offset < source.length; offset = TOKEN.lastIndex) {
    TOKEN.lastIndex = offset;
    const groups = TOKEN.exec(source)?.groups;
    if (!groups) throw createUnreadableError(source.slice(offset));

    const { times, closed, firstDay, lastDay, ruleEnd } = groups;
    if (times) tokens.push({ type: 'times', range: parseTimeRange(times.trim()) });
    if (firstDay) tokens.push({ type: 'days', days: parseDayRange(firstDay, lastDay) });
    if (closed) tokens.push({ type: 'closed' });
    if (ruleEnd) tokens.push({ type: 'ruleEnd' });
  }
  return tokens;
}
