import pytest

from app.gateways.factory import create_gateways
from app.notifications.channels import get_available_channels
from app.notifications.settings import NotificationSettings

KANNEL_SETTINGS = NotificationSettings(
    kannel_url="http://127.0.0.1:13013", kannel_username="elakka", kannel_password="password"
)


def test_real_gateways_need_kannel():
    with pytest.raises(ValueError, match="KANNEL_URL"):
        create_gateways(NotificationSettings())


def test_whatsapp_is_unavailable_without_its_settings():
    assert get_available_channels(create_gateways(KANNEL_SETTINGS)) == ["push", "sms"]


def test_real_sms_is_limited_to_india_by_default():
    assert create_gateways(KANNEL_SETTINGS).sms_phone_prefixes == ("+91",)


def test_incomplete_group_names_the_missing_settings():
    with pytest.raises(ValueError, match="SMTP_SENDER, OPERATOR_EMAIL must be set with SMTP_HOST"):
        NotificationSettings(smtp_host="127.0.0.1")
