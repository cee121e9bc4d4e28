import { describe, expect, it } from 'vitest';
import { createSearchIndex, createSpellingDictionary, suggestSpelling } from '..';
import { createVenue } from './createVenue';

const index = createSearchIndex([
  createVenue({ name: 'Teatro Solís', street: 'Reconquista' }),
  createVenue({ name: 'Café Brasilero', street: 'Sarandí' }),
  createVenue({ name: 'Cama Nueva' }),
  createVenue({ name: 'Casa Uno' }),
  createVenue({ name: 'Casa Dos' }),
]);
const dictionary = createSpellingDictionary(index);

describe('suggestSpelling', () => {
  it.each([
    ['a wrong letter', 'sarandy', 'Sarandí'],
    ['transposed letters', 'taetro', 'Teatro'],
    ['one word of several', 'cafe brazilero', 'Café Brasilero'],
    ['a word beside an unfinished one', 'tetro soli', 'Teatro soli'],
  ])('corrects %s', (_description, query, expectedSuggestion) => {
    expect(suggestSpelling(index, dictionary, query)).toBe(expectedSuggestion);
  });

  it('prefers the more frequent of two equally near words', () => {
    expect(suggestSpelling(index, dictionary, 'caza')).toBe('Casa');
  });

  it('suggests nothing when no word is near', () => {
    expect(suggestSpelling(index, dictionary, 'xylophone')).toBeUndefined();
  });

  it('suggests nothing when the correction has no results', () => {
    expect(suggestSpelling(index, dictionary, 'tetro sarandy')).toBeUndefined();
  });
});
