import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Link } from '@mui/material';
import { emailLinkRequestSchema } from '@rambla/core';
import { sizes } from '@rambla/tokens';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Link as RouterLink, useLocation } from 'react-router';
import { requestPasswordReset } from '../../api/editors';
import { FormTextField } from '../../components/FormTextField';
import { toRem } from '../../theme/units';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';

export function ResetPasswordPage(): ReactElement {
  const initialEmail: string = useLocation().state?.email ?? '';
  const request = useMutation({ mutationFn: requestPasswordReset });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailLinkRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const signInLink = (
    <Link component={RouterLink} to="/sign-in" sx={{ alignSelf: 'center' }}>
      Back to sign-in
    </Link>
  );

  if (request.isSuccess) {
    return (
      <AuthLayout
        title="Check your e-mail"
        description={`If ${request.variables.email} is an editor’s address, a link to choose a new password is on its way.`}
      >
        <Button variant="outlined" onClick={request.reset} sx={{ minHeight: toRem(sizes.control) }}>
          It didn’t arrive
        </Button>
        {signInLink}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Reset your password"
      description="We’ll e-mail you a link to choose a new one."
    >
      <AuthForm
        submitLabel="Send the link"
        isBusy={request.isPending}
        error={request.error}
        onSubmit={handleSubmit((values) => request.mutate(values))}
      >
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
        />
      </AuthForm>
      {signInLink}
    </AuthLayout>
  );
}
