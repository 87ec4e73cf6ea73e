import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useToast} from '../../context/ToastContext';
import type {CsvFile} from '../../services/csv/csvText';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShareCsvFile(): (file: CsvFile) => void {
  const {t} = useTranslation('csv');
  const {externalApps} = usePlatform();
  const showToast = useToast();
  return ({fileName, text}) => {
    externalApps
      .shareCsvFile(fileName, text)
      .catch(() => showToast(t('shareFailed'), {isError: true}));
  };
}
