import type { ReactElement } from 'react';
import { Button, PageHeading, Text, YStack } from '@/components/ui';
import { SignInCodeForm } from '@/forms/sign-in-code/sign-in-code.form';
import type { SignInCodeFormProps } from '@/forms/sign-in-code/sign-in-code.types';
import { signInStrings } from '@/i18n/account.strings';
import { allowBreaksInEmail } from '@/i18n/lineBreaks';
import { ResendButton } from './ResendButton';

interface CodeStepProps extends SignInCodeFormProps {
  email: string;
  onResend: () => Promise<void>;
  onStartAgain: () => void;
}

export function CodeStep({
  email,
  onResend,
  onStartAgain,
  ...formProps
}: Readonly<CodeStepProps>): ReactElement {
  return (
    <>
      <YStack gap="$sm">
        <PageHeading title={signInStrings.checkEmail} />
        <YStack>
          <Text color="muted">{signInStrings.codeSent}</Text>
          <Text weight="bold" maxFontSizeMultiplier={1.6}>
            {allowBreaksInEmail(email)}
          </Text>
        </YStack>
      </YStack>
      <YStack gap="$sm">
        <SignInCodeForm {...formProps} />
        <ResendButton onResend={onResend} />
        <Button
          label={signInStrings.startAgain}
          variant="ghost"
          size="medium"
          onPress={onStartAgain}
        />
      </YStack>
    </>
  );
}
