import { describe, expect, it } from 'vitest';
import { formatStreetAddress, getRecordTitle } from '../recordLabels';

describe('formatStreetAddress', () => {
  it('puts the building number after the street', () => {
    expect(formatStreetAddress({ street: 'Sarandí', buildingNumber: '675' })).toBe('Sarandí 675');
  });

  it('returns the street alone without a building number', () => {
    expect(formatStreetAddress({ street: 'Sarandí' })).toBe('Sarandí');
  });
});

describe('getRecordTitle', () => {
  it.each([
    [{ name: 'Café Brasilero' }, 'Café Brasilero'],
    [{ title: 'Art Deco' }, 'Art Deco'],
    [{ title: '' }, 'Untitled'],
  ])('returns the title of %o', (data, expectedTitle) => {
    expect(getRecordTitle(data)).toBe(expectedTitle);
  });
});
