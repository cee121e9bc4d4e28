import type { PushMessage, PushService } from '@/services/services.types';
import { subscribeToKeys, type Simulator } from './simulator';

export const SAMPLE_PUSH_MESSAGES: readonly PushMessage[] = [
  {
    title: 'New offers near you',
    body: 'A sample message. Tap to see them.',
    url: 'rambla://offers',
  },
  {
    title: 'Fancy a treasure hunt?',
    body: 'A sample message. Tap to play.',
    url: 'rambla://hunts',
  },
];

/** Like a real push service, delivers nothing before `register()`. */
export function createFakePushService(simulator: Simulator): PushService {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage: (listener) =>
      subscribeToKeys(simulator, ['pushMessage'], ({ pushMessage }) => {
        if (isRegistered && pushMessage) listener(pushMessage);
      }),
  };
}
