import type { Itinerary } from './itinerary.schema';

/**
 * Returns the itineraries from `today` onward (earliest first), then those without a date (in the
 * given order), then the past ones (latest first). `today` has the form `yyyy-MM-dd`.
 */
export function sortItinerariesByDate<Item extends Pick<Itinerary, 'date'>>(
  itineraries: readonly Item[],
  today: string,
): Item[] {
  const dated = itineraries
    .filter(({ date }) => date)
    .sort((a, b) => Date.parse(a.date!) - Date.parse(b.date!));
  return [
    ...dated.filter(({ date }) => date! >= today),
    ...itineraries.filter(({ date }) => !date),
    ...dated.filter(({ date }) => date! < today).reverse(),
  ];
}
