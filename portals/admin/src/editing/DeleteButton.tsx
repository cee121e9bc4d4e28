import DeleteIcon from '@mui/icons-material/DeleteOutlineRounded';
import { Button } from '@mui/material';
import { getRecordTitle, type ContentKind } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { hasStatus } from '../api/ApiError';
import { deleteRecord, restoreRecord, type RecordOf } from '../api/records';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useSnackbar } from '../hooks/useSnackbar';

interface DeleteButtonProps {
  kind: ContentKind;
  record: RecordOf;
  notice: string;
  returnPath: string;
}

export function DeleteButton(props: Readonly<DeleteButtonProps>): ReactElement {
  const { kind, record, notice, returnPath } = props;
  const [isConfirming, setIsConfirming] = useState(false);
  const showSnackbar = useSnackbar();
  const navigate = useNavigate();
  const title = `“${getRecordTitle(record.data)}”`;

  function undoDeletion(): void {
    restoreRecord(kind, record.id).then(
      () => showSnackbar(`${title} is restored.`),
      (error: Error) => showSnackbar(error.message),
    );
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteRecord(kind, record.id, record.revision),
    onSuccess() {
      showSnackbar(`${title} is deleted.`, { label: 'Undo', onClick: undoDeletion });
      void navigate(returnPath, { state: { isDeletion: true } });
    },
  });
  const conflictError =
    hasStatus(error, 409) && new Error(`${error.message} Reload the page to see it first.`);

  return (
    <>
      <Button color="error" startIcon={<DeleteIcon />} onClick={() => setIsConfirming(true)}>
        Delete
      </Button>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isBusy={isPending}
        title={`Delete ${title}?`}
        message={`${notice} You can restore it from the history.`}
        submitLabel="Delete"
        error={conflictError || error}
        onSubmit={mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
