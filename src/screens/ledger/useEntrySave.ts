import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDiscardGuard} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {getTimestampOnDate} from '../../domain/dates';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {Workspace} from '../../services/session/workspace';
import type {LocalDate, Timestamp} from '../../types/entities';
import {generateId} from '../../utils/generateId';

interface GeneratedFields {
  entryId: string;
  at: Timestamp;
}

/** Saves a form's one ledger entry with `write`, then closes the form. Render `discardSheet`. */
export function useEntrySave<Fields>(
  write: (
    workspace: Workspace,
    input: Fields & GeneratedFields,
  ) => Promise<void>,
  isDirty: boolean,
) {
  const navigation = useNavigation();
  const {timeZone} = useFacility();
  const showToast = useToast();
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(isDirty);
  const [entryId] = useState(generateId);
  const {mutate, isPending, error} = useWriteMutation(write);

  function saveEntry(fields: Fields, date: LocalDate, successMessage: string) {
    const at = getTimestampOnDate(date, Date.now(), timeZone);
    mutate(
      {...fields, entryId, at},
      {
        onSuccess() {
          showToast(successMessage);
          leaveWithoutAsking(() => navigation.goBack());
        },
      },
    );
  }

  return {saveEntry, isPending, error, discardSheet};
}
