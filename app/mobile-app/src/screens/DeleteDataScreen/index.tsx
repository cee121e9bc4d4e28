import { useState, type ReactElement } from 'react';
import { Button, Screen, ScreenScrollView } from '@/components/ui';
import { DeleteDataForm } from '@/forms/delete-data/delete-data.form';
import { useAccount } from '@/hooks/useAccount';
import { useExportData } from '@/hooks/useExportData';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { deleteDataStrings as strings } from '@/i18n/account.strings';
import { allowBreaksInEmail } from '@/i18n/lineBreaks';
import type { RootScreenProps } from '@/navigation/routes.types';
import { ApiError } from '@/services/api/apiClient';
import { isUnauthorized } from '@/services/sync/accountApi';
import { DataSummary } from './DataSummary';

function getDeletionErrorMessage(error: unknown, isOnline: boolean): string {
  if (!(error instanceof ApiError)) return strings.errors.storage;
  if (isUnauthorized(error)) return strings.errors.signedOut;
  return isOnline ? strings.errors.unconfirmed : strings.errors.offline;
}

export function DeleteDataScreen({
  navigation,
}: Readonly<RootScreenProps<'DeleteData'>>): ReactElement {
  const user = useAccount((state) => state.user);
  const deleteData = useAccount((state) => state.deleteData);
  const isCompact = useIsCompactLayout();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { isExporting, shareExport } = useExportData();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitDeletion(): Promise<void> {
    setErrorMessage(undefined);
    try {
      await deleteData();
      showToast({ message: strings.deleted });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setErrorMessage(getDeletionErrorMessage(error, isOnline));
    }
  }

  return (
    <Screen title={strings.title} onBack={navigation.goBack} testID="delete-data-screen">
      <ScreenScrollView>
        <DataSummary
          message={
            user
              ? strings.getAccountMessage(allowBreaksInEmail(user.email, isCompact))
              : strings.guestMessage
          }
        />
        <Button
          label={strings.exportFirst}
          icon="file-download"
          variant="soft"
          size="medium"
          isBusy={isExporting}
          onPress={shareExport}
        />
        <DeleteDataForm
          // A confirmation typed for an account must not carry over to the guest after a 401.
          key={user?.uid}
          submitLabel={user ? strings.submitAccount : strings.submitGuest}
          errorMessage={errorMessage}
          onSubmit={submitDeletion}
        />
      </ScreenScrollView>
    </Screen>
  );
}
