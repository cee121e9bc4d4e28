import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { radii, sizes, spacing } from '@rambla/tokens';
import { Reveal, Text, Touchable } from '@/components/ui';
import { useStores } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useColors } from '@/theme';
import { useTabBarInset } from './FloatingTabBar';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function ToastHost(): ReactElement | null {
  const colors = useColors();
  const bottom = useTabBarInset() + spacing.md;
  const flexDirection = useIsCompactLayout() ? 'column' : 'row';
  const { toast, dismissToast } = useStore(useStores().toast);

  useEffect(() => {
    if (!toast) return;
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Reveal
      key={message}
      role="status"
      testID="toast"
      style={[styles.toast, { bottom, flexDirection, backgroundColor: colors.text }]}
    >
      <Text color="background" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          style={[styles.action, flexDirection === 'column' && styles.stackedAction]}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text color="background" weight="bold" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.tile,
  },
  message: { flexGrow: 1, minWidth: 0, padding: spacing.lg },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  stackedAction: { paddingBottom: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
