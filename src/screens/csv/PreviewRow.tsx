import {useTranslation} from 'react-i18next';
import {BalanceText, IconBadge, ListRow} from '../../components';
import {CustomerAmountRow} from '../../components/customers/CustomerAmountRow';
import {formatShortPhone} from '../../domain/phone';
import type {CustomerRow} from '../../services/csv/customerRows';
import {joinDetails} from '../../utils/joinDetails';

const MAX_QUOTED_LENGTH = 40;

export function PreviewRow({row}: {row: CustomerRow}) {
  const {t} = useTranslation('csv');
  if (row.errorCode) {
    const rowLabel = t('import.row', {rowNumber: row.rowNumber});
    return (
      <ListRow
        title={joinDetails(rowLabel, row.name)}
        subtitle={t(`rowErrors.${row.errorCode}`, {
          value: row.errorValue?.slice(0, MAX_QUOTED_LENGTH) ?? '',
        })}
        leading={<IconBadge name="alert-circle-outline" tone="error" />}
      />
    );
  }
  return (
    <CustomerAmountRow
      name={row.name}
      subtitle={row.phone ? formatShortPhone(row.phone) : t('import.noPhone')}
      trailing={<BalanceText balanceMinor={row.balanceMinor} />}
    />
  );
}
