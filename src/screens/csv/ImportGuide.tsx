import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  RowGroup,
  ScreenScrollView,
  SettingsRow,
  type IconName,
} from '../../components';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {CsvFileError} from '../../services/csv/CsvFileError';
import {
  CUSTOMER_COLUMNS,
  STANDARD_HEADINGS,
  type CustomerColumn,
} from '../../services/csv/customerColumns';
import {createSampleFile} from '../../services/csv/sampleFile';
import {useShareCsvFile} from './useShareCsvFile';

const COLUMN_ICONS: Record<CustomerColumn, IconName> = {
  name: 'account-outline',
  phone: 'phone-outline',
  balance: 'cash',
  notes: 'note-text-outline',
};

/** Explains the file format, under the cause of `error` if a file was refused. */
export function ImportGuide({error}: {error: Error | null}) {
  const {t} = useTranslation('csv');
  const getErrorMessage = useErrorMessage();
  const shareFile = useShareCsvFile();

  function getMessage(): string {
    if (error instanceof CsvFileError) {
      return t(`fileErrors.${error.errorCode}`, {value: error.errorValue});
    }
    return error ? getErrorMessage(error) : t('import.introMessage');
  }

  return (
    <ScreenScrollView>
      <EmptyState
        isCompact
        illustration={error ? 'warning' : 'people'}
        title={t(error ? 'import.fileErrorTitle' : 'import.introTitle')}
        message={getMessage()}
        action={{
          variant: 'text',
          icon: 'share-variant-outline',
          label: t('import.shareSample'),
          onPress: () => shareFile(createSampleFile()),
        }}
      />
      <RowGroup title={t('import.columnsTitle')} footnote={t('import.limits')}>
        {CUSTOMER_COLUMNS.map(column => (
          <SettingsRow
            key={column}
            icon={COLUMN_ICONS[column]}
            title={STANDARD_HEADINGS[column]}
            value={t(`import.columnHints.${column}`)}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}
