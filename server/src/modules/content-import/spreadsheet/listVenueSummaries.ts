import type { Venue } from '@rambla/core';
import type { Queryable } from '../../../database/pool';
import { iterateRecords } from '../../content/records.repository';

/** The part of every venue that an import holds in memory, to match rows and spellings against. */
export interface VenueSummary extends Pick<
  Venue,
  'id' | 'name' | 'street' | 'buildingNumber' | 'district' | 'lat' | 'lng'
> {
  isDeleted: boolean;
}

export async function listVenueSummaries(database: Queryable): Promise<VenueSummary[]> {
  const summaries: VenueSummary[] = [];
  for await (const { id, data, isDeleted } of iterateRecords(database, 'venues')) {
    const { name, street, buildingNumber, district, lat, lng } = data;
    summaries.push({ id, name, street, buildingNumber, district, lat, lng, isDeleted });
  }
  return summaries;
}
