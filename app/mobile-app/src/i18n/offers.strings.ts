import type { OfferExpiry } from '@rambla/core';

export const offersStrings = {
  title: 'Offers',
  subtitle: 'worth the walk',
  getCount: (count: number): string => (count === 1 ? '1 offer' : `${count} offers`),
  getShowAll: (count: number): string => `See all ${count} offers`,
  nearestFirst: 'nearest first',
  alphabetical: 'A to Z',
  findingYou: 'finding you…',
  sortAgain: 'Sort from where I am now',
  emptyTitle: 'No offers right now',
  emptyMessage: 'New ones arrive all the time. Until then, there’s a city to explore.',
  emptyAction: 'Explore the city',
  getExpiry: ({ remainingDayCount, lastDayLabel }: OfferExpiry): string => {
    if (remainingDayCount === 0) return 'Ends today';
    return remainingDayCount === 1 ? 'Ends tomorrow' : `Until ${lastDayLabel}`;
  },
  detailTitle: 'Offer',
  validFrom: 'Valid from',
  validUntil: 'Valid until',
  terms: 'Terms',
  viewVenue: 'View venue',
  directions: 'Directions',
  unavailableTitle: 'This offer isn’t available',
  unavailableMessage: 'It may have ended, or not have started yet.',
  unavailableAction: 'See current offers',
} as const;
