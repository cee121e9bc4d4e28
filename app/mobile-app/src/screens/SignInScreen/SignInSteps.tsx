import { useState, type ReactElement } from 'react';
import type { VerifyRequest } from '@rambla/core';
import { Banner, EmptyState } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useServices, useStores } from '@/hooks/useAppContext';
import { signInStrings } from '@/i18n/account.strings';
import { commonStrings } from '@/i18n/common.strings';
import type { RootParamList } from '@/navigation/routes.types';
import type { SignInPurpose } from '@/services/sync/accountStorage';
import { illustrations } from '@/theme/illustrations';
import { CodeStep } from './CodeStep';
import { ConfirmLinkStep } from './ConfirmLinkStep';
import { getSignInStep, isCodeStillValid } from './signInStep';
import { StartStep } from './StartStep';

interface SignInStepsProps {
  params: RootParamList['SignIn'];
  onClearLink: () => void;
  onSignedIn: (email: string) => void;
  onClose: () => void;
}

export function SignInSteps({
  params,
  onClearLink,
  onSignedIn,
  onClose,
}: Readonly<SignInStepsProps>): ReactElement {
  const { clock } = useServices();
  const { requestSignInCode, signInWithCode, signInWithPassword } = useStores().account.getState();
  const user = useAccount((state) => state.user);
  const request = useAccount((state) => state.signInRequest);
  // The system may end the app while the user reads the e-mail, so a recent request resumes.
  const [isAwaitingCode, setIsAwaitingCode] = useState(isCodeStillValid(request, clock.getNow()));

  async function requestCode(email: string, purpose: SignInPurpose): Promise<void> {
    await requestSignInCode(email, purpose);
    setIsAwaitingCode(true);
    onClearLink();
  }

  async function submitCode(verifyRequest: VerifyRequest): Promise<void> {
    await signInWithCode(verifyRequest);
    onSignedIn(verifyRequest.email);
  }

  const step = getSignInStep({ params, user, request, isAwaitingCode, now: clock.getNow() });
  switch (step.name) {
    case 'start':
      return (
        <>
          {step.hasInvalidLink && (
            <Banner icon="link-off" tone="reward" {...signInStrings.invalidLink} />
          )}
          <StartStep
            initialEmail={request?.email ?? ''}
            onRequestCode={requestCode}
            onSubmitPassword={async (values) => {
              await signInWithPassword(values);
              onSignedIn(values.email);
            }}
          />
        </>
      );
    case 'code': {
      const { email, purpose } = step.request;
      const { link } = step;
      const getLinkToken = (code: string): string | undefined =>
        code === link?.code ? link.linkToken : undefined;
      return (
        <CodeStep
          email={email}
          purpose={purpose}
          linkCode={link?.code}
          onSubmit={(values) =>
            submitCode({ email, ...values, linkToken: getLinkToken(values.code) })
          }
          onResend={() => requestCode(email, purpose)}
          onStartAgain={() => {
            setIsAwaitingCode(false);
            onClearLink();
          }}
        />
      );
    }
    case 'confirmLink': {
      const purpose = request?.email === step.email ? request.purpose : 'signIn';
      return (
        <ConfirmLinkStep
          key={step.code}
          email={step.email}
          currentEmail={user?.email}
          onConfirm={() =>
            submitCode({ email: step.email, code: step.code, linkToken: step.linkToken })
          }
          onResend={user ? undefined : () => requestCode(step.email, purpose)}
          onCancel={onClose}
        />
      );
    }
    case 'signedIn':
      return (
        <EmptyState
          illustration={illustrations.wave}
          title={signInStrings.signedIn}
          message={step.email}
          action={{ label: commonStrings.done, onPress: onClose }}
        />
      );
  }
}
