import type { PushMessage, PushService } from '@/services/services.types';
import { subscribeToKeys, type Simulator } from './simulator';

export function createSamplePushMessage(): PushMessage {
  return {
    title: 'New offers near you',
    body: 'A sample message. Tap to see them.',
    url: 'rambla://offers',
  };
}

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
