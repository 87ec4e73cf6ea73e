import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChoiceSheet,
  DrawerHeader,
  EmptyState,
  FloatingButton,
  NoResultsState,
  OptionsSheet,
  OutboxBanner,
  Screen,
  SearchField,
  useSheet,
} from '../../components';
import {CustomerFormSheet} from '../../components/customers/CustomerFormSheet';
import {useFacility, usePermissions} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {
  hasCustomers,
  type CustomerSortOrder,
} from '../../services/database/queries/customers';
import type {ScreenProps} from '../../types/navigation';
import {CustomerList} from './CustomerList';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>) {
  const {t} = useTranslation(['customers', 'common', 'navigation']);
  const facility = useFacility();
  const {isOwner} = usePermissions();
  const showToast = useToast();
  const formSheet = useSheet();
  const sortSheet = useSheet();
  const optionsSheet = useSheet();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState<CustomerSortOrder>('name');
  const isEmpty = useLocalQuery(['hasCustomers'], hasCustomers).data === false;
  const isSearching = searchText.trim() !== '';

  function openImport() {
    navigation.navigate('CustomerImport');
  }

  function confirmNewCustomer(customerId: string) {
    setSearchText('');
    showToast(t('list.added'), {
      action: {
        label: t('list.open'),
        onPress: () => navigation.navigate('CustomerDetail', {customerId}),
      },
    });
  }

  function renderEmptyState() {
    if (!isEmpty) {
      return isSearching ? <NoResultsState searchText={searchText} /> : null;
    }
    return (
      <EmptyState
        illustration="people"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={
          isOwner
            ? {
                variant: 'text',
                icon: 'file-import-outline',
                label: t('list.import'),
                onPress: openImport,
              }
            : undefined
        }
      />
    );
  }

  return (
    <Screen
      header={
        <DrawerHeader
          title={t('navigation:routes.Customers')}
          subtitle={facility.name}
          actions={[
            !isEmpty && {
              icon: 'sort',
              label: t('sort.title'),
              onPress: sortSheet.open,
            },
            isOwner && {
              icon: 'dots-vertical',
              label: t('common:actions.moreOptions'),
              onPress: optionsSheet.open,
            },
          ]}>
          {(!isEmpty || isSearching) && (
            <SearchField
              label={t('list.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </DrawerHeader>
      }
      floatingButton={
        <FloatingButton
          icon="account-plus"
          label={t('list.add')}
          onPress={formSheet.open}
        />
      }>
      <OutboxBanner />
      <CustomerList
        searchText={searchText}
        sortOrder={sortOrder}
        emptyState={renderEmptyState()}
      />
      <CustomerFormSheet
        {...formSheet.props}
        initialText={searchText}
        onSaved={confirmNewCustomer}
      />
      <ChoiceSheet
        {...sortSheet.props}
        label={t('sort.title')}
        choices={[
          {
            value: 'name',
            label: t('sort.name'),
            icon: 'sort-alphabetical-ascending',
          },
          {value: 'amount', label: t('sort.amount'), icon: 'cash-multiple'},
          {
            value: 'oldestDebt',
            label: t('sort.oldestDebt'),
            icon: 'calendar-clock-outline',
          },
        ]}
        value={sortOrder}
        onChange={setSortOrder}
      />
      <OptionsSheet
        {...optionsSheet.props}
        title={t('navigation:routes.Customers')}
        options={[
          {
            label: t('list.import'),
            description: t('list.importHint'),
            icon: 'file-import-outline',
            onPress: openImport,
          },
        ]}
      />
    </Screen>
  );
}
