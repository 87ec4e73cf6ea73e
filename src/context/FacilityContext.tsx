import {createContext, useSyncExternalStore, type ReactNode} from 'react';
import {getPermissions, type Permissions} from '../domain/permissions';
import type {FacilityProfile} from '../services/session/facilityProfile';
import type {Facility} from '../types/entities';
import {useWorkspace} from './WorkspaceContext';
import {useRequiredContext} from './useRequiredContext';

const FacilityContext = createContext<FacilityProfile | null>(null);

interface FacilityProviderProps {
  /** Shown in place of `children` until the first sync is complete. */
  fallback: ReactNode;
  children: ReactNode;
}

export function FacilityProvider({fallback, children}: FacilityProviderProps) {
  const {profile: store} = useWorkspace();
  const profile = useSyncExternalStore(store.subscribe, store.getState);
  return profile ? (
    <FacilityContext value={profile}>{children}</FacilityContext>
  ) : (
    fallback
  );
}

export function useFacilityProfile(): FacilityProfile {
  return useRequiredContext(FacilityContext, 'FacilityProvider');
}

export function useFacility(): Facility {
  return useFacilityProfile().facility;
}

export function usePermissions(): Permissions {
  const {member, facility} = useFacilityProfile();
  return getPermissions(member.role, facility);
}
