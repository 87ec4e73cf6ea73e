import {
  createContext,
  useEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {
  getSessionManager,
  type SessionManager,
  type SessionState,
} from '../services/session/SessionManager';
import {runBackgroundSync} from '../services/session/backgroundSync';
import type {Platform} from '../types/platform';
import {useRequiredContext} from './useRequiredContext';

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({
  platform,
  children,
}: {
  platform: Platform;
  children: ReactNode;
}) {
  const sessionManager = getSessionManager(platform);

  useEffect(() => {
    void sessionManager.restoreSession();
    void platform.backgroundTasks.schedulePeriodicTask(() =>
      runBackgroundSync(platform),
    );
  }, [platform, sessionManager]);

  // Storage can be locked during a background launch, and be readable when the user opens the app.
  useEffect(
    () =>
      platform.device.subscribeToForeground(isForeground => {
        if (isForeground) {
          void sessionManager.restoreSession();
        }
      }),
    [platform, sessionManager],
  );

  return <SessionContext value={sessionManager}>{children}</SessionContext>;
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionState(): SessionState {
  const {state} = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.getState);
}

export function useServerUrl(): string {
  const {serverUrl} = useSessionManager();
  return useSyncExternalStore(serverUrl.subscribe, serverUrl.getState);
}
