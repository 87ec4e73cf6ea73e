import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef} from 'react';
import {useSheet} from '../overlays/useSheet';
import {DiscardSheet} from './DiscardSheet';

/**
 * Asks before any navigation removes a screen whose form `isDirty`. Render `discardSheet` in the
 * screen, and navigate after a save with `leaveWithoutAsking(() => navigation.goBack())`.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const isLeavingAllowed = useRef(false);
  const blockedAction = useRef<NavigationAction>(null);

  usePreventRemove(isDirty, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      blockedAction.current = data.action;
      sheet.open();
    }
  });

  function leaveWithoutAsking(navigate: () => void) {
    isLeavingAllowed.current = true;
    navigate();
    isLeavingAllowed.current = false;
  }

  function resumeBlockedAction() {
    if (blockedAction.current) {
      navigation.dispatch(blockedAction.current);
    }
  }

  const discardSheet = (
    <DiscardSheet {...sheet.props} onDiscard={resumeBlockedAction} />
  );
  return {discardSheet, leaveWithoutAsking};
}
