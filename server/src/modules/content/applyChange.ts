import { getRecordTitle, type FieldChange, type HistoryAction } from '@rambla/core';
import { HttpError } from '../../http/HttpError';
import { parseInput } from '../../http/parseInput';
import type { ContentChange, ContentRecord, RecordData } from './content.types';
import { getFieldChanges, RECORD_SCHEMAS } from './recordData';

export interface WriteContext {
  author: string;
  timestamp: string;
  isFromCityFiles: boolean;
}

export interface AppliedChange {
  record: ContentRecord;
  /** Absent if the change leaves the record as it is. */
  action?: HistoryAction;
  fieldChanges: FieldChange[];
}

type SaveChange = Extract<ContentChange, { action: 'save' }>;

function assertBaseRevision(current: ContentRecord, baseRevision: number): void {
  if (current.revision === baseRevision && !current.isDeleted) return;
  const { revision, updatedBy, updatedAt, isDeleted } = current;
  const verb = isDeleted ? 'deleted' : 'changed';
  throw new HttpError(
    409,
    'revision_conflict',
    `${updatedBy} ${verb} “${getRecordTitle(current.data)}” in the meantime.`,
    { revision, updatedBy, updatedAt, isDeleted },
  );
}

function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'This record does not exist.');
}

function toStoredData({ kind, id, data, isDraft }: SaveChange, timestamp: string): RecordData {
  const input = { ...data, id, ...(kind === 'venues' && { updatedAt: timestamp }) };
  const validData = isDraft ? input : parseInput<RecordData>(RECORD_SCHEMAS[kind], input);
  // Drops undefined fields, as storing does, so that they don't count as changes.
  return JSON.parse(JSON.stringify(validData));
}

function applySave(
  change: SaveChange,
  current: ContentRecord | undefined,
  { author, timestamp, isFromCityFiles }: WriteContext,
): AppliedChange {
  if (current) assertBaseRevision(current, change.baseRevision);
  else if (change.baseRevision !== 0) throw createNotFoundError();

  const { kind, id, isDraft = false } = change;
  const data = toStoredData(change, timestamp);
  const fieldChanges = getFieldChanges(current?.data ?? {}, data);
  if (current?.isDraft === isDraft && fieldChanges.length === 0) {
    return { record: current, fieldChanges };
  }

  const newEditedFields = isFromCityFiles ? [] : fieldChanges.map(({ field }) => field);
  const record: ContentRecord = {
    kind,
    id,
    data,
    revision: change.baseRevision + 1,
    isDraft,
    isDeleted: false,
    editedFields: [...new Set([...(current?.editedFields ?? []), ...newEditedFields])],
    updatedAt: timestamp,
    updatedBy: author,
  };
  if (!current) return { record, action: 'added', fieldChanges: [] };
  if (current.isDraft === isDraft) return { record, action: 'changed', fieldChanges };
  return { record, action: isDraft ? 'unpublished' : 'published', fieldChanges };
}

/** Returns the record as it stands after `change`. Throws an `HttpError` if it is refused. */
export function applyChange(
  change: ContentChange,
  current: ContentRecord | undefined,
  context: WriteContext,
): AppliedChange {
  if (change.action === 'save') return applySave(change, current, context);
  if (!current) throw createNotFoundError();

  const isDeleted = change.action === 'delete';
  if (current.isDeleted === isDeleted) return { record: current, fieldChanges: [] };
  if (change.action === 'delete') assertBaseRevision(current, change.baseRevision);

  return {
    record: {
      ...current,
      revision: current.revision + 1,
      isDeleted,
      updatedAt: context.timestamp,
      updatedBy: context.author,
    },
    action: isDeleted ? 'deleted' : 'restored',
    fieldChanges: [],
  };
}
