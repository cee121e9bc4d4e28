import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { artworkTints, type ArtworkTint } from '@rambla/tokens';
import { Card, Text, Touchable, XStack, YStack } from '@/components/ui';
import { useScheme } from '@/theme';

interface CountTileProps {
  label: string;
  count: number;
  illustration: number;
  tint: ArtworkTint;
  onPress: () => void;
  testID: string;
}

export function CountTile({
  label,
  count,
  illustration,
  tint,
  onPress,
  testID,
}: Readonly<CountTileProps>): ReactElement {
  const backgroundColor = artworkTints[useScheme()][tint];
  return (
    <Touchable
      isCard
      accessibilityLabel={`${label}, ${count}`}
      onPress={() => onPress()}
      style={styles.tile}
      testID={testID}
    >
      <Card flexGrow={1} gap="$md">
        <XStack gap="$sm" justifyContent="space-between">
          <YStack padding="$sm" borderRadius="$tile" style={{ backgroundColor }}>
            <Image accessibilityLabel="" source={illustration} style={styles.illustration} />
          </YStack>
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </XStack>
        <Text weight="bold" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 }, illustration: { width: 32, height: 32 } });
