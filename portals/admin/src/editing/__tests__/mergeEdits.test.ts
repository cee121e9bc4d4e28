import { describe, expect, it } from 'vitest';
import { findIncomingChanges, mergeEdits } from '../mergeEdits';
import { createFieldUnit, createListUnits } from '../mergeUnits';

describe('fields', () => {
  const base = { name: 'Old', lat: 0, lng: 0 };
  const units = [
    createFieldUnit<typeof base>('Name', ['name']),
    createFieldUnit<typeof base>('Pin', ['lat', 'lng']),
  ];

  function mergeVersions(
    mine: Partial<typeof base>,
    theirs: Partial<typeof base>,
    acceptedKeys: string[] = [],
  ) {
    const versions = { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } };
    return mergeEdits(findIncomingChanges(units, versions), versions, acceptedKeys);
  }

  it('keeps changes to different fields', () => {
    expect(mergeVersions({ name: 'Mine' }, { lat: 1 })).toEqual({ name: 'Mine', lat: 1, lng: 0 });
  });

  it('keeps mine in a conflict', () => {
    expect(mergeVersions({ name: 'Mine' }, { name: 'Theirs' }).name).toBe('Mine');
  });

  it('takes theirs in a conflict once it is accepted', () => {
    expect(mergeVersions({ name: 'Mine' }, { name: 'Theirs' }, ['Name']).name).toBe('Theirs');
  });

  it('never mixes the fields of one unit', () => {
    expect(mergeVersions({ lat: 1 }, { lng: 2 })).toMatchObject({ lat: 1, lng: 0 });
  });

  it('reports nothing if both made the same change', () => {
    const edited = { ...base, name: 'New' };
    expect(findIncomingChanges(units, { base, mine: edited, theirs: edited })).toEqual([]);
  });
});

describe('a list that starts as "a b c"', () => {
  interface Item {
    id: string;
    text: string;
  }

  /** An item's first letter is its id; a digit after it is an edit. */
  function parseList(list: string) {
    return { items: list.split(' ').map((text) => ({ id: text[0]!, text })) };
  }

  it.each([
    ['a1 b c', 'a b2 c', 'a1 b2 c'],
    ['a b c x', 'a y b c', 'a y b c x'],
    ['a b c', 'x y a b c', 'x y a b c'],
    ['a1 b c', 'c b a', 'c b a1'],
    ['a x b c', 'c b a', 'c x b a'],
    ['a b c1', 'b c', 'b c1'],
    ['a1 b c', 'b c', 'a1 b c'],
    ['b a c', 'a c b', 'b a c'],
  ])('merges mine "%s" and theirs "%s" into "%s"', (mine, theirs, expected) => {
    const versions = { base: parseList('a b c'), mine: parseList(mine), theirs: parseList(theirs) };
    const units = createListUnits<'items', Item, { items: Item[] }>(versions, {
      name: 'items',
      noun: 'Item',
      getItemTitle: ({ id }) => id,
      describeItem: ({ text }) => text,
    });
    expect(mergeEdits(findIncomingChanges(units, versions), versions, [])).toEqual(
      parseList(expected),
    );
  });
});
