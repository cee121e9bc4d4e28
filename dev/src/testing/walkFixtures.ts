import type { Hunt, HuntStep, Trail, TrailStop } from '@rambla/core';
import { CITY_CENTER, moveNorth } from './contentFixtures';

const SPACING_METERS = 200;

/** Stop `order` lies `order` × 200 m north of the centre. */
export function createTrailStop(order: number): TrailStop {
  return {
    id: `stop-${order}`,
    order,
    name: `Stop ${order}`,
    text: `Text ${order}`,
    ...moveNorth(CITY_CENTER, order * SPACING_METERS),
  };
}

export function createTrail(overrides: Partial<Trail> = {}): Trail {
  return {
    id: 'trail-a',
    title: 'Trail A',
    theme: 'art',
    description: 'Description A',
    lengthMeters: 400,
    stops: [1, 2, 3].map(createTrailStop),
    ...overrides,
  };
}

/** The target of step `order` lies `order` × 200 m north of the centre. */
export function createHuntStep(order: number): HuntStep {
  const { lat, lng } = moveNorth(CITY_CENTER, order * SPACING_METERS);
  return {
    id: `step-${order}`,
    order,
    clue: `Clue text ${order}`,
    hint: `Hint text ${order}`,
    targetLat: lat,
    targetLng: lng,
    question: `Question ${order}`,
    choices: ['Wrong', 'Right'],
    correctIndex: 1,
  };
}

export function createHunt(overrides: Partial<Hunt> = {}): Hunt {
  return { id: 'hunt-a', title: 'Hunt A', steps: [1, 2].map(createHuntStep), ...overrides };
}
