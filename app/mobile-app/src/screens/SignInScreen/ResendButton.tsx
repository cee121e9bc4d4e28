import { useState, type ReactElement } from 'react';
import { Button, Text, YStack } from '@/components/ui';
import { useCountdown } from '@/hooks/useCountdown';
import { useToast } from '@/hooks/useToast';
import { signInStrings } from '@/i18n/account.strings';
import { getErrorMessage } from '@/i18n/getErrorMessage';

export const RESEND_DELAY_SECONDS = 30;

export function ResendButton({
  onResend,
}: Readonly<{ onResend: () => Promise<void> }>): ReactElement {
  const showToast = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      restartCountdown();
      showToast({ message: signInStrings.resent });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    } finally {
      setIsSending(false);
    }
  }

  if (remainingSeconds > 0) {
    return (
      <YStack minHeight="$touchTarget" justifyContent="center">
        <Text color="muted" weight="medium" align="center">
          {signInStrings.getResendDelay(remainingSeconds)}
        </Text>
      </YStack>
    );
  }
  return (
    <Button
      label={signInStrings.resend}
      variant="ghost"
      size="medium"
      isBusy={isSending}
      onPress={resendCode}
    />
  );
}
