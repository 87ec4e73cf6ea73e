from app.gateways.inbox import InboxPushTransport
from app.gateways.kannel import KannelGateway
from app.gateways.protocols import Gateways
from app.gateways.whatsapp import WhatsAppCloudGateway
from app.notifications.settings import NotificationSettings


def create_sms_gateway(settings: NotificationSettings) -> KannelGateway:
    if not (settings.kannel_url and settings.kannel_username and settings.kannel_password):
        raise ValueError(
            "KANNEL_URL, KANNEL_USERNAME and KANNEL_PASSWORD must be set, "
            "because sign-in codes are sent by SMS"
        )
    return KannelGateway(
        base_url=str(settings.kannel_url),
        username=settings.kannel_username,
        password=settings.kannel_password.get_secret_value(),
    )


def create_whatsapp_gateway(settings: NotificationSettings) -> WhatsAppCloudGateway | None:
    if not (
        settings.whatsapp_url
        and settings.whatsapp_phone_number_id
        and settings.whatsapp_access_token
    ):
        return None
    return WhatsAppCloudGateway(
        base_url=str(settings.whatsapp_url),
        api_version=settings.whatsapp_api_version,
        phone_number_id=settings.whatsapp_phone_number_id,
        access_token=settings.whatsapp_access_token.get_secret_value(),
    )


def create_gateways(settings: NotificationSettings) -> Gateways:
    """Build the real gateways. Raises `ValueError` if Kannel is not configured."""
    return Gateways(
        sms=create_sms_gateway(settings),
        whatsapp=create_whatsapp_gateway(settings),
        push=InboxPushTransport(),
        sms_phone_prefixes=settings.allowed_phone_prefixes,
    )
