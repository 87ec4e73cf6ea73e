import {useState} from 'react';
import {usePlatform} from '../context/PlatformContext';
import type {PaymentInput} from '../services/repositories/ledgerRepository';
import {
  advanceLots,
  type StageAdvance,
} from '../services/repositories/stageEventRepository';
import {generateId} from '../utils/generateId';
import {useWriteMutation} from './useWriteMutation';

interface AdvanceRequest {
  advances: Omit<StageAdvance, 'eventId'>[];
  payment?: PaymentInput;
}

/**
 * Saves one form's stage changes and confirms them with haptic feedback. Each lot keeps its event
 * id while the form is mounted, so that a double tap saves one event.
 */
export function useAdvanceLots() {
  const {device} = usePlatform();
  const [eventIdsByLotId] = useState(() => new Map<string, string>());

  function getEventId(lotId: string): string {
    const eventId = eventIdsByLotId.get(lotId) ?? generateId();
    eventIdsByLotId.set(lotId, eventId);
    return eventId;
  }

  return useWriteMutation(
    (workspace, {advances, payment}: AdvanceRequest) =>
      advanceLots(
        workspace,
        advances.map(advance => ({
          ...advance,
          eventId: getEventId(advance.lotId),
        })),
        payment,
      ),
    {onSuccess: () => device.triggerHapticFeedback()},
  );
}
