import { useEffect, useState } from 'react';

/** Counts down from mount. It reads the system time, because timers pause in the background. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown(): void;
} {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / 1000);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [durationSeconds, isRunning, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
