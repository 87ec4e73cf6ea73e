import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../services/AppError';

/** Returns a function that translates a service's failure. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation('errors');
  return useCallback(error => t(getErrorCode(error)), [t]);
}
