import type { Hunt, Trail } from '@rambla/core';
import { CITY_CENTER, moveNorth } from '@rambla/dev/src/testing/contentFixtures';
import { bookshop } from './editingFixtures';

export const trail: Trail = {
  id: 'trail-a',
  title: 'Trail A',
  theme: 'art',
  description: '',
  lengthMeters: 0,
  stops: ['A', 'B', 'C'].map((letter, index) => ({
    id: `stop-${letter}`,
    order: index + 1,
    name: `Stop ${letter}`,
    text: `Story ${letter}`,
    ...moveNorth(CITY_CENTER, index * 100),
    ...(index === 0 && { venueId: bookshop.id }),
  })),
};

export const hunt: Hunt = {
  id: 'hunt-a',
  title: 'Hunt A',
  steps: ['A', 'B'].map((letter, index) => ({
    id: `step-${letter}`,
    order: index + 1,
    clue: `Clue ${letter}`,
    hint: 'A hint',
    targetLat: moveNorth(CITY_CENTER, index * 100).lat,
    targetLng: CITY_CENTER.lng,
    question: 'A question?',
    choices: ['One', 'Two', 'Three', 'Four'].map((choice) => `${choice} ${letter}`),
    correctIndex: 2,
  })),
};
