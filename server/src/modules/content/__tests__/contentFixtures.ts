import { contentUpdateSchema, type ContentKind } from '@rambla/core';
import type { Express } from 'express';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../__tests__/support/createTestDatabase';
import type { Pool } from '../../../database/pool';
import { findRecord } from '../records.repository';
import { writeRecord } from '../writeContent';

export const ANA = 'ana@example.com';
export const BEN = 'ben@example.com';

/** Gives each test of the file a database without content. */
export function setUpContentDatabase() {
  const database = {} as TestDatabase;
  beforeAll(async () => void Object.assign(database, await createTestDatabase()));
  afterAll(() => database.drop());
  beforeEach(async () => {
    await database.pool.query(
      `DELETE FROM content_history; DELETE FROM content_records; DELETE FROM venue_index;
       DELETE FROM content_versions WHERE version > 0`,
    );
  });
  return database;
}

/** Saves over the record's current revision. */
export async function saveRecord(
  pool: Pool,
  kind: ContentKind,
  data: { id: string } & Record<string, unknown>,
  { author = ANA, isDraft = false } = {},
) {
  const baseRevision = (await findRecord(pool, kind, data.id))?.revision ?? 0;
  return writeRecord(pool, author, {
    action: 'save',
    kind,
    id: data.id,
    baseRevision,
    data,
    isDraft,
  });
}

export async function deleteRecord(pool: Pool, kind: ContentKind, id: string) {
  const baseRevision = (await findRecord(pool, kind, id))!.revision;
  return writeRecord(pool, ANA, { action: 'delete', kind, id, baseRevision });
}

export async function fetchUpdate(app: Express, since?: string) {
  const response = await request(app).get('/content').query({ since }).expect(200);
  return contentUpdateSchema.parse(response.body);
}

export function createTrail(overrides = {}) {
  const stop = { id: 'stop-a', order: 1, name: 'Stop A', lat: -34.9, lng: -56.19, text: '' };
  const trail = { id: 'trail-a', title: 'Trail A', theme: 'art', description: '', lengthMeters: 0 };
  return { ...trail, stops: [stop], ...overrides };
}
