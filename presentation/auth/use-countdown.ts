import { useEffect, useState } from 'react';

import { useServices } from '@/presentation/database/services-context';

const SECOND_MS = 1000;

/** Counts down from mount. It reads the clock, because timers stop while the user is in the SMS app. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const { clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(() => clock.getMonotonicTimeMs());
  const [timeMs, setTimeMs] = useState(startTimeMs);
  const elapsedSeconds = Math.max(0, Math.floor((timeMs - startTimeMs) / SECOND_MS));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isCounting = remainingSeconds > 0;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(() => setTimeMs(clock.getMonotonicTimeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isCounting]);

  return { remainingSeconds, restart: () => setStartTimeMs(clock.getMonotonicTimeMs()) };
}
