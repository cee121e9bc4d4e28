import { useEffect, useState } from 'react';
import type { PushMessage } from '@/services/services.types';
import { useServices } from './useAppContext';

export const PUSH_MESSAGE_DURATION_MS = 10_000;

/** Registers for push, and returns the latest message until it is dismissed or times out. */
export function usePushMessage(): { message: PushMessage | null; dismissMessage(): void } {
  const { push } = useServices();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    const unsubscribe = push.onMessage(setMessage);
    // The app works without push, and the next launch registers again.
    push.register().catch(() => undefined);
    return unsubscribe;
  }, [push]);

  useEffect(() => {
    if (!message) return;
    const timeoutId = setTimeout(() => setMessage(null), PUSH_MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return { message, dismissMessage: () => setMessage(null) };
}
