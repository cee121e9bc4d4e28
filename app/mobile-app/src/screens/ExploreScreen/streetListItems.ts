import type { Street } from '@rambla/core';

export type StreetListItem =
  | { type: 'letter'; key: string; letter: string }
  | { type: 'street'; key: string; street: Street; isFirst: boolean; isLast: boolean };

export interface StreetListModel {
  items: StreetListItem[];
  letters: string[];
  /** For each of `letters`, the index of its heading in `items`. */
  letterIndices: number[];
}

export function createStreetListModel(streets: readonly Street[]): StreetListModel {
  const model: StreetListModel = { items: [], letters: [], letterIndices: [] };
  streets.forEach((street, index) => {
    const letter = street.initial;
    const isFirst = letter !== streets[index - 1]?.initial;
    const isLast = letter !== streets[index + 1]?.initial;
    if (isFirst) {
      model.letters.push(letter);
      model.letterIndices.push(model.items.length);
      model.items.push({ type: 'letter', key: `letter-${letter}`, letter });
    }
    model.items.push({ type: 'street', key: `street-${street.name}`, street, isFirst, isLast });
  });
  return model;
}
