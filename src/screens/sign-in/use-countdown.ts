import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(Math.floor((now - startedAt) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
