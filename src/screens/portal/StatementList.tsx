import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  BalanceText,
  CardSegment,
  EmptyState,
  getBalanceStatus,
  ListRow,
  useScreenListProps,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {Statement} from '../../services/database/queries/ledger';
import {makeStyles, SIZES} from '../../theme';
import type {LocalDate, MinorUnits} from '../../types/entities';
import {LedgerRow} from '../ledger/LedgerRow';
import {useEntrySheets} from '../ledger/useEntrySheets';
import {MyBalanceCard} from './MyBalanceCard';

interface BalanceRowProps {
  title: string;
  date: LocalDate;
  balanceMinor: MinorUnits;
}

function BalanceRow({title, date, balanceMinor}: BalanceRowProps) {
  const {t} = useTranslation('portal');
  const {formatDay} = useFormatters();
  return (
    <View role="group" accessible>
      <ListRow
        title={title}
        subtitle={formatDay(date)}
        trailing={
          <BalanceText
            balanceMinor={balanceMinor}
            label={t(`statement.balance.${getBalanceStatus(balanceMinor)}`)}
          />
        }
      />
    </View>
  );
}

interface StatementListProps extends PropsWithChildren {
  statement: Statement;
  currentBalanceMinor: MinorUnits;
}

/** Renders `children` above the balance brought forward. */
export function StatementList({
  statement,
  currentBalanceMinor,
  children,
}: StatementListProps) {
  const {range, lines, openingBalanceMinor, closingBalanceMinor} = statement;
  const {t} = useTranslation(['portal', 'printing']);
  const styles = useStyles();
  const listProps = useScreenListProps({hasCardGap: false});
  const refreshProps = usePullToRefresh();
  const {openEntry, entrySheets} = useEntrySheets(lines);
  return (
    <>
      <FlatList
        {...listProps}
        {...refreshProps}
        data={lines}
        renderItem={({item}) => (
          <CardSegment isFirst={false} isLast={false}>
            <LedgerRow line={item} onPress={openEntry} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <MyBalanceCard balanceMinor={currentBalanceMinor} />
            {children}
            <CardSegment isFirst isLast={false}>
              <BalanceRow
                title={t('printing:statement.openingBalance')}
                date={range.startDate}
                balanceMinor={openingBalanceMinor}
              />
            </CardSegment>
          </View>
        }
        ListEmptyComponent={
          <CardSegment isFirst={false} isLast={false}>
            <EmptyState
              isCompact
              illustration="ledger"
              title={t('printing:statement.noEntries')}
              message={t('statement.emptyMessage')}
            />
          </CardSegment>
        }
        ListFooterComponent={
          <CardSegment isFirst={false} isLast>
            <BalanceRow
              title={t('printing:statement.closingBalance')}
              date={range.endDate}
              balanceMinor={closingBalanceMinor}
            />
          </CardSegment>
        }
      />
      {entrySheets}
    </>
  );
}

const useStyles = makeStyles({header: {gap: SIZES.cardGap}});
