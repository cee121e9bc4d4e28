import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { commonStrings } from '@/i18n/common.strings';
import logo from '../../../assets/brand/logo.png';
import { XStack } from './Stack';
import { Text } from './Text';

export function Wordmark(): ReactElement {
  return (
    <XStack gap="$md">
      <Image accessibilityLabel="" source={logo} style={styles.logo} />
      <Text variant="heading" color="accent">
        {commonStrings.appName}
      </Text>
    </XStack>
  );
}

const styles = StyleSheet.create({ logo: { width: 44, height: 44 } });
