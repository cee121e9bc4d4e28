import { expect, it } from 'vitest';
import { describeFieldChange } from '../describeFieldChange';

const GATE = { id: 'a', order: 1, name: 'Gate', text: 'Old' };
const SQUARE = { id: 'b', order: 2, name: 'Square', text: '' };

it('writes hours as text', () => {
  const after = [1, 2].map((day) => ({ day, opens: '09:00', closes: '00:00' }));

  expect(describeFieldChange({ field: 'openingHours', before: [], after })).toEqual([
    { field: 'openingHours', label: 'Opening hours', before: '', after: 'Mo-Tu 09:00-24:00' },
  ]);
});

it('names the stop and the field that changed', () => {
  const change = {
    field: 'stops',
    before: [GATE, SQUARE],
    after: [{ ...GATE, text: 'New' }, SQUARE],
  };

  expect(describeFieldChange(change)).toEqual([
    { field: 'text', label: 'Stop 1: story', before: 'Old', after: 'New' },
  ]);
});

it('numbers the correct answer of a clue from 1', () => {
  const change = {
    field: 'steps',
    before: [{ id: 'a', correctIndex: 0 }],
    after: [{ id: 'a', correctIndex: 2 }],
  };

  expect(describeFieldChange(change)).toEqual([
    {
      field: 'correctIndex',
      label: 'Clue 1: correct answer',
      before: 'Answer 1',
      after: 'Answer 3',
    },
  ]);
});

it('lists the stops if their order changed', () => {
  expect(
    describeFieldChange({ field: 'stops', before: [GATE, SQUARE], after: [SQUARE, GATE] }),
  ).toEqual([
    { field: 'stops', label: 'Stops', before: '1. Gate\n2. Square', after: '1. Square\n2. Gate' },
  ]);
});
