import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {SWIPE_ACTION_WIDTH, SwipeList} from '../../components';
import {usePermissions} from '../../context/FacilityContext';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {
  listCustomers,
  type CustomerFilter,
} from '../../services/database/queries/customers';
import {CustomerListHeader} from './CustomerListHeader';
import {CustomerRow} from './CustomerRow';
import {CustomerSwipeActions} from './CustomerSwipeActions';

interface CustomerListProps extends Required<CustomerFilter> {
  emptyState: ReactElement | null;
}

export function CustomerList({
  searchText,
  sortOrder,
  emptyState,
}: CustomerListProps) {
  const navigation = useNavigation();
  const {canRecordPayments} = usePermissions();
  const query = usePagedQuery(
    ['customers', searchText, sortOrder],
    (reader, pageRequest) =>
      listCustomers(reader, {searchText, sortOrder}, pageRequest),
  );
  const customerCount = query.items?.length ?? 0;
  const hasHeader = customerCount > 0 && searchText.trim() === '';

  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', {customerId}),
    [navigation],
  );

  return (
    <SwipeList
      query={query}
      filterKey={`${sortOrder}:${searchText}`}
      actionsWidth={SWIPE_ACTION_WIDTH * (canRecordPayments ? 2 : 1)}
      hasCardGap={false}
      header={hasHeader ? <CustomerListHeader sortOrder={sortOrder} /> : null}
      emptyState={emptyState}
      renderRow={(customer, index) => (
        <CustomerRow
          customer={customer}
          isFirst={index === 0}
          isLast={index === customerCount - 1}
          onPress={openCustomer}
        />
      )}
      renderActions={(customer, closeRows) => (
        <CustomerSwipeActions customer={customer} onClose={closeRows} />
      )}
    />
  );
}
