import {useTranslation} from 'react-i18next';
import {
  DateRangePicker,
  DrawerHeader,
  OutboxBanner,
  QueryContent,
  Screen,
} from '../../components';
import {EarlierEntriesButton} from '../../components/customers/EarlierEntriesButton';
import {useFacility} from '../../context/FacilityContext';
import {useDateRange} from '../../hooks/useDateRange';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {usePrinting} from '../../hooks/usePrinting';
import {getCustomerBalance} from '../../services/database/queries/balances';
import {getStatement} from '../../services/database/queries/ledger';
import {StatementList} from './StatementList';
import {useOwnCustomerId} from './useOwnCustomerId';

export function MyStatementScreen() {
  const {t} = useTranslation(['portal', 'navigation']);
  const {timeZone} = useFacility();
  const {formatDateRange} = useFormatters();
  const {shareStatement} = usePrinting();
  const customerId = useOwnCustomerId();
  const dateRange = useDateRange('last30Days');
  const {range} = dateRange;
  const query = useLocalQuery(
    ['ownStatement', customerId, range, timeZone],
    async reader => ({
      statement: await getStatement(reader, customerId, range, timeZone),
      currentBalanceMinor: await getCustomerBalance(reader, customerId),
    }),
    {keepsPreviousData: true},
  );

  return (
    <Screen
      header={
        <DrawerHeader
          title={t('navigation:routes.MyStatement')}
          subtitle={formatDateRange(range)}
          actions={[
            {
              icon: 'share-variant-outline',
              label: t('statement.share'),
              onPress: () => shareStatement(customerId, range),
            },
          ]}>
          <DateRangePicker {...dateRange} />
        </DrawerHeader>
      }>
      <OutboxBanner />
      <QueryContent query={query}>
        {data => (
          <StatementList {...data}>
            <EarlierEntriesButton
              customerId={customerId}
              dateRange={dateRange}
            />
          </StatementList>
        )}
      </QueryContent>
    </Screen>
  );
}
