import {
  formatStreetAddress,
  getFieldLabel,
  getRecordTitle,
  type City,
  type ContentKind,
  type Coordinates,
  type ImportProblem,
} from '@rambla/core';
import type * as z from 'zod';
import type { ContentRecord, RecordData } from '../content/content.types';
import { getFieldChanges, RECORD_SCHEMAS } from '../content/recordData';
import { checkPosition } from './checkPosition';
import type { PlannedRow } from './import.types';

/** What a row asks a record to be. */
export interface Candidate {
  row: number;
  kind: ContentKind;
  id: string;
  title: string;
  data: object;
  /** Those found while reading the row. */
  problems: ImportProblem[];
}

/** Satisfies the venue schema until the write path sets the real time. */
const PROVISIONAL_UPDATED_AT = new Date(0).toISOString();

function toProblem({ path, message }: z.core.$ZodIssue): ImportProblem {
  const labels = path.map((key) =>
    typeof key === 'number' ? key + 1 : getFieldLabel(String(key)),
  );
  return { column: labels.join(' ') || undefined, message };
}

function getPositions(data: RecordData): Coordinates[] {
  if ('stops' in data) return data.stops;
  if ('steps' in data)
    return data.steps.map((step) => ({ lat: step.targetLat, lng: step.targetLng }));
  return 'lat' in data ? [data] : [];
}

/** A position that is already stored is accepted, so that an export always imports. */
function findPositionProblems(data: RecordData, city: City, stored?: RecordData): ImportProblem[] {
  const storedPositions = stored ? getPositions(stored) : [];
  return getPositions(data)
    .filter(
      ({ lat, lng }) => !storedPositions.some((other) => other.lat === lat && other.lng === lng),
    )
    .flatMap((position) => checkPosition(position, city) ?? [])
    .map((message) => ({ column: 'Latitude, Longitude', message }));
}

function describeLocation(data: RecordData): string | undefined {
  if (!('street' in data)) return undefined;
  return `${formatStreetAddress(data)}, ${data.district}`;
}

export function refuseRow(
  { row, title }: Pick<Candidate, 'row' | 'title'>,
  problems: ImportProblem[],
): PlannedRow {
  return { row, title, outcome: 'refused', problems };
}

/** Validates a candidate, and compares it with the stored record. */
export function planRow(
  candidate: Candidate,
  record: ContentRecord | undefined,
  city: City,
): PlannedRow {
  const { row, kind, id, problems } = candidate;
  if (record?.isDeleted) {
    const detail = `${record.updatedBy} deleted it. To bring it back, restore it in History.`;
    return { row, title: candidate.title, outcome: 'kept', detail };
  }

  const input = { ...candidate.data, id, updatedAt: PROVISIONAL_UPDATED_AT };
  const result = RECORD_SCHEMAS[kind].safeParse(input);
  if (!result.success || problems.length > 0) {
    const schemaProblems = (result.error?.issues ?? [])
      .map(toProblem)
      .filter(({ column }) => !problems.some((problem) => problem.column === column));
    return refuseRow(candidate, [...problems, ...schemaProblems]);
  }

  const { data } = result;
  const positionProblems = findPositionProblems(data, city, record?.data);
  if (positionProblems.length > 0) return refuseRow(candidate, positionProblems);

  const title = getRecordTitle(data);
  const baseRevision = record?.revision ?? 0;
  const change = {
    action: 'save',
    kind,
    id,
    baseRevision,
    data,
    isDraft: record?.isDraft,
  } as const;
  if (!record) return { row, title, outcome: 'added', detail: describeLocation(data), change };

  const fieldChanges = getFieldChanges(record.data, data);
  if (fieldChanges.length === 0) return { row, title, outcome: 'unchanged' };
  return { row, title, outcome: 'changed', fieldChanges, change };
}

/** Returns a function that reports an id which an earlier row has used. */
export function createDuplicateCheck(): (id: string, row: number) => ImportProblem | undefined {
  const rowsById = new Map<string, number>();
  return (id, row) => {
    const earlierRow = rowsById.get(id);
    if (earlierRow !== undefined) return { message: `This repeats row ${earlierRow}. Remove one.` };
    rowsById.set(id, row);
    return undefined;
  };
}
