export const mapStrings = {
  credit: '© OpenStreetMap contributors',
  preparing: 'Unfolding the map…',
  failed: "We couldn't unpack the map. Free up some space on your phone.",
  youAreHere: 'Your position',
  locate: 'Show my position',
  filters: 'Filters',
  describeFilters: (count: number) => (count === 0 ? 'Filters' : `Filters, ${count} on`),
  filterTitle: 'Filter the map',
  openNow: 'Open now',
  availability: 'Opening hours',
  categories: 'Categories',
  legend: 'What the markers mean',
  statuses: { open: 'Open', closed: 'Closed', unknown: 'Hours unknown' },
  clearFilters: 'Clear filters',
  showPlaces: (count: number) => (count === 0 ? 'No places match' : `Show ${countPlaces(count)}`),
  countPlaces,
  countOpen: (count: number) => `${count.toLocaleString('en-GB')} open now`,
  describeCluster: (count: number, openCount: number) => `${countPlaces(count)}, ${openCount} open`,
  placesHere: (count: number) => `${countPlaces(count)} here`,
  noMatches: { title: 'No places match', message: 'Try fewer filters to see more of the city.' },
  details: 'Details',
  directions: 'Directions',
} as const;

function countPlaces(count: number): string {
  return count === 1 ? '1 place' : `${count.toLocaleString('en-GB')} places`;
}
