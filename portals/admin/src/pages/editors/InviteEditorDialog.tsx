import { zodResolver } from '@hookform/resolvers/zod';
import { Typography } from '@mui/material';
import { emailLinkRequestSchema } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { inviteEditor } from '../../api/editors';
import { FormDialog } from '../../components/FormDialog';
import { FormTextField } from '../../components/FormTextField';
import { useSnackbar } from '../../hooks/useSnackbar';

export function InviteEditorDialog({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const showSnackbar = useSnackbar();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailLinkRequestSchema),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: inviteEditor,
    onSuccess(_result, email) {
      showSnackbar(`Invitation sent to ${email}`);
      onClose();
    },
  });
  return (
    <FormDialog
      isOpen
      title="Invite an editor"
      submitLabel="Send invitation"
      isBusy={isPending}
      error={error}
      onSubmit={handleSubmit(({ email }) => mutate(email))}
      onClose={onClose}
    >
      <Typography color="textSecondary">
        They’ll get a link to choose a password, and can then do everything that you can.
      </Typography>
      <FormTextField control={control} name="email" label="E-mail" type="email" autoFocus />
    </FormDialog>
  );
}
