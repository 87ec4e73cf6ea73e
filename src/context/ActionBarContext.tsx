import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {Store} from '../utils/Store';
import {useRequiredContext} from './useRequiredContext';

const ActionBarContext = createContext<Store<{height: number}[]> | null>(null);

/** Tracks the heights of the mounted action bars, so that a toast covers none of them. */
export function ActionBarProvider({children}: PropsWithChildren) {
  const [store] = useState(() => new Store<{height: number}[]>([]));
  return <ActionBarContext value={store}>{children}</ActionBarContext>;
}

export function useActionBarRegistration(height: number): void {
  const store = useRequiredContext(ActionBarContext, 'ActionBarProvider');
  useEffect(() => {
    const entry = {height};
    store.setState([...store.getState(), entry]);
    return () =>
      store.setState(store.getState().filter(other => other !== entry));
  }, [store, height]);
}

export function useMaxActionBarHeight(): number {
  const store = useRequiredContext(ActionBarContext, 'ActionBarProvider');
  const entries = useSyncExternalStore(store.subscribe, store.getState);
  return Math.max(0, ...entries.map(({height}) => height));
}
