import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SectionTitle, StatRow, StatTile} from '../../components';
import {usePermissions} from '../../context/FacilityContext';
import {formatCount} from '../../domain/numberFormatting';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {getBalanceTotals} from '../../services/database/queries/balances';
import type {CustomerSortOrder} from '../../services/database/queries/customers';
import {makeStyles, SIZES} from '../../theme';
import {DismissalCards} from '../ledger/DismissedPayments';
import {PendingPaymentsNotice} from '../ledger/PendingPaymentsNotice';

function BalanceTotalsCard() {
  const {t} = useTranslation('customers');
  const styles = useStyles();
  const {formatAmount} = useFormatters();
  const totals = useLocalQuery(['balanceTotals'], reader =>
    getBalanceTotals(reader),
  ).data;
  return (
    <Card style={styles.totals}>
      <StatRow>
        <StatTile
          label={t('list.outstandingTotal', {
            customerCount: formatCount(totals?.owingCustomerCount ?? 0),
          })}
          value={totals ? formatAmount(totals.outstandingMinor) : null}
          color={totals?.outstandingMinor ? 'error' : 'secondaryText'}
        />
        <StatTile
          label={t('list.creditTotal', {
            customerCount: formatCount(totals?.creditCustomerCount ?? 0),
          })}
          value={totals ? formatAmount(totals.creditMinor) : null}
          color={totals?.creditMinor ? 'success' : 'secondaryText'}
        />
      </StatRow>
    </Card>
  );
}

export function CustomerListHeader({
  sortOrder,
}: {
  sortOrder: CustomerSortOrder;
}) {
  const {t} = useTranslation('customers');
  const styles = useStyles();
  const {isOwner} = usePermissions();
  return (
    <View style={styles.header}>
      <DismissalCards />
      <PendingPaymentsNotice />
      {isOwner && <BalanceTotalsCard />}
      {/* Rendered even when empty, so that a gap follows the last card only if there is one. */}
      <View style={sortOrder !== 'name' && styles.sortTitle}>
        {sortOrder !== 'name' && (
          <SectionTitle>{t(`sort.${sortOrder}`)}</SectionTitle>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  header: {gap: SIZES.cardGap},
  totals: {paddingHorizontal: spacing.md, paddingVertical: spacing.md},
  sortTitle: {paddingBottom: spacing.sm},
}));
