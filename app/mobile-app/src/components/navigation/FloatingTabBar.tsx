import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radii, sizes, spacing } from '@rambla/tokens';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useColors, useFloatingShadow } from '@/theme';

const PADDING = 6;
const SLIDE_TIMING = { duration: motion.revealDurationMs };

/** The distance from the bottom of the window to the top of the tab bar. */
export function useTabBarInset(): number {
  return useSafeAreaInsets().bottom + spacing.md + sizes.tabBar;
}

interface FloatingTabBarProps {
  tabs: readonly { label: string; icon: IconName }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function SelectionPill({ width, index }: Readonly<{ width: number; index: number }>): ReactElement {
  const backgroundColor = useColors().accentTonal;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * width, SLIDE_TIMING) }],
  }));
  return <Animated.View style={[styles.pill, { width, backgroundColor }, slideStyle]} />;
}

export function FloatingTabBar({
  tabs,
  selectedIndex,
  onSelect,
}: Readonly<FloatingTabBarProps>): ReactElement {
  const colors = useColors();
  const bottom = useTabBarInset() - sizes.tabBar;
  const boxShadow = `${useFloatingShadow()}, 0 8px 24px ${colors.shadow}`;
  const [tabWidth, setTabWidth] = useState(0);
  return (
    <View
      role="tablist"
      testID="tab-bar"
      onLayout={({ nativeEvent }) =>
        setTabWidth((nativeEvent.layout.width - 2 * PADDING) / tabs.length)
      }
      style={[styles.bar, { bottom, backgroundColor: colors.card, boxShadow }]}
    >
      {tabWidth > 0 && <SelectionPill width={tabWidth} index={selectedIndex} />}
      {tabs.map(({ label, icon }, index) => {
        const color = index === selectedIndex ? 'accent' : 'muted';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={index === selectedIndex}
            accessibilityLabel={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(index)}
            style={styles.tab}
          >
            {tabWidth === 0 && index === selectedIndex && (
              // Marks the selected tab until the bar is measured, which the sliding pill needs.
              <View style={[styles.staticPill, { backgroundColor: colors.accentTonal }]} />
            )}
            <Icon name={icon} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: PADDING,
    borderRadius: radii.card,
  },
  pill: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.card - PADDING,
  },
  staticPill: { ...StyleSheet.absoluteFill, borderRadius: radii.card - PADDING },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
