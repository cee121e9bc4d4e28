import { isDeepStrictEqual } from 'node:util';
import { huntSchema, offerSchema, trailSchema, venueSchema, type FieldChange } from '@rambla/core';
import * as z from 'zod';
import type { ContentRecord } from './content.types';

export const RECORD_SCHEMAS = {
  // Compiled, because an import validates thousands of them.
  venues: z.compile(venueSchema),
  offers: offerSchema,
  trails: trailSchema,
  hunts: huntSchema,
};

/** The write path sets these. */
const GENERATED_FIELDS = new Set(['id', 'updatedAt']);

export function getFieldChanges(previousData: object, nextData: object): FieldChange[] {
  const fieldChanges: FieldChange[] = [];
  for (const field of Object.keys({ ...nextData, ...previousData })) {
    const before: unknown = Reflect.get(previousData, field);
    const after: unknown = Reflect.get(nextData, field);
    if (before === after || GENERATED_FIELDS.has(field)) continue;
    if (!isDeepStrictEqual(before, after)) fieldChanges.push({ field, before, after });
  }
  return fieldChanges;
}

/** Whether phones get the record. They are told that any other record is deleted. */
export function isDelivered(
  record: Pick<ContentRecord, 'data' | 'isDraft' | 'isDeleted'>,
): boolean {
  const isInactive = 'active' in record.data && !record.data.active;
  return !record.isDeleted && !record.isDraft && !isInactive;
}
