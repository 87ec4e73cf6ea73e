import {
  createContext,
  useContext,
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

  return <SessionContext value={sessionManager}>{children}</SessionContext>;
}

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionContext);
  if (!sessionManager) {
    throw new Error('useSessionManager must be called inside SessionProvider');
  }
  return sessionManager;
}

export function useSessionState(): SessionState {
  const {state} = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.getState);
}

export function useServerUrl(): string {
  const {serverUrl} = useSessionManager();
  return useSyncExternalStore(serverUrl.subscribe, serverUrl.getState);
}
