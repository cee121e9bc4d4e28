import {
  createSearchIndex,
  createSpellingDictionary,
  createStreetIndex,
  getDistricts,
  getSubcategories,
  type Venue,
} from '@rambla/core';

type VenueDerivation<Result> = (venues: readonly Venue[]) => Result;

/** Computes on first use, and shares the result between screens until `venues` is replaced. */
function memoizeByVenues<Result>(compute: VenueDerivation<Result>): VenueDerivation<Result> {
  const results = new WeakMap<readonly Venue[], Result>();
  return (venues) => {
    const result = results.get(venues) ?? compute(venues);
    results.set(venues, result);
    return result;
  };
}

export const getVenuesById = memoizeByVenues(
  (venues): ReadonlyMap<string, Venue> => new Map(venues.map((venue) => [venue.id, venue])),
);

export const getSearchIndex = memoizeByVenues(createSearchIndex);

export const getStreetIndex = memoizeByVenues(createStreetIndex);

export const getSpellingDictionary = memoizeByVenues((venues) =>
  createSpellingDictionary(getSearchIndex(venues)),
);

export const getFacets = memoizeByVenues((venues) => ({
  districts: getDistricts(venues),
  subcategories: getSubcategories(venues),
}));
