import { getDistanceMeters, type Coordinates } from '@rambla/core';
import type { Position } from 'geojson';
import type { OsmFeature, OsmTags } from '../extract/osmFeature';
import { createNearestFinder } from '../geometry/createNearestFinder';
import { getLines, getRepresentativePoint, toCoordinates } from '../geometry/shapes';
import { groupBy } from '../groupBy';
import { cleanText, getFirstValue, getNameKey, isAbbreviation } from './names';

export interface Address {
  street?: string;
  buildingNumber?: string;
  postcode?: string;
}

export type AddressResolver = (point: Coordinates, tags: OsmTags) => Address;

const MAX_ADDRESS_DISTANCE_METERS = 30;
const MAX_STREET_DISTANCE_METERS = 150;
const STREET_SAMPLE_INTERVAL_METERS = 10;
const STREET_HIGHWAYS =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian)$/;

function readAddress(tags: OsmTags): Address {
  return {
    street: cleanText(tags['addr:street'] ?? tags['addr:place']),
    buildingNumber: getFirstValue(tags['addr:housenumber']),
    postcode: getFirstValue(tags['addr:postcode']),
  };
}

function sampleLine(line: Position[]): Coordinates[] {
  const points = line.map(toCoordinates);
  return points.slice(1).flatMap((end, index) => {
    const start = points[index]!;
    const sampleCount = Math.ceil(getDistanceMeters(start, end) / STREET_SAMPLE_INTERVAL_METERS);
    return Array.from({ length: sampleCount }, (_, sample) => ({
      lat: start.lat + ((end.lat - start.lat) * (sample + 0.5)) / sampleCount,
      lng: start.lng + ((end.lng - start.lng) * (sample + 0.5)) / sampleCount,
    }));
  });
}

/** Maps each spelling in `names` to the most frequent spelling of the same name. */
function getCanonicalSpellings(names: readonly string[]): Map<string, string> {
  const spellingsByFrequency = [...groupBy(names, (name) => name)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([spelling]) => spelling);
  return new Map(
    [...groupBy(spellingsByFrequency, getNameKey).values()].flatMap((spellings) =>
      spellings.map((spelling) => [spelling, spellings[0]!]),
    ),
  );
}

/** The resolver completes `tags` from the nearest address point, or else the nearest street. */
export function createAddressResolver(features: readonly OsmFeature[]): AddressResolver {
  const addresses = features
    .filter(({ properties }) => properties['addr:street'] ?? properties['addr:place'])
    .map(({ properties, geometry }) => ({
      ...readAddress(properties),
      ...getRepresentativePoint([geometry]),
    }));
  const streetPoints = features.flatMap(({ properties, geometry }) => {
    if (!STREET_HIGHWAYS.test(properties.highway ?? '')) return [];
    const street = cleanText(properties.name);
    return street
      ? getLines(geometry)
          .flatMap(sampleLine)
          .map((point) => ({ ...point, street }))
      : [];
  });

  const findNearestAddress = createNearestFinder(addresses.filter((item) => item.buildingNumber));
  const findNearestStreet = createNearestFinder(streetPoints);
  const canonicalSpellings = getCanonicalSpellings(
    [...addresses, ...streetPoints].flatMap(({ street }) => street ?? []),
  );
  const getSpelling = (street: string | undefined): string | undefined =>
    street && canonicalSpellings.get(street);

  function expandStreet(street: string | undefined, point: Coordinates): string | undefined {
    if (!street?.includes('.')) return getSpelling(street);
    const match = findNearestStreet(point, MAX_STREET_DISTANCE_METERS, (candidate) =>
      isAbbreviation(street, candidate.street),
    );
    return getSpelling(match?.street ?? street);
  }

  return (point, tags) => {
    const tagged = readAddress(tags);
    const taggedStreet = expandStreet(tagged.street, point);
    const nearest = findNearestAddress(
      point,
      MAX_ADDRESS_DISTANCE_METERS,
      ({ street }) => !taggedStreet || getSpelling(street) === taggedStreet,
    );
    return {
      street:
        taggedStreet ?? expandStreet(nearest?.street ?? findNearestStreet(point)?.street, point),
      buildingNumber: tagged.buildingNumber ?? nearest?.buildingNumber,
      postcode: tagged.postcode ?? nearest?.postcode,
    };
  };
}
