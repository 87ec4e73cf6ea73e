import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import type {Timestamp} from '../types/entities';
import {usePlatform} from './PlatformContext';
import {useRequiredContext} from './useRequiredContext';

const MINUTE_MS = 60_000;

const ClockContext = createContext<Timestamp | null>(null);

export function ClockProvider({children}: PropsWithChildren) {
  const {device} = usePlatform();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);

  // Timers stop in the background.
  useEffect(
    () => device.subscribeToForeground(() => setNow(Date.now())),
    [device],
  );

  return <ClockContext value={now}>{children}</ClockContext>;
}

/** The time for display. It advances each minute and when the app resumes. */
export function useNow(): Timestamp {
  return useRequiredContext(ClockContext, 'ClockProvider');
}
