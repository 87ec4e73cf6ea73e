import {useTranslation} from 'react-i18next';
import {Avatar, BalanceText, IconBadge, ListRow} from '../../components';
import {formatShortPhone} from '../../domain/phone';
import type {CustomerRow} from '../../services/csv/customerRows';

const MAX_QUOTED_LENGTH = 40;

export function PreviewRow({row}: {row: CustomerRow}) {
  const {t} = useTranslation('csv');
  if (row.errorCode) {
    const rowLabel = t('import.row', {rowNumber: row.rowNumber});
    return (
      <ListRow
        title={row.name ? `${rowLabel} · ${row.name}` : rowLabel}
        titleLineCount={1}
        subtitle={t(`rowErrors.${row.errorCode}`, {
          value: row.errorValue?.slice(0, MAX_QUOTED_LENGTH) ?? '',
        })}
        leading={<IconBadge name="alert-circle-outline" tone="error" />}
      />
    );
  }
  return (
    <ListRow
      title={row.name}
      subtitle={row.phone ? formatShortPhone(row.phone) : t('import.noPhone')}
      leading={<Avatar name={row.name} />}
      trailing={<BalanceText balanceMinor={row.balanceMinor} />}
    />
  );
}
