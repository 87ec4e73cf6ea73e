import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  CardSegment,
  EmptyState,
  ErrorState,
  SkeletonState,
  SummaryRow,
  Tabs,
  useScreenListProps,
} from '../../components';
import {formatCount, formatRatio} from '../../domain/numberFormatting';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {
  listLedgerLines,
  type LedgerLine,
} from '../../services/database/queries/ledger';
import {makeStyles, RADII, SIZES} from '../../theme';
import type {Lot} from '../../types/entities';
import {DismissedPaymentHistory} from '../ledger/DismissedPayments';
import {LedgerRow} from '../ledger/LedgerRow';
import {useEntrySheets} from '../ledger/useEntrySheets';
import {CustomerLotRow} from './CustomerLotRow';
import {useCustomerLots} from './useCustomerLots';

type TabName = 'ledger' | 'lots';

/** The Ledger and Lots tabs as one virtualised list, which scrolls together with `children`. */
export function CustomerActivityList({
  detail,
  children,
}: PropsWithChildren<{detail: CustomerDetail}>) {
  const {customer, lotCount, usualRatioHundredths} = detail;
  const {t} = useTranslation('customers');
  const styles = useStyles();
  const listProps = useScreenListProps({hasCardGap: false});
  const refreshProps = usePullToRefresh();
  const [tabName, setTabName] = useState<TabName>('ledger');
  const ledgerQuery = usePagedQuery(
    ['ledgerLines', customer.id],
    (reader, pageRequest) => listLedgerLines(reader, customer.id, pageRequest),
  );
  const lotsQuery = useCustomerLots(customer.id);
  const {openEntry, entrySheets} = useEntrySheets(ledgerQuery.items);
  const query = tabName === 'ledger' ? ledgerQuery : lotsQuery;
  const items: (LedgerLine | Lot)[] = query.error ? [] : (query.items ?? []);

  function renderPlaceholder() {
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (!query.items) {
      return <SkeletonState cardCount={1} />;
    }
    return tabName === 'ledger' ? (
      <EmptyState
        isCompact
        illustration="ledger"
        title={t('detail.noEntriesTitle')}
        message={t('detail.noEntriesMessage')}
      />
    ) : (
      <EmptyState
        isCompact
        illustration="lots"
        title={t('detail.noLotsTitle')}
        message={t('detail.noLotsMessage')}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {children}
      <View style={styles.tabs}>
        <Tabs
          label={t('detail.sections')}
          choices={[
            {value: 'ledger', label: t('detail.ledgerTab')},
            {
              value: 'lots',
              label: t('detail.lotsTab', {lotCount: formatCount(lotCount)}),
            },
          ]}
          value={tabName}
          onChange={setTabName}
        />
        {tabName === 'lots' && usualRatioHundredths !== null && (
          <View style={styles.usualRatio}>
            <SummaryRow
              label={t('detail.usualRatio')}
              value={formatRatio(usualRatioHundredths)}
              valueColor="accent"
            />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <>
      <FlatList
        {...listProps}
        {...refreshProps}
        data={items}
        renderItem={({item, index}) => (
          <CardSegment isFirst={false} isLast={index === items.length - 1}>
            {'stage' in item ? (
              <CustomerLotRow lot={item} />
            ) : (
              <LedgerRow line={item} onPress={openEntry} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <CardSegment isFirst={false} isLast>
            {renderPlaceholder()}
          </CardSegment>
        }
        ListFooterComponent={
          tabName === 'ledger' ? (
            <DismissedPaymentHistory customerId={customer.id} />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
        onEndReached={query.loadNextPage}
      />
      {entrySheets}
    </>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  header: {gap: SIZES.cardGap},
  tabs: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
  },
  usualRatio: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.input,
  },
  footer: {paddingTop: SIZES.cardGap},
}));
