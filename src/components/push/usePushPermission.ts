import {useFacilityProfile} from '../../context/FacilityContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {usePermissionStatus} from '../../hooks/usePermissionStatus';

export function usePushPermission() {
  const {pushInbox} = useWorkspace();
  const {facility, availableChannels} = useFacilityProfile();
  const {status, requestPermission} = usePermissionStatus('notifications');

  return {
    status,
    /** Whether the member is a customer of a facility that sends pushes. */
    isPushOffered:
      pushInbox !== null &&
      facility.channels.push &&
      availableChannels.includes('push'),
    /** Shows the system's prompt, registers the device, and resolves to whether it is allowed. */
    async enablePush(): Promise<boolean> {
      const result = await requestPermission();
      void pushInbox?.requestRefresh();
      return result === 'granted';
    },
  };
}
