import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** The system's "reduce motion" setting, read when the component mounts. */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsMotionReduced(true);
      }
    });
  }, []);
  return isMotionReduced;
}
