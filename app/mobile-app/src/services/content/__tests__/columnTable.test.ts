import fc from 'fast-check';
import { decodeColumnTable, encodeColumnTable } from '../columnTable';

function storeAndRead(records) {
  return decodeColumnTable(JSON.parse(JSON.stringify(encodeColumnTable(records))));
}

it('decodes any JSON records as JSON would', () => {
  const field = fc.constantFrom('id', 'name', 'openingHours', 'phone');
  const value = fc.oneof(
    fc.constantFrom(undefined, null, 0, -1, '', '0', '[]', []),
    fc.jsonValue(),
  );
  fc.assert(
    fc.property(fc.array(fc.dictionary(field, value)), (records) => {
      expect(storeAndRead(records)).toStrictEqual(JSON.parse(JSON.stringify(records)));
    }),
    { seed: 1 },
  );
});

it('shares a repeated value between the decoded records', () => {
  const [first, second] = storeAndRead([{ hours: [{ day: 1 }] }, { hours: [{ day: 1 }] }]);
  expect(first.hours).toBe(second.hours);
});
