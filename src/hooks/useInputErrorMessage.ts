import {useTranslation} from 'react-i18next';
import {getWeightReadings} from '../domain/numberParsing';
import {errors} from '../i18n/locales/en/errors';

function isErrorKey(message: string): message is keyof typeof errors {
  return Object.keys(errors).includes(message);
}

/** Translates a schema's `message` about `inputText`. A message that is not a key is returned as is. */
export function useInputErrorMessage(
  message: string | undefined,
  inputText = '',
): string | undefined {
  const {t} = useTranslation('errors');
  return message !== undefined && isErrorKey(message)
    ? t(message, getWeightReadings(inputText))
    : message;
}
