import {CustomerDetailScreen} from '../../screens/customers/CustomerDetailScreen';
import {CustomersScreen} from '../../screens/customers/CustomersScreen';
import {AdjustmentScreen} from '../../screens/ledger/AdjustmentScreen';
import {PaymentScreen} from '../../screens/ledger/PaymentScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderCustomerRoutes(role: Role) {
  if (role === 'customer') {
    return null;
  }
  return (
    <>
      <Stack.Screen name="Customers" component={CustomersScreen} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
      {role === 'owner' && (
        <Stack.Screen name="Adjustment" component={AdjustmentScreen} />
      )}
    </>
  );
}
