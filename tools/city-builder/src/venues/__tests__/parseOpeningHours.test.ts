import { expect, it } from 'vitest';
import { parseOpeningHours } from '../parseOpeningHours';

function listPeriods(value: string) {
  return parseOpeningHours(value).periods?.map(
    ({ day, opens, closes }) => `${day} ${opens}-${closes}`,
  );
}

it('numbers the days from Sunday', () => {
  expect(listPeriods('Su-Mo 09:00-17:00')).toEqual(['0 09:00-17:00', '1 09:00-17:00']);
});

it('keeps both periods of a day with a break', () => {
  expect(listPeriods('Tu 10:00-14:00,16:30-20:00')).toEqual(['2 10:00-14:00', '2 16:30-20:00']);
});

it('keeps a period that runs from Saturday into Sunday whole', () => {
  expect(listPeriods('Sa 20:00-02:00')).toEqual(['6 20:00-02:00']);
});

it('keeps the end of a night when the next day has its own rule', () => {
  expect(listPeriods('Th 20:00-01:00; Fr 20:00-03:00')).toEqual(['4 20:00-01:00', '5 20:00-03:00']);
});

it('does not extend a night that a later rule shortens', () => {
  expect(listPeriods('Th-Fr 20:00-02:00; Fr 20:00-24:00')).toEqual([
    '4 20:00-02:00',
    '5 20:00-00:00',
  ]);
});

it('does not extend a whole day into a day off', () => {
  expect(listPeriods('24/7; Tu-Su off')).toEqual(['1 00:00-00:00']);
});

it('subtracts a partial closure from the day', () => {
  expect(listPeriods('Mo 09:00-17:00; Mo 12:00-13:00 off')).toEqual([
    '1 09:00-12:00',
    '1 13:00-17:00',
  ]);
});

it('writes a close at 24:00 as 00:00', () => {
  expect(listPeriods('Mo 18:00-24:00')).toEqual(['1 18:00-00:00']);
});

it('writes 24/7 as seven whole days', () => {
  expect(listPeriods('24/7')).toEqual([0, 1, 2, 3, 4, 5, 6].map((day) => `${day} 00:00-00:00`));
});

it('splits an opening of more than 24 hours at midnight', () => {
  expect(listPeriods('Fr 08:00-24:00; Sa 00:00-13:00')).toEqual(['5 08:00-00:00', '6 00:00-13:00']);
});

it('lets a later rule close a day', () => {
  expect(listPeriods('Mo-We 09:00-17:00; Tu off')).toEqual(['1 09:00-17:00', '3 09:00-17:00']);
});

it.each([
  'Apr-Oct Mo-Fr 09:00-17:00',
  'Mo-Fr 09:00-17:00; Dec 25 off',
  'Sa[1] 10:00-14:00',
  'week 01-53/2 Mo 10:00-14:00',
  'sunrise-sunset',
  'Mo-Fr 18:00+',
  'Mo-Fr 09:00-17:00 "by appointment"',
  'closed',
])('gives no periods for the irregular hours %s', (value) => {
  expect(parseOpeningHours(value)).toEqual({ outcome: 'irregular' });
});

it('gives no periods for hours with a holiday rule', () => {
  expect(parseOpeningHours('Mo-Fr 09:00-17:00; PH off')).toEqual({ outcome: 'holidays' });
});

it.each(['Sa 12:00-15:00; Sa 20:00-23:00', 'Sa 12:00-15:00; 20:00-23:00'])(
  'gives no periods for the ambiguous hours %s',
  (value) => {
    expect(parseOpeningHours(value)).toEqual({ outcome: 'invalid' });
  },
);

it('gives no periods for a value that does not parse', () => {
  expect(parseOpeningHours('ask at the door')).toEqual({ outcome: 'invalid' });
});
