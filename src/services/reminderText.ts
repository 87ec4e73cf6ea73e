import {formatAmount} from '../domain/numberFormatting';
import {i18n} from '../i18n';
import type {Customer, Facility, MinorUnits} from '../types/entities';

/** Returns a request to pay `dueMinor`, in the customer's language. */
export function buildReminderText(
  customer: Pick<Customer, 'name' | 'language'>,
  facility: Pick<Facility, 'name' | 'currency' | 'upiId'>,
  dueMinor: MinorUnits,
): string {
  const t = i18n.getFixedT(customer.language, 'customers');
  const text = t('reminder.text', {
    name: customer.name,
    facility: facility.name,
    amount: formatAmount(dueMinor, facility.currency),
  });
  return facility.upiId === null
    ? text
    : `${text}\n${t('reminder.upiLine', {upiId: facility.upiId})}`;
}
