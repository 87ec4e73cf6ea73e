import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar, BalanceText, CardSegment, ListRow} from '../../components';
import {formatShortPhone} from '../../domain/phone';
import {useFormatters} from '../../hooks/useFormatters';
import type {CustomerListItem} from '../../services/database/queries/customers';

interface CustomerRowProps {
  customer: CustomerListItem;
  isFirst: boolean;
  isLast: boolean;
  onPress(customerId: string): void;
}

export const CustomerRow = memo(
  ({customer, isFirst, isLast, onPress}: CustomerRowProps) => {
    const {t} = useTranslation('customers');
    const {formatCustomerName, formatDay} = useFormatters();
    const phoneText =
      customer.phone === null ? t('noPhone') : formatShortPhone(customer.phone);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={formatCustomerName(customer.name)}
          subtitle={
            customer.oldestDebtAt
              ? t('list.oldestDebt', {date: formatDay(customer.oldestDebtAt)})
              : phoneText
          }
          leading={<Avatar name={customer.name} />}
          trailing={<BalanceText balanceMinor={customer.balanceMinor} />}
          onPress={() => onPress(customer.id)}
        />
      </CardSegment>
    );
  },
);
