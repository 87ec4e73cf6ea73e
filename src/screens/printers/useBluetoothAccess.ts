import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {usePlatform} from '../../context/PlatformContext';

/** Requests Bluetooth access on mount, and again on return from `openSettings`. */
export function useBluetoothAccess() {
  const {bluetooth, device} = usePlatform();
  const [isInSettings, setIsInSettings] = useState(false);
  const {data: availability, refetch} = useQuery({
    queryKey: ['bluetoothAvailability'],
    queryFn: () => bluetooth.requestAccess(),
  });

  // Android's permission prompt itself backgrounds the app, so a request on every return would loop.
  useEffect(() => {
    if (!isInSettings) {
      return;
    }
    return device.subscribeToForeground(isForeground => {
      if (isForeground) {
        setIsInSettings(false);
        void refetch();
      }
    });
  }, [isInSettings, device, refetch]);

  function openSettings() {
    setIsInSettings(true);
    void device.openAppSettings();
  }

  return {availability, openSettings};
}
