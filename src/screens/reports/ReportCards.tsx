import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {ScreenScrollView, Text} from '../../components';
import {formatWeight} from '../../domain/numberFormatting';
import {useFormatters} from '../../hooks/useFormatters';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {Report} from '../../services/database/queries/report';
import {makeStyles} from '../../theme';
import {LotChartCard} from './LotChartCard';
import {BalanceCard, MoneySummaryCard} from './MoneyCards';
import {RankingCard} from './RankingCard';
import {ThroughputCard} from './ThroughputCard';

export function ReportCards({report}: {report: Report}) {
  const {t} = useTranslation(['reports', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const {formatAmount, formatCustomerName} = useFormatters();
  const {startDate, endDate} = report.range;

  return (
    <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
      <ThroughputCard report={report} />
      <LotChartCard key={`${startDate}/${endDate}`} report={report} />
      <MoneySummaryCard report={report} />
      <RankingCard
        title={t('topCustomers')}
        items={report.topCustomers.map(
          ({customerId, customerName, rawGrams}) => ({
            id: customerId,
            label: formatCustomerName(customerName),
            value: rawGrams,
            valueText: formatWeight(rawGrams),
            unit: t('common:units.kg'),
            onPress: () => navigation.navigate('CustomerDetail', {customerId}),
          }),
        )}
      />
      <RankingCard
        title={t('paymentsByMethod')}
        items={report.paymentsByMethod.map(({method, paymentsMinor}) => ({
          id: method,
          label: t(`common:methods.${method}`),
          value: paymentsMinor,
          valueText: formatAmount(paymentsMinor),
        }))}
      />
      <RankingCard
        title={t('paymentsByMember')}
        items={report.paymentsByMember.map(
          ({memberId, memberName, paymentsMinor}) => ({
            id: memberId,
            label: memberName || t('unknownMember'),
            value: paymentsMinor,
            valueText: formatAmount(paymentsMinor),
          }),
        )}
      />
      <BalanceCard report={report} />
      <Text variant="small" color="secondaryText" style={styles.footnote}>
        {t('footnote')}
      </Text>
    </ScreenScrollView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  footnote: {paddingHorizontal: spacing.xs},
}));
