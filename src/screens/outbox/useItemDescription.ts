import {useTranslation} from 'react-i18next';
import {decodeHundredths, decodeWeight} from '../../domain/decimal';
import {useFormatters, type Formatters} from '../../hooks/useFormatters';
import type {UnsyncedItem} from '../../services/outbox/outboxQueries';
import type {Mutation} from '../../types/outbox';
import {joinDetails} from '../../utils/joinDetails';
import {CHANGE_ICONS, getChangeKind} from './changeKinds';

/** Returns the weight or the amount that `mutation` records, if any. */
function formatQuantity(
  {table, payload}: Mutation,
  {formatAmount, formatKilograms}: Formatters,
) {
  switch (table) {
    case 'lots':
      return payload.rawKg && formatKilograms(decodeWeight(payload.rawKg));
    case 'stageEvents':
      return (
        payload.weightKg && formatKilograms(decodeWeight(payload.weightKg))
      );
    case 'ledgerEntries': {
      const amountMinor = decodeHundredths(payload.amount);
      return formatAmount(
        payload.kind === 'payment' ? Math.abs(amountMinor) : amountMinor,
      );
    }
    default:
      return null;
  }
}

/** Names an outbox item in the user's words, as "Payment · ₹600.00" for "Ravi T. · 5 min ago". */
export function useItemDescription({item, lot, customer}: UnsyncedItem) {
  const {t} = useTranslation(['outbox', 'common']);
  const formatters = useFormatters();
  const kind = getChangeKind(item);
  const stage =
    item.table === 'stageEvents'
      ? t(`common:stages.${item.payload.stage}`)
      : '';
  return {
    icon: CHANGE_ICONS[kind],
    title: joinDetails(
      t(`changes.${kind}`, {stage}),
      formatQuantity(item, formatters),
    ),
    subtitle: joinDetails(
      lot?.code,
      customer && formatters.formatCustomerName(customer.name),
      formatters.formatRelativeTime(item.createdAt),
    ),
  };
}
