import { getFieldLabel, type City, type ContentKind } from '@rambla/core';
import type { ContentRecord } from '../content/content.types';
import { getFieldChanges, RECORD_SCHEMAS } from '../content/recordData';
import { findRecords } from '../content/records.repository';
import { splitIntoBatches } from '../content/splitIntoBatches';
import { assertRowCount, FileError } from './FileError';
import { assertUtf8 } from './files/assertUtf8';
import type { ImportSource, PlannedRow } from './import.types';
import { createDuplicateCheck, planRow, refuseRow, type Candidate } from './planRow';

type JsonObject = Record<string, unknown>;

/** An editor's correction of one of these fields protects the others, which must agree with it. */
const LINKED_FIELDS = [
  ['lat', 'lng'],
  ['street', 'buildingNumber'],
  ['category', 'subcategory'],
  ['stops', 'lengthMeters'],
];

/** A valid file averages over 20 bytes per object or array, so 20 MB holds fewer than this. */
const MAX_CONTAINER_COUNT = 1_050_000;
const OPENING_BRACE = '{'.charCodeAt(0);
const OPENING_BRACKET = '['.charCodeAt(0);

/** Runs before `JSON.parse`, which needs hundreds of megabytes for millions of empty objects. */
function assertContainerCount(bytes: Uint8Array): void {
  let containerCount = 0;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === OPENING_BRACE || bytes[index] === OPENING_BRACKET) containerCount++;
  }
  if (containerCount <= MAX_CONTAINER_COUNT) return;
  throw new FileError('This file has over a million entries. Split it into smaller files.');
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseItems(bytes: Uint8Array): JsonObject[] {
  assertUtf8(bytes);
  assertContainerCount(bytes);
  let items: unknown;
  try {
    items = JSON.parse(new TextDecoder().decode(bytes).normalize());
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new FileError(`This file isn't valid JSON: ${error.message.replace(/\s+/g, ' ')}`);
  }
  if (!Array.isArray(items) || items.length === 0 || !items.every(isJsonObject)) {
    throw new FileError('A JSON file must hold one list of venues, of trails or of hunts.');
  }
  assertRowCount(items.length);
  return items;
}

function detectKind(fields: Set<string>): ContentKind {
  if (fields.has('stops')) return 'trails';
  return fields.has('steps') ? 'hunts' : 'venues';
}

function getProtectedFields({ editedFields }: ContentRecord): string[] {
  return editedFields.flatMap(
    (field) => LINKED_FIELDS.find((group) => group.includes(field)) ?? field,
  );
}

/** Plans the candidate with editors' corrections in place of the file's values. */
function planUpdate(candidate: Candidate, record: ContentRecord, city: City): PlannedRow {
  const fileData = { ...record.data, ...candidate.data };
  const protectedFields = getProtectedFields(record);
  const keptChanges = getFieldChanges(record.data, fileData).filter(({ field }) =>
    protectedFields.includes(field),
  );
  const corrections = Object.fromEntries(keptChanges.map(({ field, before }) => [field, before]));

  const plannedRow = planRow({ ...candidate, data: { ...fileData, ...corrections } }, record, city);
  if (plannedRow.outcome !== 'unchanged' || keptChanges.length === 0) return plannedRow;
  const labels = keptChanges.map(({ field }) => getFieldLabel(field)).join(', ');
  return { ...plannedRow, outcome: 'kept', detail: `Editors' corrections stay: ${labels}.` };
}

function readId({ id }: JsonObject): string {
  return typeof id === 'string' ? id.trim() : '';
}

/** Reads venues.json, trails.json or hunts.json. A field that no item has is left as it is. */
export function createJsonSource(bytes: Uint8Array): ImportSource {
  const items = parseItems(bytes);
  const fields = new Set<string>();
  for (const item of items) Object.keys(item).forEach((field) => fields.add(field));
  const kind = detectKind(fields);
  const knownFields = Object.keys(RECORD_SCHEMAS[kind].shape).filter((field) => fields.has(field));

  return {
    kind,
    isFromCityFiles: true,
    ignoredColumns: [...fields].filter((field) => !knownFields.includes(field)),
    async *planRows(database, { city }) {
      const findDuplicate = createDuplicateCheck();
      let row = 0;

      for (const batch of splitIntoBatches(items)) {
        const recordsById = await findRecords(database, kind, batch.map(readId));
        yield batch.map((item) => {
          const id = readId(item);
          const title = [item.name, item.title].find((text) => typeof text === 'string') ?? id;
          const data = Object.fromEntries(
            knownFields.map((field) => [field, item[field] ?? undefined]),
          );
          const candidate = { row: ++row, kind, id, title, data, problems: [] };

          const duplicate = id && findDuplicate(id, candidate.row);
          if (duplicate) return refuseRow(candidate, [duplicate]);
          const record = recordsById.get(id);
          return record ? planUpdate(candidate, record, city) : planRow(candidate, undefined, city);
        });
      }
    },
  };
}
