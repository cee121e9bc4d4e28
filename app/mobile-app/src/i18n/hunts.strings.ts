import { HUNT_ARRIVAL_RADIUS_METERS, type CompassPoint } from '@rambla/core';
import { compassPointNames } from './compass.strings';

export const huntsStrings = {
  title: 'Treasure hunts',
  heading: { title: 'Hunts', subtitle: 'for sharp eyes' },
  howToPlay: ['Work out the clue', 'Follow the compass', 'Answer the question'],
  getClueCount: (count: number): string => (count === 1 ? '1 clue' : `${count} clues`),
  emptyTitle: 'No hunts yet',
  emptyMessage: 'We’re still hiding the treasure.\nPull down to check again.',
  missingTitle: 'This hunt is no longer listed',
  missingAction: 'See all hunts',

  getCluePosition: (number: number, total: number): string => `Clue ${number} of ${total}`,
  correct: 'Right answer!',
  getSolvedLabel: (number: number): string => `Clue ${number} solved`,
  hint: 'Hint',
  arrive: 'I’m here',
  getCompassLabel: (point: CompassPoint, bearing: string): string =>
    `Head ${compassPointNames[point]}, ${bearing}`,
  noCompass: 'No compass, so go by the bearing',
  weakSignal: 'The signal is weak. Step into the open.',
  proximity: {
    far: 'Follow the arrow',
    near: 'Getting warmer',
    close: `Very warm! Get within ${HUNT_ARRIVAL_RADIUS_METERS}\u00a0m`,
    arrived: 'You’ve found it!',
  },

  answerPrompt: 'Get it right to unlock the next clue.',
  lastAnswerPrompt: 'Get it right to earn your stamp.',
  wrongAnswer: 'Not that one. Have another go.',
  getWrongChoiceLabel: (choice: string): string => `${choice}, wrong answer`,

  completedTitle: 'Treasure found!',
  getCompletedMessage: (hintCount: number): string =>
    hintCount === 0
      ? 'Every clue solved, and not a single hint. The stamp is yours.'
      : 'Every clue solved. The stamp is yours.',
  cluesSolved: 'Clues solved',
  hintsUsed: 'Hints used',
  moreHunts: 'More hunts',
} as const;
