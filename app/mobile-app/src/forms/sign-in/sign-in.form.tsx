import { useEffect, type ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/account/FormError';
import { PasswordField } from '@/components/account/PasswordField';
import { Button, FormTextField, YStack } from '@/components/ui';
import { signInStrings } from '@/i18n/account.strings';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { getErrorField } from '../getErrorField';
import { signInSchemas, type SignInFormProps } from './sign-in.types';

const FIELDS_BY_ERROR_CODE = { invalid_credentials: 'password', email_rejected: 'email' } as const;

export function SignInForm({
  purpose,
  method,
  initialEmail,
  onSubmitEmail,
  onSubmitPassword,
}: Readonly<SignInFormProps>): ReactElement {
  const { control, handleSubmit, setError, clearErrors, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchemas[method]),
    defaultValues: { email: initialEmail, password: '' },
  });
  useEffect(() => clearErrors(), [clearErrors, method, purpose]);

  const hasPassword = method === 'password';
  const sendLabel = purpose === 'signIn' ? signInStrings.sendLink : signInStrings.sendCode;
  const submitForm = handleSubmit(async (values) => {
    try {
      await (hasPassword ? onSubmitPassword(values) : onSubmitEmail(values.email));
    } catch (error) {
      setError(getErrorField(error, FIELDS_BY_ERROR_CODE), { message: getErrorMessage(error) });
    }
  });
  const submitOnce = (): void => {
    if (!formState.isSubmitting) void submitForm();
  };

  return (
    <YStack gap="$lg">
      <FormTextField
        control={control}
        name="email"
        label={signInStrings.email}
        hint={hasPassword ? undefined : signInStrings.emailHints[purpose]}
        inputMode="email"
        autoComplete={hasPassword ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasPassword ? () => setFocus('password') : submitOnce}
      />
      {hasPassword && (
        <PasswordField
          control={control}
          name="password"
          label={signInStrings.password}
          autoComplete="current-password"
          onSubmitEditing={submitOnce}
        />
      )}
      <FormError message={formState.errors.root?.message} />
      <Button
        label={hasPassword ? signInStrings.submit.signIn : sendLabel}
        isBusy={formState.isSubmitting}
        onPress={submitOnce}
        testID="sign-in-submit"
      />
    </YStack>
  );
}
