import type {Platform, Unsubscribe} from '../../types/platform';
import type {Session} from '../../types/session';
import type {Outbox} from '../outbox/Outbox';
import {LiveConnection} from './LiveConnection';
import type {SyncService} from './SyncService';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

interface TriggerOptions {
  platform: Pick<Platform, 'network' | 'device'>;
  session: Session;
  outbox: Pick<Outbox, 'enqueues'>;
  sync: Pick<SyncService, 'requestSync' | 'markOffline' | 'finishedRuns'>;
}

/** Returns 60 s after a success; after failures 2 s, 4 s, 8 s and so on, up to 60 s. */
function getNextRunDelay(failureCount: number): number {
  return failureCount === 0
    ? SYNC_INTERVAL_MS
    : Math.min(
        SYNC_INTERVAL_MS,
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      );
}

/**
 * Syncs now, after each write, on reconnect, on return to the foreground, on the server's signal
 * and on a timer, until the returned function is called.
 */
export function startSyncTriggers({
  platform,
  session,
  outbox,
  sync,
}: TriggerOptions): Unsubscribe {
  let failureCount = 0;
  let isForeground = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startRun(): void {
    void sync.requestSync();
  }

  const liveConnection = new LiveConnection(
    platform.network,
    session,
    startRun,
  );

  function scheduleNextRun(hasSucceeded: boolean): void {
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    clearTimeout(timer);
    timer = setTimeout(startRun, getNextRunDelay(failureCount));
    // Reopening after a failure also replaces a socket that died without closing.
    if (hasSucceeded && isForeground) {
      liveConnection.open();
    } else {
      liveConnection.close();
    }
  }

  function handleConnectivityChange(isConnected: boolean): void {
    if (isConnected) {
      failureCount = 0;
      startRun();
    } else {
      liveConnection.close();
      sync.markOffline();
    }
  }

  function handleForegroundChange(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (isForeground) {
      startRun();
    } else {
      liveConnection.close();
    }
  }

  const subscriptions = [
    sync.finishedRuns.subscribe(scheduleNextRun),
    outbox.enqueues.subscribe(startRun),
    platform.network.subscribeToConnectivity(handleConnectivityChange),
    platform.device.subscribeToForeground(handleForegroundChange),
  ];
  startRun();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(timer);
    liveConnection.close();
  };
}
