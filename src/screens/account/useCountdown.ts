import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

const TICK_INTERVAL_MS = 1000;

/** Returns the seconds that remain, and a function that starts the countdown again. */
export function useCountdown(durationS: number): [number, () => void] {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.getTimestampMs());
  const [nowMs, setNowMs] = useState(startMs);
  // Derived from the clock, because timers stop while the rider is in the mail app.
  const elapsedS = Math.floor(Math.max(0, nowMs - startMs) / 1000);
  const isRunning = elapsedS < durationS;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(clock.getTimestampMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, clock]);

  return [Math.max(0, durationS - elapsedS), () => setStartMs(clock.getTimestampMs())];
}
