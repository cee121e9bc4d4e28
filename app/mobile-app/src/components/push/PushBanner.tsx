import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '@rambla/tokens';
import { IconButton, IconDisc, Reveal, Text, Touchable, YStack } from '@/components/ui';
import { usePushMessage } from '@/hooks/usePushMessage';
import { pushStrings } from '@/i18n/account.strings';
import { useColors } from '@/theme';

interface PushBannerProps {
  onOpenUrl: (url: string) => void;
}

export function PushBanner({ onOpenUrl }: Readonly<PushBannerProps>): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { message, dismissMessage } = usePushMessage();
  const label = message && `${message.title}. ${message.body}`;

  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  if (!message || !label) return null;

  const openMessage = (): void => {
    dismissMessage();
    if (message.url) onOpenUrl(message.url);
  };

  return (
    <Reveal
      key={label}
      distance={-spacing.xl}
      testID="push-banner"
      style={[
        styles.banner,
        {
          top: insets.top + spacing.sm,
          backgroundColor: colors.card,
          borderColor: colors.soft,
          boxShadow: `0 6px 20px ${colors.shadow}`,
        },
      ]}
    >
      <Touchable isCard accessibilityLabel={label} onPress={openMessage} style={styles.message}>
        <IconDisc name="notifications" />
        <YStack flex={1}>
          <Text weight="bold" numberOfLines={2}>
            {message.title}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={3}>
            {message.body}
          </Text>
        </YStack>
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        fill={null}
        accessibilityLabel={pushStrings.dismiss}
        onPress={dismissMessage}
      />
    </Reveal>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
});
