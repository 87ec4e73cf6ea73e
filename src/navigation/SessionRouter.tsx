import {FacilityProvider} from '../context/FacilityContext';
import {useSessionState} from '../context/SessionContext';
import {WorkspaceProvider} from '../context/WorkspaceContext';
import {FirstSyncScreen} from '../screens/auth/FirstSyncScreen';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {StorageFailedScreen} from '../screens/auth/StorageFailedScreen';
import {AuthStack} from './AuthStack';
import {SignedInApp} from './SignedInApp';

export function SessionRouter() {
  const state = useSessionState();
  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'storageFailed':
      return <StorageFailedScreen />;
    case 'signedOut':
    case 'choosingMembership':
    case 'creatingFacility':
      return <AuthStack />;
    case 'signedIn':
      return (
        <WorkspaceProvider
          key={state.workspace.session.member.id}
          workspace={state.workspace}>
          <FacilityProvider fallback={<FirstSyncScreen />}>
            <SignedInApp />
          </FacilityProvider>
        </WorkspaceProvider>
      );
  }
}
