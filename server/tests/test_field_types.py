import pytest
from pydantic import TypeAdapter

from app.core.field_types import Amount, RatePerKg, WeightKg


@pytest.mark.parametrize(
    ("field_type", "text", "expected"),
    [
        (WeightKg, "2.5E+2", "250.000"),
        (RatePerKg, "4", "4.00"),
        (Amount, "-1." + "0" * 100, "-1.00"),
    ],
)
def test_decimal_gets_the_places_of_its_type(field_type, text, expected):
    assert str(TypeAdapter(field_type).validate_python(text)) == expected
