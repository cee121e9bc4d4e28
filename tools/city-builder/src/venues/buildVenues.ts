import { venueSchema, type City, type Venue } from '@rambla/core';
import type { OsmFeature } from '../extract/osmFeature';
import { formatValidationError } from '../formatValidationError';
import { createAddressResolver } from './createAddressResolver';
import { createDistrictResolver, type District } from './createDistrictResolver';
import { findCandidates, mergeDuplicates } from './findCandidates';
import { parseOpeningHours, type OpeningHoursResult } from './parseOpeningHours';
import { readContactDetails } from './readContactDetails';

export interface VenueReport {
  venueCount: number;
  duplicateCount: number;
  hoursCounts: Record<OpeningHoursResult['outcome'], number>;
  /** One line for each element that fails `venueSchema`. */
  rejections: string[];
}

/** A constant keeps the output reproducible. The content import sets the actual time. */
const UPDATED_AT = new Date(0).toISOString();
const COORDINATE_DECIMALS = 6;
/** A neighbouring building's number would be wrong for these. */
const OPEN_AIR_SUBCATEGORIES = new Set(['park', 'monument']);

export function buildVenues(
  features: readonly OsmFeature[],
  city: Pick<City, 'name' | 'bounds'>,
  cityDistricts: readonly District[] = [],
): { venues: Venue[]; report: VenueReport } {
  const resolveAddress = createAddressResolver(features);
  const resolveDistrict = createDistrictResolver(features, cityDistricts);
  const candidates = findCandidates(features, city.bounds);
  const uniqueCandidates = mergeDuplicates(candidates);

  const venues: Venue[] = [];
  const report: VenueReport = {
    venueCount: 0,
    duplicateCount: candidates.length - uniqueCandidates.length,
    hoursCounts: { weekly: 0, holidays: 0, irregular: 0, invalid: 0, missing: 0 },
    rejections: [],
  };
  for (const { id, name, type, point, tags } of uniqueCandidates) {
    const address = resolveAddress(point, tags);
    const hours = parseOpeningHours(tags.opening_hours);
    const hasNumber =
      tags['addr:housenumber'] || !OPEN_AIR_SUBCATEGORIES.has(type.subcategory ?? '');
    const result = venueSchema.safeParse({
      id,
      name,
      ...type,
      street: address.street,
      buildingNumber: hasNumber ? address.buildingNumber : undefined,
      district: resolveDistrict(point) ?? city.name,
      postcode: address.postcode ?? '',
      lat: Number(point.lat.toFixed(COORDINATE_DECIMALS)),
      lng: Number(point.lng.toFixed(COORDINATE_DECIMALS)),
      ...readContactDetails(tags),
      openingHours: hours.periods ?? [],
      updatedAt: UPDATED_AT,
    });
    if (result.success) {
      venues.push(result.data);
      report.venueCount++;
      report.hoursCounts[hours.outcome]++;
    } else {
      report.rejections.push(`${id} (${formatValidationError(result.error)})`);
    }
  }
  return { venues, report };
}
