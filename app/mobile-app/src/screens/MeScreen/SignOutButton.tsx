import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { useAccount, useUnsentChangeCount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { meStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';

const warningStrings = meStrings.signOutWarning;

export function SignOutButton(): ReactElement {
  const signOut = useAccount((state) => state.signOut);
  const unsentCount = useUnsentChangeCount();
  const showToast = useToast();
  // The count at the time of the tap, so that a sync doesn't change the open warning to zero.
  const [warningCount, setWarningCount] = useState(0);

  function confirmSignOut(): void {
    setWarningCount(0);
    signOut().then(
      () => showToast({ message: meStrings.signedOut }),
      () => showToast({ message: commonStrings.saveFailed }),
    );
  }

  return (
    <>
      <Button
        label={meStrings.signOut}
        icon="logout"
        variant="outline"
        onPress={unsentCount > 0 ? () => setWarningCount(unsentCount) : confirmSignOut}
      />
      <ConfirmDialog
        isOpen={warningCount > 0}
        title={warningStrings.title}
        message={warningStrings.getMessage(warningCount)}
        confirmLabel={warningStrings.confirm}
        cancelLabel={warningStrings.cancel}
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={() => setWarningCount(0)}
      />
    </>
  );
}
