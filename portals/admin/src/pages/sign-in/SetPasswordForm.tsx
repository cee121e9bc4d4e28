import { zodResolver } from '@hookform/resolvers/zod';
import { TextField } from '@mui/material';
import { editorPasswordRequestSchema, MIN_PASSWORD_LENGTH } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { setPassword, type PasswordLink } from '../../api/editors';
import { AuthForm } from './AuthForm';
import { PasswordField } from './PasswordField';

interface SetPasswordFormProps {
  token: string;
  link: PasswordLink;
  onSuccess: () => void;
}

export function SetPasswordForm({
  token,
  link,
  onSuccess,
}: Readonly<SetPasswordFormProps>): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: setPassword, onSuccess });
  const form = useForm({
    resolver: zodResolver(editorPasswordRequestSchema),
    defaultValues: { token, password: '' },
  });
  return (
    <FormProvider {...form}>
      <AuthForm
        submitLabel={link.isInvitation ? 'Join' : 'Save and sign in'}
        isBusy={isPending}
        error={error}
        onSubmit={form.handleSubmit((values) => mutate(values))}
      >
        <TextField
          label="E-mail"
          value={link.email}
          autoComplete="username"
          slotProps={{ input: { readOnly: true, sx: { bgcolor: 'background.default' } } }}
        />
        <PasswordField
          label="New password"
          autoComplete="new-password"
          helperText={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        />
      </AuthForm>
    </FormProvider>
  );
}
