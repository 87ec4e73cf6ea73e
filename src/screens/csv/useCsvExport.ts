import {useTranslation} from 'react-i18next';
import {useAppearance} from '../../context/AppearanceContext';
import {useFacility} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {createExportFile, type ExportKind} from '../../services/csv/exportFile';
import type {DateRange} from '../../types/entities';
import {useShareCsvFile} from './useShareCsvFile';

/** Returns the mutation that builds a CSV file for `range` and shares it. */
export function useCsvExport(range: DateRange) {
  const {t} = useTranslation('csv');
  const {currency, timeZone} = useFacility();
  const {language} = useAppearance();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const shareFile = useShareCsvFile();
  return useWriteMutation(
    ({database}, kind: ExportKind) =>
      createExportFile(database, {kind, range, currency, timeZone, language}),
    {
      onSuccess: file =>
        file ? shareFile(file) : showToast(t('export.empty')),
      onError: showErrorToast,
    },
  );
}
