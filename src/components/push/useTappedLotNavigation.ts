import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePlatform} from '../../context/PlatformContext';

/** Opens the lot of a tapped notification. Call it in the home screen, which is always mounted. */
export function useTappedLotNavigation(): void {
  const {notifications} = usePlatform();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.subscribeToTaps(lotId =>
        navigation.navigate('LotDetail', {lotId}),
      ),
    [notifications, navigation],
  );
}
