import {useTranslation} from 'react-i18next';
import {EmptyState, Notice, ScreenScrollView} from '../../components';
import {getCountOptions} from '../../domain/numberFormatting';
import {useFormatters} from '../../hooks/useFormatters';
import type {ImportResult} from '../../services/csv/importCustomers';

interface ImportSummaryProps {
  result: ImportResult;
  invalidRowCount: number;
}

export function ImportSummary({result, invalidRowCount}: ImportSummaryProps) {
  const {t} = useTranslation('csv');
  const {formatAmount} = useFormatters();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="people"
        title={t('import.doneTitle', getCountOptions(result.customerCount))}
        message={t('import.doneMessage', {
          amount: formatAmount(result.totalMinor),
        })}
      />
      {invalidRowCount > 0 && (
        <Notice
          tone="warning"
          message={t('import.skipped', getCountOptions(invalidRowCount))}
        />
      )}
    </ScreenScrollView>
  );
}
