import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { Text, YStack } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { huntsStrings } from '@/i18n/hunts.strings';
import { illustrations } from '@/theme/illustrations';

const RULE_ILLUSTRATIONS = [illustrations.magnifier, illustrations.compass, illustrations.gem];

export function HowToPlay(): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <YStack
      flexDirection={isCompact ? 'column' : 'row'}
      gap="$sm"
      padding="$lg"
      borderRadius="$panel"
      backgroundColor="$accentTonal"
    >
      {huntsStrings.howToPlay.map((rule, index) => (
        <YStack
          key={rule}
          flex={isCompact ? undefined : 1}
          flexDirection={isCompact ? 'row' : 'column'}
          gap="$sm"
          alignItems="center"
        >
          <Image
            accessibilityLabel=""
            source={RULE_ILLUSTRATIONS[index]}
            style={styles.illustration}
          />
          <Text variant="meta" weight="bold" color="accent" align={isCompact ? 'left' : 'center'}>
            {rule}
          </Text>
        </YStack>
      ))}
    </YStack>
  );
}

const styles = StyleSheet.create({ illustration: { width: 44, height: 44 } });
