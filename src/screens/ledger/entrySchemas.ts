import {z} from 'zod/v3';
import {
  adjustmentAmountField,
  noteField,
  paymentAmountField,
  paymentMethodField,
  reasonField,
} from '../../domain/fieldSchemas';
import {parseAmount} from '../../domain/numberParsing';
import type {MinorUnits} from '../../types/entities';

const entryFields = {date: z.string().date(), note: noteField};

export type AdjustmentDirection = 'reduce' | 'add';

export const paymentSchema = z.object({
  ...entryFields,
  amountMinor: paymentAmountField,
  method: paymentMethodField,
});

export const adjustmentSchema = z.object({
  ...entryFields,
  amountMinor: adjustmentAmountField,
  reason: reasonField,
});

export const voidSchema = z.object({reason: reasonField});

/** Returns the direction given by a sign in `amountText`, or null if it has none. */
export function getTypedDirection(
  amountText: string,
): AdjustmentDirection | null {
  const {value: amountMinor} = parseAmount(amountText);
  if (amountMinor === undefined) {
    return null;
  }
  if (amountMinor < 0) {
    return 'reduce';
  }
  return amountText.includes('+') ? 'add' : null;
}

export function applyDirection(
  amountMinor: MinorUnits,
  direction: AdjustmentDirection,
): MinorUnits {
  return direction === 'reduce'
    ? -Math.abs(amountMinor)
    : Math.abs(amountMinor);
}
