import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { sizes, spacing } from '@rambla/tokens';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { Button, type ButtonProps } from './Button';
import { Reveal } from './Reveal';
import { YStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  /** An image from `theme/illustrations`. */
  illustration: number;
  title: string;
  message?: string;
  action?: ButtonProps;
  testID?: string;
}

/** The empty, error and permission states: artwork, one line and one action. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  testID,
}: Readonly<EmptyStateProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  const illustrationSize = isCompact ? 48 : 80;
  return (
    <Reveal style={[styles.container, isCompact && styles.compactContainer]} testID={testID}>
      <YStack
        padding={isCompact ? '$lg' : '$xl'}
        marginBottom="$md"
        borderRadius="$pill"
        backgroundColor="$accentTonal"
      >
        <Image
          accessibilityLabel=""
          source={illustration}
          style={{ width: illustrationSize, height: illustrationSize }}
        />
      </YStack>
      <Text variant="section" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={[styles.action, !isCompact && styles.wideAction]} {...action} />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: sizes.formColumn,
    padding: spacing.xl,
  },
  compactContainer: { padding: spacing.md },
  action: { marginTop: spacing.md },
  wideAction: { paddingHorizontal: spacing.xxl },
});
