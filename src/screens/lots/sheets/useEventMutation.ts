import {useState} from 'react';
import {usePlatform} from '../../../context/PlatformContext';
import {useToast} from '../../../context/ToastContext';
import {useWriteMutation} from '../../../hooks/useWriteMutation';
import type {Workspace} from '../../../services/session/workspace';
import {generateId} from '../../../utils/generateId';

/**
 * Saves a sheet's stage event, closes the sheet and shows `successMessage`. `eventId` is constant
 * while the sheet is mounted, so that a double tap saves one event.
 */
export function useEventMutation<Input>(
  saveEvent: (workspace: Workspace, input: Input) => Promise<void>,
  successMessage: string,
  closeSheet: () => void,
) {
  const {device} = usePlatform();
  const showToast = useToast();
  const [eventId] = useState(generateId);
  const save = useWriteMutation(saveEvent, {
    onSuccess() {
      device.triggerHapticFeedback();
      closeSheet();
      showToast(successMessage);
    },
  });
  return {eventId, save};
}
