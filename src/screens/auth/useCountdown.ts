import {useEffect, useState} from 'react';

const SECOND_MS = 1000;

/** Counts down to a deadline, so that time spent in the background counts too. */
export function useCountdown(initialSecondCount: number) {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(
    now + initialSecondCount * SECOND_MS,
  );
  const secondCount = Math.max(0, Math.ceil((deadline - now) / SECOND_MS));
  const isRunning = secondCount > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(nextSecondCount: number) {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + nextSecondCount * SECOND_MS);
  }

  return {secondCount, restartCountdown};
}
