import type {InputError} from '../../../domain/inputErrors';
import type {WeightWarning} from '../../../domain/weights';
import type {AppErrorCode} from '../../../services/AppError';

export const errors = {
  network_unreachable: 'No connection. Check your internet and try again.',
  storage_failed:
    'Elakka could not use this phone’s storage. Free some space and try again.',

  invalid_request: 'Some details were not accepted. Check them and try again.',
  not_found: 'This could not be found. It may have been deleted.',
  forbidden: 'You are not allowed to do this. Ask the owner.',
  body_too_large: 'This is too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  service_unavailable:
    'The server is not available right now. Try again in a moment.',
  internal_error: 'Something went wrong on the server. Try again in a moment.',

  country_not_supported: 'We can’t send codes to numbers in this country.',
  sms_unavailable: 'The SMS could not be sent. Try again in a moment.',
  otp_incorrect: 'That code is not right. Check the SMS and try again.',
  otp_expired: 'That code has expired. Ask for a new one.',
  otp_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  not_invited: 'Ask your facility to invite you.',
  session_expired: 'Please sign in again. Your work is safe on this phone.',
  session_revoked: 'This phone was signed out. Sign in again to continue.',
  sign_in_required: 'Sign in again to open this facility.',
  member_removed:
    'You no longer have access to this facility. Ask the owner to invite you again.',
  member_exists: 'This number is already on your staff list.',
  last_owner: 'A facility needs at least one owner. Add another owner first.',

  epoch_changed:
    'The server was restored from a backup. Sync again to send your recent work.',
  invalid_payload:
    'Some details were not accepted. Discard this and enter it again.',
  parent_missing: 'Waiting for its lot or customer to sync first.',
  rate_unknown: 'Waiting for the owner’s phone to sync this drying rate.',
  row_purged: 'This record was deleted for good.',
  currency_locked:
    'The currency can’t change once there are charges or payments.',
  customer_anonymised:
    'This customer’s details were erased and can’t be changed.',
  customer_has_history:
    'This customer has lots or payments and can’t be deleted.',
  lot_has_ledger_entries: 'This lot has been charged and can’t be deleted.',
  weight_above_raw: 'The weight can’t be more than the raw weight.',
  raw_below_dry: 'The raw weight can’t be less than the dry weight.',
  stage_conflict:
    'This lot’s stage has already changed. Check the lot and try again.',
  entry_already_reversed: 'This entry has already been reversed.',
  payment_already_reviewed:
    'This payment has already been accepted or dismissed.',
  invalid_image: 'This photo could not be read. Take it again.',

  weightRequired: 'Enter the weight.',
  weightInvalid: 'Enter the weight as a number, such as 52.5.',
  weightAmbiguous:
    'Is that {{whole}} or {{decimal}}? Type it without the comma.',
  weightTooPrecise: 'Use at most 3 digits after the point.',
  weightNotPositive: 'The weight must be more than 0.',
  weightTooLarge: 'A lot can weigh at most 5,000 kg.',
  weightAboveRaw: 'The weight can’t be more than the raw weight.',
  rawBelowDry: 'The raw weight can’t be less than the dry weight.',
  weightUnusuallyLow:
    'This is less than a tenth of the raw weight. Check the scale.',
  weightUnusuallyHigh:
    'This is more than a third of the raw weight, which is high for dried cardamom. Check the scale.',
  amountRequired: 'Enter the amount.',
  amountInvalid: 'Enter the amount as a number, such as 600.50.',
  amountTooPrecise: 'Use at most 2 digits after the point.',
  amountNotPositive: 'The amount must be more than 0.',
  amountZero: 'The amount can’t be 0.',
  amountTooLarge: 'This amount is too large.',
  rateRequired: 'Enter the rate.',
  rateInvalid: 'Enter the rate as a number, such as 11.50.',
  rateTooPrecise: 'Use at most 2 digits after the point.',
  rateNotPositive: 'The rate must be more than 0.',
  rateTooLarge: 'The rate can be at most 10,000 per kg.',
  bagCountInvalid: 'Enter a whole number from 1 to 999.',
  phoneRequired: 'Enter the phone number.',
  phoneInvalid: 'This phone number doesn’t look right. Check the digits.',
  otpCodeInvalid: 'Enter all 6 digits of the code.',
  nameRequired: 'Enter a name.',
  placeRequired: 'Enter the town or village.',
  reasonRequired: 'Enter a reason.',
  customerRequired: 'Choose a customer.',
  labelTooLong: 'Use at most 20 characters.',
  nameTooLong: 'Use at most 80 characters.',
  shortTextTooLong: 'Use at most 200 characters.',
  longTextTooLong: 'Use at most 500 characters.',
  currencyInvalid: 'Enter a 3-letter currency code, such as INR.',
  upiIdInvalid: 'Enter a UPI ID such as name@bank.',
  templateVariableUnknown:
    'One of the words in { } is not a detail that Elakka can fill in.',
  serverAddressInvalid: 'Enter an address such as elakka.example.com.',
  serverAddressInsecure:
    'This address is not secure. Use one that starts with https://.',
} as const satisfies Record<AppErrorCode | InputError | WeightWarning, string>;
