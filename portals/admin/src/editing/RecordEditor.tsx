import { Stack } from '@mui/material';
import type { ContentKind } from '@rambla/core';
import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import type { RecordOf } from '../api/records';
import { useSnackbar } from '../hooks/useSnackbar';
import { ConflictDialog } from './ConflictDialog';
import { DeletedRecordAlert } from './DeletedRecordAlert';
import type { EditorDefinition } from './editor.types';
import { RecordHeader } from './RecordHeader';
import { isDraftRecord } from './recordState';
import { SaveBar } from './SaveBar';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { ListedRecordIdContext } from './useListedRecordId';
import { useRecordEditor } from './useRecordEditor';

interface RecordEditorProps<Kind extends ContentKind, Values extends FieldValues> {
  definition: EditorDefinition<Kind, Values>;
  id: string;
  initialRecord: RecordOf<Kind> | undefined;
  children: ReactNode;
}

export function RecordEditor<Kind extends ContentKind, Values extends FieldValues>(
  props: Readonly<RecordEditorProps<Kind, Values>>,
): ReactElement {
  const { definition, id, initialRecord, children } = props;
  const showSnackbar = useSnackbar();
  const navigate = useNavigate();
  const location = useLocation();

  function handleSaved(savedRecord: RecordOf<Kind>): void {
    const verb = definition.hasDrafts ? 'Published' : 'Saved';
    showSnackbar(
      isDraftRecord(savedRecord)
        ? 'Saved as a draft. Phones don’t show it.'
        : `${verb}. Phones get it at their next refresh.`,
    );
    if (location.search) void navigate({ search: '' }, { replace: true, state: location.state });
  }

  const editor = useRecordEditor({ definition, id, initialRecord, onSaved: handleSaved });
  const { form, record, conflict } = editor;
  const isDraft = definition.hasDrafts && (!record || isDraftRecord(record));

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    editor.saveForm(isDraft);
  }

  return (
    <FormProvider {...form}>
      <RecordHeader definition={definition} record={record} isDraft={isDraft} />
      {record?.isDeleted && <DeletedRecordAlert record={record} onRestore={editor.undoDeletion} />}
      <Stack component="form" noValidate onSubmit={handleSubmit} sx={{ flex: 1, gap: 2 }}>
        <ListedRecordIdContext value={record?.isDeleted ? undefined : record?.id}>
          {children}
        </ListedRecordIdContext>
        <SaveBar
          hasDrafts={definition.hasDrafts}
          isDraft={isDraft}
          isNew={!record}
          isSaving={editor.isSaving}
          error={editor.saveError}
          onSave={editor.saveForm}
        />
      </Stack>
      <UnsavedChangesGuard />
      {conflict && (
        <ConflictDialog
          definition={definition}
          conflict={conflict}
          wasDraft={isDraft}
          onMerged={editor.rebaseForm}
          onClose={editor.dismissConflict}
        />
      )}
    </FormProvider>
  );
}
