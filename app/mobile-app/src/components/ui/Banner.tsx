import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@rambla/tokens';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Card, YStack } from './Stack';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  testID?: string;
}

/** An inline notice with an optional action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  testID,
}: Readonly<BannerProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Card flexDirection="row" gap="$md" aria-live="polite" testID={testID}>
      {!isCompact && <IconDisc name={icon} tone={tone} />}
      <YStack flex={1} justifyContent="center">
        <Text weight="bold">{title}</Text>
        {message ? (
          <Text variant="meta" color="muted">
            {message}
          </Text>
        ) : null}
        {action && <Button variant="soft" size="medium" style={styles.action} {...action} />}
      </YStack>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: spacing.md } });
