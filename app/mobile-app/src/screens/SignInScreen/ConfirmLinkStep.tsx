import { useState, type ReactElement } from 'react';
import { FormError } from '@/components/account/FormError';
import { Button, Card, IconDisc, Text, YStack } from '@/components/ui';
import { useUnsentChangeCount } from '@/hooks/useAccount';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { signInStrings } from '@/i18n/account.strings';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { allowBreaksInEmail } from '@/i18n/lineBreaks';
import { ApiError } from '@/services/api/apiClient';

const strings = signInStrings.confirmLink;

interface ConfirmLinkStepProps {
  email: string;
  /** The address that is signed in now, if any. */
  currentEmail?: string;
  onConfirm: () => Promise<void>;
  /** Offered in place of `onConfirm` once the server has refused the link's code. */
  onResend?: () => Promise<void>;
  onCancel: () => void;
}

/** A stranger's link would otherwise merge this phone's records into the stranger's account. */
export function ConfirmLinkStep({
  email,
  currentEmail,
  onConfirm,
  onResend,
  onCancel,
}: Readonly<ConfirmLinkStepProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const unsentCount = useUnsentChangeCount();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isCodeRefused, setIsCodeRefused] = useState(false);
  const action =
    isCodeRefused && onResend
      ? { label: signInStrings.resend, run: onResend }
      : { label: strings.confirm, run: onConfirm };

  async function runAction(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    await action.run().catch((error: unknown) => {
      if (error instanceof ApiError && error.code === 'invalid_code') setIsCodeRefused(true);
      setErrorMessage(getErrorMessage(error));
    });
    setIsBusy(false);
  }

  return (
    <Card gap="$lg">
      <IconDisc name="mark-email-unread" size={56} />
      <YStack gap="$sm">
        <Text variant="section" role="heading" maxFontSizeMultiplier={1.2}>
          {strings.getTitle(allowBreaksInEmail(email))}
        </Text>
        <Text color="muted">
          {currentEmail
            ? strings.getSwitchMessage(allowBreaksInEmail(currentEmail, isCompact))
            : strings.message}
        </Text>
        {unsentCount > 0 && <Text color="reward">{strings.getUnsentChanges(unsentCount)}</Text>}
      </YStack>
      <FormError message={errorMessage} />
      <YStack gap="$sm">
        <Button label={action.label} isBusy={isBusy} onPress={runAction} />
        <Button label={strings.cancel} variant="ghost" isDisabled={isBusy} onPress={onCancel} />
      </YStack>
    </Card>
  );
}
