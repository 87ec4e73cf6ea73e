import {createContext, type PropsWithChildren} from 'react';
import type {Platform} from '../types/platform';
import {useRequiredContext} from './useRequiredContext';

const PlatformContext = createContext<Platform | null>(null);

export function PlatformProvider({
  platform,
  children,
}: PropsWithChildren<{platform: Platform}>) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformProvider');
}
