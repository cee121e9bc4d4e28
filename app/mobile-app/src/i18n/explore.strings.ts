export const exploreStrings = {
  getTitle: (cityName: string): string => `${cityName},`,
  subtitle: 'street by street.',
  searchLabel: 'Search places, streets and districts',
  searchPlaceholder: 'Place, street or district',
  shortSearchPlaceholder: 'Search',
  openNow: 'Open now',
  allTypes: 'All types',
  allTypesTitle: 'What are you looking for?',
  openNearYou: 'Open near you',
  openInCentre: 'Open in the centre',
  seeAll: 'See all',
  seeAllLabel: 'See all open places',
  streetsTitle: 'Streets A–Z',
  getStreetCount: (count: number): string => (count === 1 ? '1 street' : `${count} streets`),
  letterIndex: 'Jump to streets by letter',
  orders: { relevance: 'Best match first', distance: 'Nearest first', name: 'A–Z' },
  keepTyping: 'Keep typing to search.',
  noResultsTitle: 'No places found',
  getNoResultsMessage: (query: string): string =>
    `Nothing matches “${query}”. Try another name, street or district.`,
  getSpellingSuggestion: (suggestion: string): string => `Did you mean “${suggestion}”?`,
  filteredOutMessage: 'Nothing matches with these filters on.',
  getBrowseSubcategory: (label: string): string => `Browse “${label}”`,
  startAgain: 'Start again',
  clearFilters: 'Clear filters',
  noVenuesTitle: 'Nothing here yet',
  noVenuesMessage: 'The guide is still being written. Pull down to check again.',
} as const;

export const streetStrings = {
  getOpenSummary: (openCount: number, venueCount: number): string =>
    `${openCount} of ${venueCount} open now`,
  getUnknownSummary: (unknownCount: number): string => `${unknownCount} with unknown hours`,
  emptyTitle: 'Nothing listed on this street',
  emptyMessage: 'There are plenty of others to wander down.',
  browseStreets: 'Browse streets',
} as const;
