import { useState, type ReactElement } from 'react';
import { FormError } from '@/components/account/FormError';
import { Button, Card, IconDisc, Text, YStack } from '@/components/ui';
import { useUnsentChangeCount } from '@/hooks/useAccount';
import { signInStrings } from '@/i18n/account.strings';
import { getErrorMessage } from '@/i18n/getErrorMessage';

const strings = signInStrings.confirmLink;

interface ConfirmLinkStepProps {
  email: string;
  /** The address that is signed in now, if any. */
  currentEmail?: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

/** A stranger's link would otherwise merge this phone's records into the stranger's account. */
export function ConfirmLinkStep({
  email,
  currentEmail,
  onConfirm,
  onCancel,
}: Readonly<ConfirmLinkStepProps>): ReactElement {
  const unsentCount = useUnsentChangeCount();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmSignIn(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    await onConfirm().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setIsBusy(false);
  }

  return (
    <Card gap="$lg" padding="$xl">
      <IconDisc name="mark-email-unread" size={56} />
      <YStack gap="$sm">
        <Text variant="section" role="heading">
          {strings.title(email)}
        </Text>
        <Text color="muted">
          {currentEmail ? strings.switchMessage(currentEmail) : strings.message}
        </Text>
        {unsentCount > 0 && <Text color="reward">{strings.unsentChanges(unsentCount)}</Text>}
      </YStack>
      <FormError message={errorMessage} />
      <YStack gap="$sm">
        <Button label={strings.confirm} isBusy={isBusy} onPress={confirmSignIn} />
        <Button label={strings.cancel} variant="ghost" isDisabled={isBusy} onPress={onCancel} />
      </YStack>
    </Card>
  );
}
