import type { Hunt, HuntStep, Trail } from '@rambla/core';
import { cityHunts, cityTrails } from '../support/walks';

function findLongestText(texts: string[]): string {
  return texts.reduce((a, b) => (b.length > a.length ? b : a));
}

const stops = cityTrails.flatMap((trail) => trail.stops);
const steps = cityHunts.flatMap((hunt) => hunt.steps);

/** Has the city's longest value in each text field, and the longest theme name. */
export const longestTrail: Trail = {
  ...cityTrails[0]!,
  title: findLongestText(cityTrails.map(({ title }) => title)),
  theme: 'entertainment',
  stops: stops.slice(0, 2).map((stop) => ({
    ...stop,
    name: findLongestText(stops.map(({ name }) => name)),
    text: findLongestText(stops.map(({ text }) => text)),
  })),
};

const longestStep: HuntStep = {
  ...steps[1]!,
  clue: findLongestText(steps.map(({ clue }) => clue)),
  hint: findLongestText(steps.map(({ hint }) => hint)),
  question: findLongestText(steps.map(({ question }) => question)),
  choices: [findLongestText(steps.flatMap(({ choices }) => choices)), 'Marble'],
  correctIndex: 0,
};

/** Its second step has the city's longest value in each text field. */
export const longestHunt: Hunt = {
  ...cityHunts[0]!,
  title: findLongestText(cityHunts.map(({ title }) => title)),
  steps: [steps[0]!, longestStep],
};
