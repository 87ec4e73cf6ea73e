import {Divider} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {Card, StatRow, StatTile, SummaryRow} from '../../components';
import {formatCount} from '../../domain/numberFormatting';
import {useFormatters} from '../../hooks/useFormatters';
import type {Report} from '../../services/database/queries/report';

export function MoneySummaryCard({report}: {report: Report}) {
  const {t} = useTranslation('reports');
  const {formatAmount} = useFormatters();
  return (
    <Card>
      <SummaryRow
        label={t('money.charges')}
        labelColor="text"
        value={formatAmount(report.chargesMinor)}
      />
      <Divider />
      <SummaryRow
        label={t('money.payments')}
        labelColor="text"
        value={formatAmount(report.paymentsMinor)}
        valueColor={report.paymentsMinor > 0 ? 'success' : 'text'}
      />
      <Divider />
      <SummaryRow
        label={t('money.outstanding')}
        labelColor="text"
        value={formatAmount(report.outstandingMinor)}
        valueColor={report.outstandingMinor > 0 ? 'error' : 'text'}
      />
    </Card>
  );
}

/** Reconciles the opening balance with the closing one, and splits that into debt and credit. */
export function BalanceCard({report}: {report: Report}) {
  const {t} = useTranslation('reports');
  const {formatAmount, formatSignedAmount} = useFormatters();
  return (
    <Card title={t('money.balanceTitle')}>
      <SummaryRow
        label={t('money.opening')}
        value={formatAmount(report.openingBalanceMinor)}
      />
      <SummaryRow
        label={t('money.charges')}
        value={formatSignedAmount(report.chargesMinor)}
      />
      <SummaryRow
        label={t('money.adjustments')}
        value={formatSignedAmount(report.adjustmentsMinor)}
      />
      <SummaryRow
        label={t('money.payments')}
        value={formatSignedAmount(-report.paymentsMinor)}
      />
      <Divider />
      <SummaryRow
        label={t('money.closing')}
        labelColor="text"
        value={formatAmount(report.closingBalanceMinor)}
      />
      <StatRow>
        <StatTile
          variant="heading"
          label={t('money.owing', {
            customerCount: formatCount(report.owingCustomerCount),
          })}
          value={formatAmount(report.outstandingMinor)}
          color={report.outstandingMinor > 0 ? 'error' : 'text'}
        />
        <StatTile
          variant="heading"
          label={t('money.credit', {
            customerCount: formatCount(report.creditCustomerCount),
          })}
          value={formatAmount(report.creditMinor)}
          color={report.creditMinor > 0 ? 'success' : 'text'}
        />
      </StatRow>
    </Card>
  );
}
