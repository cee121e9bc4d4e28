import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconDisc, Text, YStack } from '@/components/ui';
import type { Tone } from '@/theme';
import type { LocationDescription } from './describeLocation';

interface LocationExplanationProps extends LocationDescription {
  tone?: Tone;
}

/** The large form of a location state, for a screen that is about location. */
export function LocationExplanation({
  icon,
  title,
  message,
  action,
  tone,
}: Readonly<LocationExplanationProps>): ReactElement {
  return (
    <YStack gap="$lg" padding="$lg" alignItems="center" aria-live="polite" testID="location-notice">
      <IconDisc name={icon} tone={tone} size={88} />
      <YStack gap="$xs" maxWidth="100%">
        <Text variant="section" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </YStack>
      {action && <Button style={styles.action} {...action} />}
    </YStack>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 160 } });
