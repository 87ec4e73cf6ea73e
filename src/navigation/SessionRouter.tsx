import {FacilityProvider} from '../context/FacilityContext';
import {useSessionState} from '../context/SessionContext';
import {WorkspaceProvider} from '../context/WorkspaceContext';
import {SignedInApp} from './SignedInApp';

export function SessionRouter() {
  const state = useSessionState();
  if (state.status !== 'signedIn') {
    return null;
  }
  return (
    <WorkspaceProvider
      key={state.workspace.session.member.id}
      workspace={state.workspace}>
      <FacilityProvider fallback={null}>
        <SignedInApp />
      </FacilityProvider>
    </WorkspaceProvider>
  );
}
