import type { Venue } from '@rambla/core';
import { fetchInBatches } from '../../database/fetchInBatches';
import type { Queryable } from '../../database/pool';

/** The part of every venue that an import holds in memory, to match rows and spellings against. */
export interface VenueSummary extends Pick<
  Venue,
  'id' | 'name' | 'street' | 'district' | 'lat' | 'lng'
> {
  /** Empty if the venue has none. */
  buildingNumber: string;
  isDeleted: boolean;
}

export interface ExportedVenue {
  data: Venue;
  revision: number;
}

/** Includes deleted venues. */
export async function listVenueSummaries(database: Queryable): Promise<VenueSummary[]> {
  const { rows } = await database.query<VenueSummary>(
    `SELECT id, name, street, COALESCE("buildingNumber", '') AS "buildingNumber", district,
            lat, lng, is_deleted AS "isDeleted"
     FROM content_records, json_to_record(data) AS venue
       (name text, street text, "buildingNumber" text, district text, lat float8, lng float8)
     WHERE kind = 'venues' ORDER BY id`,
  );
  return rows;
}

/** Yields the venues that are not deleted, by name. `client` must be in a transaction. */
export function fetchVenueBatches(client: Queryable): AsyncIterable<ExportedVenue[]> {
  return fetchInBatches(
    client,
    `SELECT data, revision FROM venue_index JOIN content_records USING (id)
     WHERE kind = 'venues' ORDER BY name_key, id`,
  );
}
