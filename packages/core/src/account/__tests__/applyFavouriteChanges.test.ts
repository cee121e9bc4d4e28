import { describe, expect, it } from 'vitest';
import { applyFavouriteChanges } from '../applyFavouriteChanges';

const favourite = { venueId: 'a', createdAt: '2027-01-01T00:00:00Z' };
const addition = {
  changeId: '1',
  venueId: 'a',
  createdAt: '2027-02-01T00:00:00Z',
  isDeleted: false,
};
const deletion = { ...addition, isDeleted: true };

describe('applyFavouriteChanges', () => {
  it('keeps the first createdAt of a venue that is added twice', () => {
    expect(applyFavouriteChanges([favourite], [addition])).toEqual([favourite]);
  });

  it('applies changes in order', () => {
    expect(applyFavouriteChanges([], [addition, deletion])).toEqual([]);
  });

  it('ignores the deletion of a venue that is not a favourite', () => {
    expect(applyFavouriteChanges([favourite], [{ ...deletion, venueId: 'b' }])).toEqual([
      favourite,
    ]);
  });
});
