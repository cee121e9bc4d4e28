import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { CodeField } from '@/components/account/CodeField';
import { FormError } from '@/components/account/FormError';
import { PasswordField } from '@/components/account/PasswordField';
import { Button, FormTextField, YStack } from '@/components/ui';
import { signInStrings } from '@/i18n/account.strings';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { getErrorField } from '../getErrorField';
import { signInCodeSchemas, type SignInCodeFormProps } from './sign-in-code.types';

const FIELDS_BY_ERROR_CODE = { invalid_code: 'code', common_password: 'password' } as const;

export function SignInCodeForm({
  purpose,
  linkCode,
  onSubmit,
}: Readonly<SignInCodeFormProps>): ReactElement {
  const { control, handleSubmit, setError, setValue, setFocus, formState } = useForm({
    resolver: zodResolver(signInCodeSchemas[purpose]),
    defaultValues: { code: '', displayName: '', password: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      setError(getErrorField(error, FIELDS_BY_ERROR_CODE), { message: getErrorMessage(error) });
    }
  });
  const submitOnce = (): void => {
    if (!formState.isSubmitting) void submitForm();
  };

  const applyLinkCode = useEffectEvent((code: string) => {
    setValue('code', code, { shouldValidate: true });
    if (purpose === 'signIn') submitOnce();
  });
  useEffect(() => {
    if (linkCode) applyLinkCode(linkCode);
  }, [linkCode]);

  return (
    <YStack gap="$lg">
      <CodeField
        ref={field.ref}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitOnce}
      />
      {purpose === 'createAccount' && (
        <FormTextField
          control={control}
          name="displayName"
          label={signInStrings.displayName}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      {purpose !== 'signIn' && (
        <PasswordField
          control={control}
          name="password"
          label={signInStrings.newPassword}
          hint={signInStrings.newPasswordHint}
          autoComplete="new-password"
          onSubmitEditing={submitOnce}
        />
      )}
      <FormError message={formState.errors.root?.message} />
      <Button
        label={signInStrings.submit[purpose]}
        isBusy={formState.isSubmitting}
        onPress={submitOnce}
        testID="sign-in-submit"
      />
    </YStack>
  );
}
