import {
  countStopsWithMissingVenue,
  createHuntInputSchema,
  createOfferInputSchema,
  createTrailInputSchema,
  createVenueInputSchema,
  type Bounds,
  type ContentKind,
  type OfferListItem,
  type TrailListItem,
  type WalkingGraph,
} from '@rambla/core';
import type { Pool } from '../../database/pool';
import { HttpError } from '../../http/HttpError';
import { parseInput } from '../../http/parseInput';
import type { ContentRecord } from '../content/content.types';
import { listRecords } from '../content/records.repository';
import { writeRecord } from '../content/writeContent';
import { measureWalk } from '../walks/walks.service';
import { canonicalizeSpellings } from './canonicalizeSpellings';
import { findVenueNames } from './editing.repository';

export interface EditingContext {
  pool: Pool;
  bounds: Bounds;
  graph: WalkingGraph;
}

interface RecordEdit {
  kind: ContentKind;
  id: string;
  baseRevision: number;
  isDraft: boolean;
  data: object;
}

/** The content to store. Only trails and hunts are stored as drafts: an offer has `active`. */
type PreparedEdit = { data: object; isDraft?: boolean };

function addOrder<Item>(items: readonly Item[]): (Item & { order: number })[] {
  return items.map((item, index) => ({ ...item, order: index + 1 }));
}

async function prepareOffer(pool: Pool, { id, data, isDraft }: RecordEdit): Promise<PreparedEdit> {
  const offer = parseInput(createOfferInputSchema(), { ...data, id, active: !isDraft });
  if (offer.active && (await findVenueNames(pool, [offer.venueId])).size === 0) {
    const message = 'This venue is no longer listed. Choose another.';
    throw new HttpError(400, 'invalid_request', message, { field: 'venueId' });
  }
  return { data: offer };
}

async function prepareEdit(context: EditingContext, edit: RecordEdit): Promise<PreparedEdit> {
  const { pool, bounds, graph } = context;
  const { kind, data, isDraft } = edit;
  switch (kind) {
    case 'venues': {
      const venue = parseInput(createVenueInputSchema({ bounds, isDraft }), data);
      return { data: await canonicalizeSpellings(pool, edit.id, venue) };
    }
    case 'offers':
      return prepareOffer(pool, edit);
    case 'trails': {
      const trail = parseInput(createTrailInputSchema({ bounds, isDraft }), data);
      const { lengthMeters } = measureWalk(graph, trail.stops);
      return { isDraft, data: { ...trail, lengthMeters, stops: addOrder(trail.stops) } };
    }
    case 'hunts': {
      const hunt = parseInput(createHuntInputSchema({ bounds, isDraft }), data);
      return { isDraft, data: { ...hunt, steps: addOrder(hunt.steps) } };
    }
  }
}

export async function saveRecord(
  context: EditingContext,
  author: string,
  edit: RecordEdit,
): Promise<ContentRecord> {
  const { kind, id, baseRevision } = edit;
  const preparedEdit = await prepareEdit(context, edit);
  const change = { action: 'save', kind, id, baseRevision, ...preparedEdit } as const;
  return writeRecord(context.pool, author, change);
}

export async function listOffers(pool: Pool): Promise<OfferListItem[]> {
  const records = await listRecords(pool, 'offers');
  const venueIds = records.map(({ data }) => data.venueId);
  const venueNames = await findVenueNames(pool, venueIds);
  return records.map((record) => ({ ...record, venueName: venueNames.get(record.data.venueId) }));
}

export async function listTrails(pool: Pool): Promise<TrailListItem[]> {
  const records = await listRecords(pool, 'trails');
  const venueIds = records.flatMap(({ data }) => data.stops.flatMap((stop) => stop.venueId ?? []));
  const venueNames = await findVenueNames(pool, venueIds);
  return records.map((record) => ({
    ...record,
    missingVenueCount: countStopsWithMissingVenue(record.data, venueNames),
  }));
}
