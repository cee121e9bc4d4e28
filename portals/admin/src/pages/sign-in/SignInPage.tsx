import { zodResolver } from '@hookform/resolvers/zod';
import { Link } from '@mui/material';
import { passwordRequestSchema } from '@rambla/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Navigate, Link as RouterLink, useLocation } from 'react-router';
import { signIn, useSession } from '../../api/session';
import { FormTextField } from '../../components/FormTextField';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { PasswordField } from './PasswordField';

export function SignInPage(): ReactElement {
  const returnPath: string = useLocation().state?.returnPath ?? '/';
  const session = useSession().data;
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  const form = useForm({
    resolver: zodResolver(passwordRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const email = useWatch({ control: form.control, name: 'email' });

  if (session && !session.isExpired) return <Navigate to={returnPath} replace />;
  return (
    <AuthLayout title="Welcome back" description="Sign in with your editor’s account.">
      <FormProvider {...form}>
        <AuthForm
          submitLabel="Sign in"
          isBusy={isPending}
          error={error}
          onSubmit={form.handleSubmit((credentials) => mutate(credentials))}
        >
          <FormTextField
            name="email"
            label="E-mail"
            type="email"
            autoComplete="username"
            autoFocus
          />
          <PasswordField label="Password" autoComplete="current-password" />
        </AuthForm>
      </FormProvider>
      <Link
        component={RouterLink}
        to="/reset-password"
        state={{ email }}
        sx={{ alignSelf: 'center' }}
      >
        Forgotten your password?
      </Link>
    </AuthLayout>
  );
}
