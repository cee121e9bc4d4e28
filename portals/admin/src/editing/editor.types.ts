import type { ContentKind, EditableData, InputOptions } from '@rambla/core';
import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import type { MergeUnit, Versions } from './mergeEdits';

/** What `RecordEditor` needs to know about one kind of record. */
export interface EditorDefinition<Kind extends ContentKind, Values extends FieldValues> {
  kind: Kind;
  noun: string;
  hasDrafts: boolean;
  /** What deleting the record does to the app. */
  deletionNotice: string;
  emptyValues: Values;
  toValues(data: EditableData[Kind]): Values;
  /** The result keeps the form's field names, so that validation errors reach their fields. */
  toData(values: Values, record: { id: string; isDraft: boolean }): object;
  createSchema(options: InputOptions): z.ZodType;
  /** Must cover every form value. */
  createMergeUnits(versions: Versions<Values>): MergeUnit<Values>[];
}
