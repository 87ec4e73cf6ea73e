import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces the default action of Android's back button while `onBack` is defined. */
export function useAndroidBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
