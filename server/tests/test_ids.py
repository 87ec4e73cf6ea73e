from datetime import UTC, datetime

from app.core.ids import format_uuid7


def test_uuid7_matches_the_example_in_rfc_9562():
    created_at = datetime(2022, 2, 22, 19, 22, 22, tzinfo=UTC)
    random_bits = 0xCC3 << 62 | 0x18C4DC0C0C07398F

    assert format_uuid7(created_at, random_bits) == "017f22e2-79b0-7cc3-98c4-dc0c0c07398f"
