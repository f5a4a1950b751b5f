import { useEffect, useState } from 'react';

import { SECOND_MS } from '@utils/time';

interface Countdown {
  remainingSeconds: number;
  restart(): void;
}

/** Starts on mount. It keeps time while timers are suspended in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.floor(Math.max(now - startedAt, 0) / SECOND_MS);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartedAt(Date.now()) };
}
