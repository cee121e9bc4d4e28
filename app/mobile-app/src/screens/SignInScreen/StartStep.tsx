import { useState, type ReactElement } from 'react';
import { Button, PageHeading, SegmentedTabs, Text, XStack, YStack } from '@/components/ui';
import { SignInForm } from '@/forms/sign-in/sign-in.form';
import type { SignInFormProps, SignInMethod } from '@/forms/sign-in/sign-in.types';
import { signInStrings } from '@/i18n/account.strings';
import type { SignInPurpose } from '@/services/sync/accountStorage';

const METHOD_OPTIONS = [
  { value: 'link', label: signInStrings.methods.link },
  { value: 'password', label: signInStrings.methods.password },
] as const;

interface StartStepProps extends Pick<SignInFormProps, 'initialEmail' | 'onSubmitPassword'> {
  onRequestCode: (email: string, purpose: SignInPurpose) => Promise<void>;
}

export function StartStep({ onRequestCode, ...formProps }: Readonly<StartStepProps>): ReactElement {
  const [purpose, setPurpose] = useState<SignInPurpose>('signIn');
  const [method, setMethod] = useState<SignInMethod>('link');
  const isSignIn = purpose === 'signIn';

  return (
    <>
      <PageHeading {...signInStrings.headings[purpose]} />
      {isSignIn && <SegmentedTabs options={METHOD_OPTIONS} value={method} onChange={setMethod} />}
      <YStack gap="$sm">
        <SignInForm
          purpose={purpose}
          method={isSignIn ? method : 'link'}
          onSubmitEmail={(email) => onRequestCode(email, purpose)}
          {...formProps}
        />
        {isSignIn && method === 'password' && (
          <Button
            label={signInStrings.forgotPassword}
            variant="ghost"
            size="medium"
            onPress={() => setPurpose('resetPassword')}
          />
        )}
        {!isSignIn && (
          <Button
            label={signInStrings.backToSignIn}
            variant="ghost"
            size="medium"
            onPress={() => setPurpose('signIn')}
          />
        )}
      </YStack>
      {isSignIn && (
        <YStack gap="$md">
          <XStack gap="$md">
            <YStack flex={1} height={1} backgroundColor="$soft" />
            <Text variant="meta" color="muted">
              {signInStrings.newHere}
            </Text>
            <YStack flex={1} height={1} backgroundColor="$soft" />
          </XStack>
          <Button
            label={signInStrings.createAccount}
            variant="soft"
            onPress={() => setPurpose('createAccount')}
          />
        </YStack>
      )}
      <Text variant="meta" color="muted" align="center">
        {signInStrings.mergeNote}
      </Text>
    </>
  );
}
