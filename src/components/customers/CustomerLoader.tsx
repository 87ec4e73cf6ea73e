import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {NestedHeader} from '../layout/Headers';
import {Screen} from '../layout/Screen';
import {RecordDeletedState} from '../states/ProblemStates';
import {QueryContent} from '../states/QueryContent';

interface CustomerLoaderProps {
  customerId: string;
  children(detail: CustomerDetail): ReactNode;
}

/** Renders a pushed screen about one customer, or its loading, error or deleted state. */
export function CustomerLoader({customerId, children}: CustomerLoaderProps) {
  const {t} = useTranslation('customers');
  const query = useCustomerDetail(customerId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<NestedHeader title={t('detail.title')} />}>
      <QueryContent query={query}>
        {() => <RecordDeletedState title={t('detail.deleted')} />}
      </QueryContent>
    </Screen>
  );
}
