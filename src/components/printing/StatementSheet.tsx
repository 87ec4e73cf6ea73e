import {useTranslation} from 'react-i18next';
import {useFacility} from '../../context/FacilityContext';
import {useModalQueue} from '../../context/ModalQueueContext';
import {formatCount, MISSING_VALUE} from '../../domain/numberFormatting';
import {useDateRange} from '../../hooks/useDateRange';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {usePrinting} from '../../hooks/usePrinting';
import {getStatement} from '../../services/database/queries/ledger';
import type {Customer, DateRange} from '../../types/entities';
import {Button} from '../controls/Button';
import {EarlierEntriesButton} from '../customers/EarlierEntriesButton';
import {DateRangePicker} from '../dates/DateRangePicker';
import {getBalanceColor} from '../display/AmountText';
import {ErrorNotice} from '../display/Notice';
import {Text} from '../display/Text';
import {SummaryRow} from '../lists/SummaryRow';
import {BottomSheet} from '../overlays/BottomSheet';
import type {OverlayProps} from '../overlays/SlidingModal';

function StatementSummary({
  customerId,
  range,
}: {
  customerId: string;
  range: DateRange;
}) {
  const {t} = useTranslation('printing');
  const {timeZone} = useFacility();
  const {formatAmount, formatDateRange} = useFormatters();
  const {data: statement, error} = useLocalQuery(
    ['statementSummary', customerId, range, timeZone],
    reader => getStatement(reader, customerId, range, timeZone),
    {keepsPreviousData: true},
  );

  return (
    <>
      <Text variant="heading">{formatDateRange(range)}</Text>
      <SummaryRow
        label={t('statementSheet.entryCount')}
        value={statement ? formatCount(statement.lines.length) : MISSING_VALUE}
      />
      <SummaryRow
        label={t('statement.openingBalance')}
        value={
          statement
            ? formatAmount(statement.openingBalanceMinor)
            : MISSING_VALUE
        }
      />
      <SummaryRow
        label={t('statement.closingBalance')}
        value={
          statement
            ? formatAmount(statement.closingBalanceMinor)
            : MISSING_VALUE
        }
        valueColor={statement && getBalanceColor(statement.closingBalanceMinor)}
      />
      <ErrorNotice error={error} />
    </>
  );
}

interface StatementSheetProps extends OverlayProps {
  customer: Pick<Customer, 'id' | 'name'>;
}

/** Chooses the dates of a customer's statement, then prints it or shares it as text. */
export function StatementSheet({
  customer,
  ...overlayProps
}: StatementSheetProps) {
  const {t} = useTranslation('printing');
  const {formatCustomerName} = useFormatters();
  const {printStatement, shareStatement} = usePrinting();
  const modalQueue = useModalQueue();
  const dateRange = useDateRange('last30Days');

  function closeAndSend(sendStatement: typeof printStatement) {
    overlayProps.onClose();
    modalQueue.runAfterDismissal(() =>
      sendStatement(customer.id, dateRange.range),
    );
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('statementSheet.title')}
      subtitle={formatCustomerName(customer.name)}
      actions={
        <>
          <Button
            variant="tonal"
            label={t('actions.shareAsText')}
            onPress={() => closeAndSend(shareStatement)}
          />
          <Button
            icon="printer-outline"
            label={t('actions.print')}
            onPress={() => closeAndSend(printStatement)}
          />
        </>
      }>
      <DateRangePicker {...dateRange} />
      <StatementSummary customerId={customer.id} range={dateRange.range} />
      <EarlierEntriesButton customerId={customer.id} dateRange={dateRange} />
    </BottomSheet>
  );
}
