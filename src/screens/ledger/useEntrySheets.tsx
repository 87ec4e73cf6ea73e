import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSheet} from '../../components';
import {useOpenCount} from '../../components/overlays/useOpenCount';
import {useModalQueue} from '../../context/ModalQueueContext';
import type {LedgerLine} from '../../services/database/queries/ledger';
import {EntrySheet} from './EntrySheet';
import {VoidSheet} from './VoidSheet';

/** Shows the details of one of `lines`, and from there the void form. Render `entrySheets`. */
export function useEntrySheets(lines: LedgerLine[] = []) {
  const navigation = useNavigation();
  const modalQueue = useModalQueue();
  const [selection, setSelection] = useState({entryId: '', isOpen: false});
  const voidSheet = useSheet();
  const voidOpenCount = useOpenCount(voidSheet.props.isOpen);
  const line = lines.find(({id}) => id === selection.entryId);

  const openEntry = useCallback(
    (entryId: string) => setSelection({entryId, isOpen: true}),
    [],
  );

  function closeEntry() {
    setSelection({...selection, isOpen: false});
  }

  function openLot(lotId: string) {
    closeEntry();
    modalQueue.runAfterDismissal(() =>
      navigation.navigate('LotDetail', {lotId}),
    );
  }

  function openVoidSheet() {
    closeEntry();
    voidSheet.open();
  }

  const entrySheets = line && (
    <>
      <EntrySheet
        isOpen={selection.isOpen}
        onClose={closeEntry}
        line={line}
        onOpenLot={openLot}
        onVoid={openVoidSheet}
      />
      <VoidSheet key={voidOpenCount} {...voidSheet.props} entry={line} />
    </>
  );
  return {openEntry, entrySheets};
}
