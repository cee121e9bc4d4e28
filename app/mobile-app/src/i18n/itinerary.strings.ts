import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MAX_ITINERARY_VENUE_COUNT, type AddStopRefusal } from '@rambla/core';

/** `date` has the form `yyyy-MM-dd`. */
export function formatLongDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM yyyy');
}

/** Includes the year only if it differs from that of `today`. */
export function formatShortDate(date: string, today: string): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

const refusals: Record<AddStopRefusal, string> = {
  full: `An itinerary holds up to ${MAX_ITINERARY_VENUE_COUNT} places. Remove one to add another.`,
  duplicate: 'This place is already in that itinerary.',
};

export const itineraryStrings = {
  create: 'New itinerary',
  refusals,
  start: 'Start here',
  sameSpot: 'At the same spot',
  getLeg: (time: string, previousStopNumber: number, distance: string): string =>
    `${time} from stop ${previousStopNumber} · ${distance}`,
  noRoute: 'No walking route',
  getWalk: (time: string, distance: string): string => `${time} walk · ${distance}`,
  getLowerBound: (walk: string): string => `At least ${walk}`,
  getStopLabel: (stopNumber: number, name: string): string => `Stop ${stopNumber}, ${name}`,

  list: {
    title: 'Itineraries',
    emptyTitle: 'Plan a day out',
    emptyMessage: 'Line up the places you want to see, and we’ll work out the walk between them.',
    today: 'Today',
    noStops: 'No places yet',
  },

  addSheet: {
    title: 'Add to itinerary',
    empty: 'You have no itineraries yet. Start one with this place.',
    alreadyAdded: 'Already added',
    getAdded: (name: string): string => `Added to ${name}`,
  },

  editor: {
    editTitle: 'Itinerary',
    name: 'Name',
    namePlaceholder: 'e.g. Museum day',
    date: 'Date (optional)',
    datePlaceholder: 'Choose a date',
    clearDate: 'Remove the date',
    stops: 'Stops',
    getStopCount: (count: number): string => `${count} of ${MAX_ITINERARY_VENUE_COUNT} places`,
    noStops: 'Search the city or pick from your favourites, and we’ll work out the walk.',
    addStops: 'Add places',
    getMoveUp: (name: string): string => `Move up: ${name}`,
    getMoveDown: (name: string): string => `Move down: ${name}`,
    getRemove: (name: string): string => `Remove ${name}`,
    getMoved: (position: number): string => `Moved to position ${position}`,
    closed: 'Closed',
    getClosedOn: (date: string): string => `Closed ${date}`,
    shortestOrder: 'Shortest order',
    getDistanceSaved: (distance: string): string => `Reordered: ${distance} less walking`,
    noShorterOrder: 'We found no shorter order from your first stop.',
    viewOnMap: 'View on map',
    share: 'Share itinerary',
    save: 'Save',
    saved: 'Itinerary saved',
    savedAsCopy: 'It was also changed on another phone, so we kept yours as a copy.',
    delete: 'Delete itinerary',
    deleteTitle: 'Delete this itinerary?',
    getDeleteMessage: (name: string): string => `“${name}” will be gone for good.`,
    deleteConfirm: 'Delete',
    deleted: 'Itinerary deleted',
    notDeleted: 'It was just changed on another phone, so we kept it.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'You haven’t saved this itinerary.',
    discardConfirm: 'Discard',
    keepEditing: 'Keep editing',
    missingTitle: 'This itinerary isn’t here',
    missingMessage: 'It was deleted, or it belongs to an account that is signed out.',
    goBack: 'Go back',
  },

  picker: {
    search: 'Search by name, street or district',
    shortSearch: 'Search places',
    favourites: 'Your favourites',
    getAdd: (name: string): string => `Add ${name}`,
    promptTitle: 'Where would you like to go?',
    promptMessage: 'Search for a place. Your favourites will show here too.',
    noResultsTitle: 'Nothing matches that',
    noResultsMessage: 'Check the spelling, or try a street or district.',
    getDone: (count: number): string => `Done · ${count} of ${MAX_ITINERARY_VENUE_COUNT}`,
  },

  map: {
    untitled: 'Your itinerary',
    showAll: 'Show the whole route',
    emptyTitle: 'Nothing to show yet',
    emptyMessage: 'Add a place to this itinerary to see it on the map.',
  },
} as const;
