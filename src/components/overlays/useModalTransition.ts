import {useCallback, useEffect, useState} from 'react';
import {Animated, Easing, Keyboard, Platform} from 'react-native';
import {useModalQueue} from '../../context/ModalQueueContext';
import {useIsMotionReduced} from '../../hooks/useIsMotionReduced';
import {ModalQueue} from '../../utils/ModalQueue';

const TRANSITION_DURATION_MS = 200;
// Only iOS dismisses asynchronously, and it omits `onDismiss` for an unmounted modal.
const DISMISSAL_TIMEOUT_MS = Platform.OS === 'ios' ? 250 : 0;

type Phase = 'hidden' | 'presented' | 'dismissing';

/** Presents a modal in its turn in the `ModalQueue`, and animates `progress` between 0 and 1. */
export function useModalTransition(isOpen: boolean) {
  const queue = useModalQueue();
  const [nestedQueue] = useState(() => new ModalQueue());
  const duration = useIsMotionReduced() ? 0 : TRANSITION_DURATION_MS;
  const [phase, setPhase] = useState<Phase>('hidden');
  const [progress] = useState(() => new Animated.Value(0));

  const present = useCallback(() => {
    Keyboard.dismiss();
    setPhase('presented');
  }, []);
  const finishDismissal = useCallback(
    () => setPhase(current => (current === 'dismissing' ? 'hidden' : current)),
    [],
  );

  useEffect(() => {
    if (phase === 'hidden') {
      queue.remove(present);
      if (isOpen) {
        queue.add(present);
      }
    }
  }, [phase, isOpen, queue, present]);

  useEffect(() => {
    if (phase !== 'presented') {
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({finished}) => {
      if (finished && !isOpen) {
        // iOS dismisses only the top modal, so the nested ones must be gone first.
        nestedQueue.runAfterDismissal(() => setPhase('dismissing'));
      }
    });
    return () => animation.stop();
  }, [phase, isOpen, progress, duration, nestedQueue]);

  useEffect(() => {
    if (phase !== 'dismissing') {
      return;
    }
    const timer = setTimeout(finishDismissal, DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase, finishDismissal]);

  useEffect(
    () => () => {
      if (queue.includes(present)) {
        setTimeout(() => queue.remove(present), DISMISSAL_TIMEOUT_MS);
      }
    },
    [queue, present],
  );

  return {phase, progress, nestedQueue, finishDismissal};
}
