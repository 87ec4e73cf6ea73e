import type {Customer, Facility, MinorUnits} from '../types/entities';

/** Returns the rate per kilogram for a lot of `customer` that enters Dried now. */
export function getEffectiveRate(
  facility: Pick<Facility, 'rateMinor'>,
  customer: Pick<Customer, 'rateMinor'> | null,
): MinorUnits {
  return customer?.rateMinor ?? facility.rateMinor;
}
