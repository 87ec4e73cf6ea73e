import {AppState, Linking} from 'react-native';
import {getUniqueId, getVersion} from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import type {Device} from '../types/platform';

export const device: Device = {
  getDeviceId: () => getUniqueId(),
  getAppVersion: () => getVersion(),
  triggerHapticFeedback: () => HapticFeedback.trigger('notificationSuccess'),
  openAppSettings: () => Linking.openSettings(),

  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is 'inactive' under a permission prompt, which is still the foreground.
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
