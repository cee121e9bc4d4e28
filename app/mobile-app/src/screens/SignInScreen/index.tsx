import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@rambla/tokens';
import { Screen, ScreenScrollView, Wordmark } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { signInStrings } from '@/i18n/account.strings';
import type { RootScreenProps } from '@/navigation/routes.types';
import { SignInSteps } from './SignInSteps';

export function SignInScreen({
  navigation,
  route,
}: Readonly<RootScreenProps<'SignIn'>>): ReactElement {
  const isLoading = useAccount((state) => state.loadStatus === 'loading');
  const showToast = useToast();

  const finishSignIn = (email: string): void => {
    showToast({ message: signInStrings.getSignedInAs(email) });
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen onBack={navigation.goBack} testID="sign-in-screen">
      <ScreenScrollView contentContainerStyle={styles.column}>
        <Wordmark />
        {!isLoading && (
          <SignInSteps
            params={route.params}
            onClearLink={() =>
              navigation.setParams({ email: undefined, code: undefined, linkToken: undefined })
            }
            onSignedIn={finishSignIn}
            onClose={navigation.goBack}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formColumn + 2 * spacing.lg,
    gap: spacing.xl,
  },
});
