from decimal import Decimal

from app.models.customer import Customer
from app.models.facility import Facility


def get_effective_rate(facility: Facility, customer: Customer) -> Decimal:
    return customer.rate_per_kg or facility.rate_per_kg


def get_issued_rates(facility: Facility) -> set[Decimal]:
    return {facility.rate_per_kg, *map(Decimal, facility.issued_rates)}


def record_issued_rate(facility: Facility, rate_per_kg: Decimal | None) -> None:
    """Call it before `rate_per_kg` replaces the facility's rate, so that both are recorded."""
    if rate_per_kg is not None:
        facility.issued_rates = sorted(map(str, get_issued_rates(facility) | {rate_per_kg}))


def select_charge_rate(
    facility: Facility, customer: Customer, device_rate: Decimal | None
) -> Decimal:
    """Keep the rate that an offline device showed, if it was the customer's previous rate."""
    previous_rates = {customer.previous_rate_per_kg}
    if customer.rate_per_kg is None:
        previous_rates.add(facility.previous_rate_per_kg)
    if device_rate is not None and device_rate in previous_rates:
        return device_rate
    return get_effective_rate(facility, customer)
