import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { Card, Text } from '@/components/ui';
import { itineraryStrings } from '@/i18n/itinerary.strings';
import { illustrations } from '@/theme/illustrations';

export function NoStopsCard(): ReactElement {
  return (
    <Card gap="$md" alignItems="center" paddingVertical="$xl">
      <Image accessibilityLabel="" source={illustrations.map} style={styles.illustration} />
      <Text color="muted" align="center">
        {itineraryStrings.editor.noStops}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ illustration: { width: 64, height: 64 } });
