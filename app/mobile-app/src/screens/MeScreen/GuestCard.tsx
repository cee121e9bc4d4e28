import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { Button, Card, Text, YStack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { meStrings } from '@/i18n/account.strings';
import { illustrations } from '@/theme/illustrations';
import { IdentityHeader } from './IdentityHeader';

const strings = meStrings.guest;

export function GuestCard({ onSignIn }: Readonly<{ onSignIn: () => void }>): ReactElement {
  const hasSessionExpired = useAccount((state) => state.hasSessionExpired);
  return (
    <Card gap="$lg" testID="guest-card">
      <IdentityHeader
        avatar={
          <YStack padding="$md" borderRadius="$pill" backgroundColor="$accentTonal">
            <Image
              accessibilityLabel=""
              source={hasSessionExpired ? illustrations.lock : illustrations.wave}
              style={styles.illustration}
            />
          </YStack>
        }
      >
        <Text variant="title">{hasSessionExpired ? strings.expiredTitle : strings.title}</Text>
        <Text variant="meta" color="muted">
          {hasSessionExpired ? strings.expiredMessage : strings.message}
        </Text>
      </IdentityHeader>
      <Button label={strings.signIn} size="medium" onPress={onSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({ illustration: { width: 36, height: 36 } });
