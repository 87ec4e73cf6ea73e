import {usePagedQuery} from '../../hooks/usePagedQuery';
import {listLots} from '../../services/database/queries/lots';

export function useCustomerLots(customerId: string) {
  return usePagedQuery(['customerLots', customerId], (reader, pageRequest) =>
    listLots(reader, {customerId}, pageRequest),
  );
}
