import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import type {MinorUnits} from '../../types/entities';
import {useWarningGuard} from '../forms/useWarningGuard';

/** A payment above this multiple of the debt probably has an extra digit. */
const MAX_USUAL_DEBT_MULTIPLE = 2;

/** `useWarningGuard` for a payment towards `dueMinor`. */
export function usePaymentGuard(dueMinor: MinorUnits) {
  const {t} = useTranslation('ledger');
  const {formatAmount} = useFormatters();
  const {guardSave, warningSheet} = useWarningGuard();

  function findWarning(amountMinor: MinorUnits) {
    // Without a debt, a payment is an advance of any size.
    if (dueMinor <= 0 || amountMinor <= dueMinor * MAX_USUAL_DEBT_MULTIPLE) {
      return null;
    }
    return {
      title: t('payment.excessTitle', {amount: formatAmount(amountMinor)}),
      message: t('payment.excessMessage', {due: formatAmount(dueMinor)}),
    };
  }

  function guardPayment(amountMinor: MinorUnits, save: () => void) {
    guardSave(findWarning(amountMinor), save);
  }

  return {guardPayment, warningSheet};
}
