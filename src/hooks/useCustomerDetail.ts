import {findCustomerDetail} from '../services/database/queries/customerDetail';
import {useLocalQuery} from './useLocalQuery';

export function useCustomerDetail(customerId: string) {
  return useLocalQuery(['customerDetail', customerId], reader =>
    findCustomerDetail(reader, customerId),
  );
}
