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
  return (
    <ScreenScrollView>
      {error ? (
        <EmptyState
          isCompact
          illustration="warning"
          title={t('import.fileErrorTitle')}
          message={
            error instanceof CsvFileError
              ? t(`fileErrors.${error.errorCode}`, {value: error.errorValue})
              : getErrorMessage(error)
          }
        />
      ) : (
        <EmptyState
          isCompact
          illustration="people"
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      )}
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
