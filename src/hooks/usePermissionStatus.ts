import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {usePlatform} from '../context/PlatformContext';

/** Follows a system permission. `status` is undefined until it has been read. */
export function usePermissionStatus(
  capabilityName: 'camera' | 'notifications',
) {
  const {device, [capabilityName]: capability} = usePlatform();
  const {data: status, refetch} = useQuery({
    queryKey: ['permissionStatus', capabilityName],
    queryFn: () => capability.getPermissionStatus(),
  });

  // The user may be returning from the system settings.
  useEffect(
    () => device.subscribeToForeground(() => refetch()),
    [device, refetch],
  );

  const requestPermission = useCallback(async () => {
    const result = await capability.requestPermission();
    await refetch();
    return result;
  }, [capability, refetch]);

  return {status, requestPermission};
}
