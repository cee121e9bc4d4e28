import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` whenever it changes. The iOS counterpart of `aria-live`, which is Android's. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
