import { Alert, Typography } from '@mui/material';
import type { ContentKind } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { restoreRecord, type RecordOf } from '../api/records';
import { FormDialog } from '../components/FormDialog';
import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { useSnackbar } from '../hooks/useSnackbar';
import type { EditorDefinition } from './editor.types';
import { IncomingChangeRow } from './IncomingChangeRow';
import { findIncomingChanges, mergeEdits } from './mergeEdits';
import { isDraftRecord } from './recordState';
import type { Conflict } from './useRecordEditor';

const listFormat = new Intl.ListFormat('en-GB');

interface ConflictDialogProps<Kind extends ContentKind, Values extends FieldValues> {
  definition: EditorDefinition<Kind, Values>;
  conflict: Conflict<Kind, Values>;
  wasDraft: boolean;
  onMerged: (record: RecordOf<Kind>, values: Values) => void;
  onClose: () => void;
}

export function ConflictDialog<Kind extends ContentKind, Values extends FieldValues>(
  props: Readonly<ConflictDialogProps<Kind, Values>>,
): ReactElement {
  const { definition, conflict, wasDraft, onMerged, onClose } = props;
  const { kind, noun } = definition;
  const { latestRecord, authors, versions } = conflict;
  const { id, isDeleted, updatedAt, updatedBy } = latestRecord;
  const [acceptedKeys, setAcceptedKeys] = useState<string[]>([]);
  const formatInstant = useInstantFormatter();
  const showSnackbar = useSnackbar();
  const changes = findIncomingChanges(definition.createMergeUnits(versions), versions);
  const isDraft = isDraftRecord(latestRecord);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const record = isDeleted ? await restoreRecord(kind, id) : latestRecord;
      // A later revision has changes that this dialog did not show: the next save must report them.
      const baseRecord = record.revision > latestRecord.revision + 1 ? latestRecord : record;
      onMerged(baseRecord, mergeEdits(changes, versions, acceptedKeys));
      showSnackbar('Your changes are still here. Check them, then save.');
    },
  });

  function setIsAccepted(key: string, isAccepted: boolean): void {
    setAcceptedKeys((keys) =>
      isAccepted ? [...keys, key] : keys.filter((other) => other !== key),
    );
  }

  return (
    <FormDialog
      isOpen
      isWide
      title={`This ${noun} was ${isDeleted ? 'deleted' : 'changed'} while you were editing`}
      submitLabel={isDeleted ? 'Restore it' : 'Combine changes'}
      isBusy={isPending}
      error={error}
      onSubmit={mutate}
      onClose={onClose}
    >
      <Typography color="textSecondary">
        {isDeleted ? `${updatedBy} deleted` : `${listFormat.format(authors)} saved`} it on{' '}
        {formatInstant(updatedAt)}. Your changes aren’t saved yet, and nothing you typed is lost.
      </Typography>
      {isDraft !== wasDraft && (
        <Alert severity="info">It is now {isDraft ? 'a draft' : 'published'}.</Alert>
      )}
      {changes.map((change) => (
        <IncomingChangeRow
          key={change.unit.key}
          change={change}
          versions={versions}
          isAccepted={acceptedKeys.includes(change.unit.key)}
          onAcceptedChange={(isAccepted) => setIsAccepted(change.unit.key, isAccepted)}
        />
      ))}
    </FormDialog>
  );
}
