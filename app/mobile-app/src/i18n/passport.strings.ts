import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

export const passportStrings = {
  title: 'Passport',
  getStampCount: (count: number, total: number): string => `${count} of ${total} stamps collected`,
  emptyMessage: 'Finish a trail or a treasure hunt to earn your first stamp.',
  browse: 'Find a trail',
  allStamps: 'Your stamps',
  getShowAllStamps: (count: number): string => `See all ${count} stamps`,
  allWalks: 'Under way',
  getShowAllWalks: (count: number): string => `See all ${count} under way`,
  kinds: {
    art: 'Art trail',
    architecture: 'Architecture trail',
    entertainment: 'Entertainment trail',
    hunt: 'Treasure hunt',
  },
  /** The lettering around the top of a stamp. */
  stampLegends: {
    art: 'ART TRAIL',
    architecture: 'ARCHITECTURE',
    entertainment: 'ENTERTAINMENT',
    hunt: 'TREASURE HUNT',
  },
  getStampLabel: (title: string, date: string): string => `${title}, stamped on ${date}`,
  states: { notStarted: 'Not started', inProgress: 'In progress', completed: 'Completed' },
  getStopProgress: (done: number, total: number): string => `${done} of ${total} stops`,
  getClueProgress: (done: number, total: number): string => `${done} of ${total} clues`,
  open: 'My passport',
  startAgain: 'Start again',
  startAgainTitle: 'Start again?',
  startAgainMessage:
    'You’ll begin from the start. Any stamp you have earned stays in your passport.',
} as const;

export function formatStampDate(stampedAt: string, timeZone: string): string {
  return formatInTimeZone(stampedAt, timeZone, 'd MMMM yyyy');
}
