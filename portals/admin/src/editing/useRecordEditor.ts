import { zodResolver } from '@hookform/resolvers/zod';
import type { ContentKind } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';
import { hasStatus } from '../api/ApiError';
import { useCity } from '../api/city';
import {
  fetchAuthors,
  fetchRecord,
  restoreRecord,
  saveRecord,
  type RecordOf,
} from '../api/records';
import type { EditorDefinition } from './editor.types';
import { isSameValue, type Versions } from './mergeEdits';

export interface Conflict<Kind extends ContentKind, Values> {
  latestRecord: RecordOf<Kind>;
  authors: string[];
  versions: Versions<Values>;
}

interface RecordEditorOptions<Kind extends ContentKind, Values extends FieldValues> {
  definition: EditorDefinition<Kind, Values>;
  id: string;
  initialRecord: RecordOf<Kind> | undefined;
  onSaved(record: RecordOf<Kind>): void;
}

interface RecordEditorState<Kind extends ContentKind, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The revision that the form's edits are based on. Absent until a new record is saved. */
  record: RecordOf<Kind> | undefined;
  conflict: Conflict<Kind, Values> | undefined;
  isSaving: boolean;
  saveError: Error | null;
  saveForm(isDraft: boolean): void;
  /** Makes `record` the base, and shows `values`, if given, as unsaved edits to it. */
  rebaseForm(record: RecordOf<Kind>, values?: Values): void;
  undoDeletion(): void;
  dismissConflict(): void;
}

export function useRecordEditor<Kind extends ContentKind, Values extends FieldValues>(
  options: RecordEditorOptions<Kind, Values>,
): RecordEditorState<Kind, Values> {
  const { definition, id, initialRecord, onSaved } = options;
  const { kind, toValues, toData } = definition;
  const { bounds } = useCity();
  const [record, setRecord] = useState(initialRecord);
  const [conflict, setConflict] = useState<Conflict<Kind, Values>>();
  const isSavingDraft = useRef(false);
  // `mutation.isPending` changes too late for the second click of a double click.
  const isSubmitting = useRef(false);
  const baseValues = record ? toValues(record.data) : definition.emptyValues;
  const baseRevision = record?.revision ?? 0;

  const resolver: Resolver<Values> = (...resolverArguments) => {
    const isDraft = isSavingDraft.current;
    const schema = z.preprocess(
      (values: Values) => toData(values, { id, isDraft }),
      definition.createSchema({ bounds, isDraft }),
    ) as z.ZodType<unknown, Values>;
    return zodResolver(schema, undefined, { raw: true })(...resolverArguments);
  };
  const form = useForm<Values>({ defaultValues: baseValues as DefaultValues<Values>, resolver });

  function rebaseForm(nextRecord: RecordOf<Kind>, values?: Values): void {
    setRecord(nextRecord);
    setConflict(undefined);
    form.reset(toValues(nextRecord.data));
    if (values) form.reset(values, { keepDefaultValues: true });
  }

  async function loadConflict(): Promise<void> {
    const latestRecord = await fetchRecord(kind, id);
    const authors = await fetchAuthors(kind, id, baseRevision);
    const theirs = toValues(latestRecord.data);
    const versions = { base: baseValues, mine: structuredClone(form.getValues()), theirs };
    setConflict({ latestRecord, authors, versions });
  }

  /** Resolves to `undefined` if the save meets a conflict. */
  async function submitRecord(isDraft: boolean): Promise<RecordOf<Kind> | undefined> {
    const sentValues = structuredClone(form.getValues());
    try {
      const savedRecord = await saveRecord(kind, id, {
        baseRevision,
        isDraft,
        data: toData(sentValues, { id, isDraft }),
      });
      // Keeps whatever was typed while the request was in flight.
      const currentValues = structuredClone(form.getValues());
      rebaseForm(savedRecord, isSameValue(currentValues, sentValues) ? undefined : currentValues);
      return savedRecord;
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      await loadConflict();
      return undefined;
    }
  }

  function endSubmission(): void {
    isSubmitting.current = false;
  }

  const mutation = useMutation({ mutationFn: submitRecord, onSettled: endSubmission });

  const restoration = useMutation({
    async mutationFn() {
      const restoredRecord = await restoreRecord(kind, id);
      // Another editor may have restored and changed the record first.
      if (restoredRecord.revision > baseRevision + 1) await loadConflict();
      else setRecord(restoredRecord);
    },
  });

  function saveForm(isDraft: boolean): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    isSavingDraft.current = isDraft;
    mutation.reset();
    void form.handleSubmit(
      () =>
        mutation.mutate(isDraft, {
          onSuccess: (savedRecord) => savedRecord && onSaved(savedRecord),
        }),
      endSubmission,
    )();
  }

  return {
    form,
    record,
    conflict,
    isSaving: mutation.isPending,
    saveError: mutation.error ?? restoration.error,
    saveForm,
    rebaseForm,
    undoDeletion: restoration.mutate,
    dismissConflict: () => setConflict(undefined),
  };
}
