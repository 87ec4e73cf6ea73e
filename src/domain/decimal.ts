import type {Grams, MinorUnits} from '../types/entities';

/** Divides two non-negative integers, rounding half up: 5 ÷ 2 is 3. */
export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((dividend * 2 + divisor) / (divisor * 2));
}

// The API's decimal strings have at most 12 digits, so the nearest double rounds back exactly.

export function decodeWeight(kilograms: string): Grams {
  return Math.round(Number(kilograms) * 1000);
}

export function decodeHundredths(decimal: string): number {
  return Math.round(Number(decimal) * 100);
}

export function encodeWeight(weightGrams: Grams): string {
  return (weightGrams / 1000).toFixed(3);
}

export function encodeAmount(amountMinor: MinorUnits): string {
  return (amountMinor / 100).toFixed(2);
}
