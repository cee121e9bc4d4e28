import { expect, it } from 'vitest';
import { describeFieldChange } from '../describeFieldChange';

const GATE = { id: 'a', order: 1, name: 'Gate', text: 'Old' };
const SQUARE = { id: 'b', order: 2, name: 'Square', text: '' };

it('writes hours as text', () => {
  const after = [1, 2].map((day) => ({ day, opens: '09:00', closes: '00:00' }));

  expect(describeFieldChange({ field: 'openingHours', before: [], after })).toEqual([
    { label: 'Opening hours', before: '', after: 'Mo-Tu 09:00-24:00' },
  ]);
});

it('names the stop and the field that changed', () => {
  const change = {
    field: 'stops',
    before: [GATE, SQUARE],
    after: [{ ...GATE, text: 'New' }, SQUARE],
  };

  expect(describeFieldChange(change)).toEqual([
    { label: 'Stop 1: text', before: 'Old', after: 'New' },
  ]);
});

it('lists the stops if their order changed', () => {
  expect(
    describeFieldChange({ field: 'stops', before: [GATE, SQUARE], after: [SQUARE, GATE] }),
  ).toEqual([{ label: 'Stops', before: '1. Gate\n2. Square', after: '1. Square\n2. Gate' }]);
});
