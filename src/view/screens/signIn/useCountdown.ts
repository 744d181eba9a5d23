import { useEffect, useState } from 'react';
import { useDependencies } from '../../../hooks/useDependencies';

/** Reads the clock on each tick, because timers pause while the owner is in the SMS app. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const { clock } = useDependencies();
  const [startMs, setStartMs] = useState(() => clock.now().getTime());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startMs) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning ? setInterval(() => setNowMs(clock.now().getTime()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return { remainingSeconds, restart: () => setStartMs(clock.now().getTime()) };
}
