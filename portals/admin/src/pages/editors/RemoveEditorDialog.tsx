import type { EditorSummary } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { removeEditor } from '../../api/editors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSnackbar } from '../../hooks/useSnackbar';

interface RemoveEditorDialogProps {
  editor: EditorSummary;
  onClose: () => void;
}

export function RemoveEditorDialog({
  editor,
  onClose,
}: Readonly<RemoveEditorDialogProps>): ReactElement {
  const showSnackbar = useSnackbar();
  const isActive = editor.status === 'active';
  const { mutate, isPending, error } = useMutation({
    mutationFn: removeEditor,
    onSuccess() {
      showSnackbar(isActive ? `${editor.email} is no longer an editor` : 'Invitation withdrawn');
      onClose();
    },
  });
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={isActive ? 'Remove this editor?' : 'Withdraw this invitation?'}
      message={
        isActive
          ? `${editor.email} will be signed out straight away. Their changes stay, and so does their name in the history.`
          : `The link that we sent to ${editor.email} will stop working.`
      }
      submitLabel={isActive ? 'Remove' : 'Withdraw'}
      isBusy={isPending}
      error={error}
      onSubmit={() => mutate(editor.id)}
      onClose={onClose}
    />
  );
}
