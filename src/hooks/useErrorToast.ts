import {useCallback} from 'react';
import {useToast} from '../context/ToastContext';
import {useErrorMessage} from './useErrorMessage';

/** Returns a function that reports a service's failure where no form can show it. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast(getErrorMessage(error), {isError: true}),
    [showToast, getErrorMessage],
  );
}
