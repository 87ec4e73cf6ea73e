import pytest

from tests.fixtures.sync_items import build_edit, build_payment


def test_settings_reach_other_devices(owner_device, staff_device, facility):
    fields = {
        "channels": {"whatsapp": True, "sms": False, "push": True},
        "templates": {"ready": "{name}, lot {code} is ready"},
        "timeZone": "Asia/Colombo",
        "upiId": "dryers@okbank",
    }

    owner_device.apply_items(build_edit("facilities", facility.id, **fields))

    assert staff_device.pull_row("facilities", facility.id).items() >= fields.items()


@pytest.mark.parametrize(
    "fields",
    [{"templates": {"ready": "You owe {balance}"}}, {"timeZone": "Idukki"}, {"ratePerKg": "0"}],
)
def test_invalid_setting_is_rejected(owner_device, facility, fields):
    edit = build_edit("facilities", facility.id, **fields)

    assert owner_device.push_item(edit) == ("rejected", "invalid_payload")


def test_currency_can_change_before_the_first_entry(owner_device, facility):
    owner_device.apply_items(build_edit("facilities", facility.id, currency="LKR"))

    assert owner_device.pull_values("facilities", "currency") == ["LKR"]


@pytest.mark.parametrize(("currency", "error_code"), [("LKR", "currency_locked"), ("INR", None)])
def test_first_entry_locks_the_currency(owner_device, facility, customer_id, currency, error_code):
    _, result = owner_device.push_items(
        build_payment(customer_id), build_edit("facilities", facility.id, currency=currency)
    )

    assert result["errorCode"] == error_code
