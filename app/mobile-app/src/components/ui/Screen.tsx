import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@rambla/tokens';
import { commonStrings } from '@/i18n/common.strings';
import { useColors } from '@/theme';
import { BottomInsetContext, useBottomPadding } from './BottomInset';
import { IconButton } from './IconButton';
import { XStack } from './Stack';
import { Text } from './Text';

/** The height of the header with a title of one line. */
export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The `maxFontScale` of a footer's button whose label must stay on one line. */
export const FOOTER_MAX_FONT_SCALE = 1.5;

interface ScreenProps {
  title?: string;
  /** Pass 1 for a title that appears on scrolling, so that the header keeps its height. */
  titleLineCount?: 1 | 2;
  /** Shows the header with its back button. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Draws `children` under the status bar, and floats the header's buttons over them. */
  isEdgeToEdge?: boolean;
  /** The pinned action bar. Its children are laid out in a row. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** The scaffold of every screen: safe areas, header, keyboard avoidance and action bar. */
export function Screen({
  title,
  titleLineCount = 2,
  onBack,
  headerActions,
  isEdgeToEdge = false,
  footer,
  children,
  testID,
}: Readonly<ScreenProps>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const inheritedBottomInset = useContext(BottomInsetContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: isEdgeToEdge ? 0 : insets.top },
      ]}
    >
      {onBack && (
        <View style={[styles.header, isEdgeToEdge && [styles.floatingHeader, { top: insets.top }]]}>
          <IconButton
            icon="arrow-back"
            isFloating={isEdgeToEdge}
            accessibilityLabel={commonStrings.back}
            onPress={onBack}
          />
          {title ? (
            <Text
              variant="section"
              role="heading"
              numberOfLines={titleLineCount}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : null}
          <XStack marginLeft="auto" gap="$xs">
            {headerActions}
          </XStack>
        </View>
      )}
      <BottomInsetContext value={footer ? 0 : inheritedBottomInset}>
        <View style={styles.fill}>{children}</View>
      </BottomInsetContext>
      {footer && (
        <XStack
          gap="$sm"
          paddingHorizontal="$lg"
          paddingTop="$md"
          paddingBottom={Math.max(insets.bottom, spacing.md)}
          borderTopLeftRadius="$panel"
          borderTopRightRadius="$panel"
          backgroundColor="$card"
          style={{ boxShadow: `0 0 0 1px ${colors.soft}` }}
        >
          {footer}
        </XStack>
      )}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body, with the gutter and the gap between sections. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: Readonly<ScrollViewProps & { ref?: Ref<ScrollView> }>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm,
  },
  floatingHeader: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
