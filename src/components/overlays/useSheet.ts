import {useMemo, useState} from 'react';
import {useModalQueue} from '../../context/ModalQueueContext';

/** The open state of one sheet: `<BottomSheet {...sheet.props}>`. */
export function useSheet() {
  const queue = useModalQueue();
  const [isOpen, setIsOpen] = useState(false);

  return useMemo(() => {
    const close = () => setIsOpen(false);
    return {
      props: {isOpen, onClose: close},
      open: () => setIsOpen(true),
      close,
      /** Closes the sheet, then runs `action`: navigation, a system picker or the share sheet. */
      closeAndRun(action: () => void) {
        close();
        queue.runAfterDismissal(action);
      },
    };
  }, [isOpen, queue]);
}
