import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '@rambla/tokens';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { commonStrings } from '@/i18n/common.strings';
import { useColors } from '@/theme';
import { IconButton } from './IconButton';
import { Reveal } from './Reveal';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

const MAX_WIDTH = sizes.formColumn + 2 * spacing.xxl;

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling body. */
  footer?: ReactNode;
  /** Gives `children` the full height and no padding, for a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
  /** `false` for rows that bring their own horizontal padding. */
  isBodyInset?: boolean;
  children: ReactNode;
  testID?: string;
}

/** Every sheet and dialog of the app. Android's back button closes it. */
export function Sheet({
  isOpen,
  title,
  onClose,
  footer,
  hasOwnScrolling = false,
  isBodyInset = true,
  children,
  testID,
}: Readonly<SheetProps>): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A modal has its own window, which would cover a screen that a link opens.
  const isScreenFocused = useIsScreenFocused();
  const paddingBottom = insets.bottom + spacing.lg;
  // Without a footer the body scrolls to the screen's edge, which shows that it continues.
  const isBodyAtEdge = !footer && !hasOwnScrolling;
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Reveal
          distance={spacing.xxl}
          testID={testID}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasOwnScrolling && styles.fullHeight,
            {
              marginTop: insets.top + spacing.xl,
              paddingBottom: isBodyAtEdge ? 0 : paddingBottom,
              backgroundColor: colors.card,
            },
          ]}
        >
          <XStack gap="$md" justifyContent="space-between" padding="$lg" paddingBottom="$sm">
            <Text variant="section" role="heading">
              {title}
            </Text>
            <IconButton
              icon="close"
              fill="soft"
              accessibilityLabel={commonStrings.close}
              onPress={onClose}
            />
          </XStack>
          {hasOwnScrolling ? (
            <YStack flex={1}>{children}</YStack>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                isBodyInset && styles.body,
                isBodyAtEdge && { paddingBottom },
              ]}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <YStack gap="$sm" paddingHorizontal="$lg" paddingTop="$lg">
              {footer}
            </YStack>
          )}
        </Reveal>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  fullHeight: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
