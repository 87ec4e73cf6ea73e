import {createContext, useState, type PropsWithChildren} from 'react';
import {ModalQueue} from '../utils/ModalQueue';
import {useRequiredContext} from './useRequiredContext';

/** The app has one queue, and each modal has another for the modals nested in it. */
export const ModalQueueContext = createContext<ModalQueue | null>(null);

export function ModalQueueProvider({children}: PropsWithChildren) {
  const [queue] = useState(() => new ModalQueue());
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

export function useModalQueue(): ModalQueue {
  return useRequiredContext(ModalQueueContext, 'ModalQueueProvider');
}
