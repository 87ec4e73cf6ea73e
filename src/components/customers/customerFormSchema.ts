import {z} from 'zod/v3';
import {encodeAmount} from '../../domain/decimal';
import {
  customerNotesField,
  nameField,
  optionalPhoneField,
  optionalRateField,
} from '../../domain/fieldSchemas';
import {formatShortPhone, isPhoneFragment} from '../../domain/phone';
import {LANGUAGES} from '../../i18n/languages';
import type {CustomerFields} from '../../services/repositories/customerRepository';
import type {Language, PreferredChannel} from '../../types/entities';
import {mapOptional} from '../../utils/objects';

export const PREFERRED_CHANNELS = [
  'sms',
  'whatsapp',
  'push',
  'none',
] as const satisfies PreferredChannel[];

export const customerFormSchema = z
  .object({
    name: nameField,
    phone: optionalPhoneField,
    preferredChannel: z.enum(PREFERRED_CHANNELS),
    language: z.enum(LANGUAGES),
    notes: customerNotesField,
    rateMinor: optionalRateField,
  })
  .transform((fields): CustomerFields =>
    fields.phone === null ? {...fields, preferredChannel: 'none'} : fields,
  );

export type CustomerFormValues = z.input<typeof customerFormSchema>;

/** Puts `initialText` into the phone field if it is numeric, and otherwise into the name. */
export function getNewCustomerValues(
  initialText: string,
  language: Language,
): CustomerFormValues {
  const text = initialText.trim();
  const isPhone = isPhoneFragment(text);
  return {
    name: isPhone ? '' : text,
    phone: isPhone ? text : '',
    preferredChannel: 'sms',
    language,
    notes: '',
    rateMinor: '',
  };
}

export function getSavedCustomerValues(
  customer: CustomerFields,
): CustomerFormValues {
  return {
    name: customer.name,
    phone: mapOptional(customer.phone, formatShortPhone) ?? '',
    // A customer who is given a first phone number starts with SMS, as a new one does.
    preferredChannel:
      customer.phone === null ? 'sms' : customer.preferredChannel,
    language: customer.language,
    notes: customer.notes ?? '',
    rateMinor: mapOptional(customer.rateMinor, encodeAmount) ?? '',
  };
}
