import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {BalanceText, CardSegment, Span} from '../../components';
import {CustomerAmountRow} from '../../components/customers/CustomerAmountRow';
import {useFacility} from '../../context/FacilityContext';
import {countDays, getLocalDate} from '../../domain/dates';
import {formatShortPhone} from '../../domain/phone';
import {useToday} from '../../hooks/useToday';
import type {CustomerListItem} from '../../services/database/queries/customers';
import type {Timestamp} from '../../types/entities';

function DebtAge({debtAt}: {debtAt: Timestamp}) {
  const {t} = useTranslation('customers');
  const startDate = getLocalDate(debtAt, useFacility().timeZone);
  const endDate = useToday();
  const elapsedDayCount = Math.max(countDays({startDate, endDate}) - 1, 0);
  return <Span>{t('list.debtAge', {count: elapsedDayCount})}</Span>;
}

interface CustomerRowProps {
  customer: CustomerListItem;
  isFirst: boolean;
  isLast: boolean;
  onPress(customerId: string): void;
}

export const CustomerRow = memo(
  ({customer, isFirst, isLast, onPress}: CustomerRowProps) => {
    const {t} = useTranslation('customers');
    const phoneText =
      customer.phone === null ? t('noPhone') : formatShortPhone(customer.phone);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <CustomerAmountRow
          name={customer.name}
          subtitle={
            customer.oldestDebtAt ? (
              <DebtAge debtAt={customer.oldestDebtAt} />
            ) : (
              phoneText
            )
          }
          trailing={<BalanceText balanceMinor={customer.balanceMinor} />}
          onPress={() => onPress(customer.id)}
        />
      </CardSegment>
    );
  },
);
