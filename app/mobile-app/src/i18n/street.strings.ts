export const streetStrings = {
  getOpenSummary: (openCount: number, venueCount: number): string =>
    `${openCount} of ${venueCount} open now`,
  getUnknownSummary: (unknownCount: number): string => `${unknownCount} with unknown hours`,
  noHours: 'No opening hours listed',
  emptyTitle: 'Nothing listed on this street',
  emptyMessage: 'There are plenty of others to wander down.',
  browseStreets: 'Browse streets',
} as const;
