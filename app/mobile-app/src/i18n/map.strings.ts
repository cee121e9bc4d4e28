import { formatCount, formatVenueCount } from './venue.strings';

export const mapStrings = {
  credit: '© OpenStreetMap contributors',
  preparing: 'Unfolding the map…',
  failed: 'We couldn’t unpack the map. Free up some space on your phone.',
  loadingPlaces: 'Finding places…',
  placesUnavailable: {
    title: 'We couldn’t load the places',
    message: 'Connect to the internet once, and they will be on the map offline too.',
  },
  locate: 'Show my position',
  filterTitle: 'Filter the map',
  openNow: 'Open now',
  availability: 'Opening hours',
  categories: 'Categories',
  legend: 'What the markers mean',
  statuses: { open: 'Open', closed: 'Closed', unknown: 'Hours unknown' },
  clearFilters: 'Clear filters',
  noMatches: { title: 'No places match', message: 'Try fewer filters to see more of the city.' },
  details: 'Details',
  getFiltersLabel: (count: number): string => (count === 0 ? 'Filters' : `Filters, ${count} on`),
  getShowPlaces: (count: number): string => `Show ${formatVenueCount(count)}`,
  getOpenCount: (count: number): string => `${formatCount(count)} open`,
  getPlacesHere: (count: number): string => `${formatVenueCount(count)} here`,
  getListTitle: (count: number, isNearestFirst: boolean): string =>
    `${formatVenueCount(count)}, ${isNearestFirst ? 'nearest first' : 'A–Z'}`,
  getListLabel: (count: number, openCount: number): string =>
    `${formatVenueCount(count)}, ${formatCount(openCount)} open. Show as a list`,
} as const;
