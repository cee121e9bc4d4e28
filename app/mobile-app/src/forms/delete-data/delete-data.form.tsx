import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/account/FormError';
import { Button, FormTextField, YStack } from '@/components/ui';
import { deleteDataStrings } from '@/i18n/account.strings';
import { deleteDataSchema, type DeleteDataFormProps } from './delete-data.types';

export function DeleteDataForm({
  submitLabel,
  errorMessage,
  onSubmit,
}: Readonly<DeleteDataFormProps>): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deleteDataSchema),
    defaultValues: { confirmation: '' },
  });
  return (
    <YStack gap="$lg">
      <FormTextField
        control={control}
        name="confirmation"
        label={deleteDataStrings.confirmationLabel}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormError message={errorMessage} />
      <Button
        label={submitLabel}
        variant="destructive"
        isBusy={formState.isSubmitting}
        onPress={handleSubmit(onSubmit)}
        testID="delete-data-submit"
      />
    </YStack>
  );
}
