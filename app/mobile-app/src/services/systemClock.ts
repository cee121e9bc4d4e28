import type { Clock } from './services.types';

const MINUTE_MS = 60_000;

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribeToMinutes(listener) {
    let timer: ReturnType<typeof setTimeout>;
    // Each delay is computed anew, because an interval would drift off the minute.
    const scheduleTick = (): void => {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
