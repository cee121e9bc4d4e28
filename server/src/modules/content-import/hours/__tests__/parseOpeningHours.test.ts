import { formatOpeningHours } from '@rambla/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CellError } from '../../CellError';
import { parseOpeningHours } from '../parseOpeningHours';

it.each([
  ['Mo-Fr 09:00-17:00', 'Mo-Fr 09:00-17:00'],
  ['Mon–Fri 9am–5pm', 'Mo-Fr 09:00-17:00'],
  ['Monday to Friday: 9:30 a.m. - 5 p.m.', 'Mo-Fr 09:30-17:00'],
  ['MON-FRI 9-17', 'Mo-Fr 09:00-17:00'],
  ['Mon-Fri 9-5pm', 'Mo-Fr 09:00-17:00'],
  ['Sat 1-5pm', 'Sa 13:00-17:00'],
  ['Sat 12-3pm', 'Sa 12:00-15:00'],
  ['Sat 9-12pm', 'Sa 09:00-12:00'],
  ['Sat 8-2am', 'Sa 20:00-02:00'],
  ['Sat noon-midnight', 'Sa 12:00-24:00'],
  ['Fri 8pm-2am', 'Fr 20:00-02:00'],
  ['Fr 20:00-02:00', 'Fr 20:00-02:00'],
  ['Mo 09:00-05:00', 'Mo 09:00-05:00'],
  ['Mo 9.30-18.00 hs', 'Mo 09:30-18:00'],
  ['Mo 10h-24h', 'Mo 10:00-24:00'],
  ['Mo 10:00-14:00, 16:30-20:00', 'Mo 10:00-14:00,16:30-20:00'],
  ['Mo-Tu 09:00-13:00, Tu 15:00-18:00', 'Mo 09:00-13:00; Tu 09:00-13:00,15:00-18:00'],
  ['Mon, Wed & Fri 9am-1pm', 'Mo 09:00-13:00; We 09:00-13:00; Fr 09:00-13:00'],
  ['Tues-Thurs 9am-5pm, Sat 10am-2pm, Sun closed', 'Tu-Th 09:00-17:00; Sa 10:00-14:00'],
  ['Weekdays 9am-5pm\nWeekends 10am-2pm', 'Mo-Fr 09:00-17:00; Sa-Su 10:00-14:00'],
  ['Sa-Mo 10:00-14:00', 'Mo 10:00-14:00; Sa-Su 10:00-14:00'],
  ['Mo-Sa 09:00-18:00; Sa 09:00-13:00', 'Mo-Fr 09:00-18:00; Sa 09:00-13:00'],
  ['Daily 9am-5pm, closed Mondays', 'Tu-Su 09:00-17:00'],
  ['9am-5pm Mon-Fri', 'Mo-Fr 09:00-17:00'],
  ['9am-5pm Mon-Fri, 10am-2pm Sat', 'Mo-Fr 09:00-17:00; Sa 10:00-14:00'],
  ['09:00-17:00', 'Mo-Su 09:00-17:00'],
  ['24/7', 'Mo-Su 00:00-24:00'],
  ['Open 24 hours', 'Mo-Su 00:00-24:00'],
])('reads %j as %s', (text, expectedHours) => {
  expect(formatOpeningHours(parseOpeningHours(text))).toBe(expectedHours);
});

it.each([
  ['Mon-Fri 9-5', 'could be morning or evening'],
  ['Mon-Fri 9:00-5:00', 'could be morning or evening'],
  ['Mon-Fri 9am-5', 'could be morning or evening'],
  ['Sat 2-6', 'could be morning or evening'],
  ['Mo 09:00-25:00', "doesn't exist"],
  ['Mo 09:00-13:00; Mo 15:00-18:00', 'listed twice'],
  ['Mo-Fr', "doesn't give both days and times"],
  ['Mo 09:00-13:00; 15:00-18:00', "doesn't give both days and times"],
  ['Mo-Fr 09:00-17:00; PH off', "“ph” can't be read"],
  ['Jun-Aug 09:00-17:00', "“jun” can't be read"],
  ['by appointment', "can't be read"],
  ['closed', 'no opening times'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseOpeningHours(text)).toThrow(expectedMessage);
});

it('reads back any hours that it formats', () => {
  const time = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
  const periods = fc.array(fc.record({ day: fc.nat(6), opens: time, closes: time }), {
    minLength: 1,
  });

  fc.assert(
    fc.property(periods.map(formatOpeningHours), (text) => {
      expect(formatOpeningHours(parseOpeningHours(text))).toBe(text);
    }),
    { seed: 1 },
  );
});

it('throws nothing but a CellError for arbitrary text', () => {
  const word = fc.constantFrom(
    'Mo',
    'fri',
    '-',
    ' ',
    ',',
    ';',
    '9',
    '17',
    ':30',
    'pm',
    'off',
    '24/7',
    'x',
  );

  fc.assert(
    fc.property(fc.array(word), (words) => {
      try {
        parseOpeningHours(words.join(''));
      } catch (error) {
        expect(error).toBeInstanceOf(CellError);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
