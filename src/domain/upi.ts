import type {Facility, MinorUnits} from '../types/entities';
import {encodeAmount} from './decimal';

export const UPI_ID_PATTERN = /^[A-Za-z0-9._-]{2,64}@[A-Za-z0-9.]{2,32}$/;

/** Returns the content of a payment QR code. Null without a UPI id, rupees or an amount due. */
export function buildUpiUri(
  {name, upiId, currency}: Pick<Facility, 'name' | 'upiId' | 'currency'>,
  amountMinor: MinorUnits,
): string | null {
  if (upiId === null || currency !== 'INR' || amountMinor <= 0) {
    return null;
  }
  // `UPI_ID_PATTERN` admits only characters that a URI's query takes unescaped.
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(name)}&am=${encodeAmount(amountMinor)}&cu=INR`;
}
