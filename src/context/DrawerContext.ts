import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export const DrawerContext = createContext<(() => void) | null>(null);

export function useOpenDrawer(): () => void {
  return useRequiredContext(DrawerContext, 'RootStack');
}
