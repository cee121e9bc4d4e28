import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { itinerarySchema, type Itinerary } from '../../itineraries';
import { applyItineraryChanges, getCopyName } from '../applyItineraryChanges';
import type { ItineraryChange } from '../sync.schema';

const INSTANT = '2027-01-11T13:00:00Z';
const itinerary: Itinerary = {
  id: 'plan',
  name: 'Old town',
  venueIds: ['a', 'b'],
  createdAt: INSTANT,
  updatedAt: INSTANT,
};

function createEdit(baseRevision: number, fields: Partial<Itinerary> = {}): ItineraryChange {
  return {
    changeId: 'change',
    baseRevision,
    isDeleted: false,
    itinerary: { ...itinerary, ...fields },
  };
}

function createDeletion(baseRevision: number): ItineraryChange {
  return { ...createEdit(baseRevision), isDeleted: true };
}

/** Applies `changes` to a set that holds `itinerary` at revision 2. */
function applyChanges(...changes: ItineraryChange[]) {
  const set = { itineraries: [{ ...itinerary, revision: 2 }], lastRevision: 2 };
  return applyItineraryChanges(set, changes).itineraries;
}

describe('applyItineraryChanges', () => {
  it('replaces the itinerary for a current edit', () => {
    expect(applyChanges(createEdit(2, { name: 'Port' }))).toMatchObject([
      { name: 'Port', revision: 3 },
    ]);
  });

  it('stores a stale edit as a copy under the change id', () => {
    expect(applyChanges(createEdit(1, { venueIds: ['b', 'a'] }))).toMatchObject([
      { id: 'plan', venueIds: ['a', 'b'] },
      { id: 'change', name: 'Old town (copy)', venueIds: ['b', 'a'] },
    ]);
  });

  it('makes no copy for a stale edit with the same content', () => {
    expect(applyChanges(createEdit(0))).toMatchObject([{ revision: 2 }]);
  });

  it('keeps two itineraries that have the same name', () => {
    expect(applyChanges(createEdit(0, { id: 'other' }))).toHaveLength(2);
  });

  it('removes the itinerary for a current deletion', () => {
    expect(applyChanges(createDeletion(2))).toEqual([]);
  });

  it('ignores a stale deletion', () => {
    expect(applyChanges(createDeletion(1))).toHaveLength(1);
  });

  it('restores a deleted itinerary that is edited, at a new revision', () => {
    expect(applyChanges(createDeletion(2), createEdit(1))).toMatchObject([
      { id: 'plan', revision: 3 },
    ]);
  });
});

describe('getCopyName', () => {
  it('is a valid name for every valid name', () => {
    const isValidName = (name: string) => itinerarySchema.shape.name.safeParse(name).success;
    const names = fc.string({
      unit: fc.constantFrom('a', ' ', '🌊'),
      minLength: 30,
      maxLength: 60,
      size: 'max',
    });

    fc.assert(
      fc.property(names.map((name) => name.trim()).filter(isValidName), (name) =>
        isValidName(getCopyName(name)),
      ),
      { seed: 1 },
    );
  });

  it('does not split an emoji at the length limit', () => {
    expect(getCopyName(`${'a'.repeat(52)}🌊🌊`)).toBe(`${'a'.repeat(52)} (copy)`);
  });
});
