from fastapi import APIRouter

from app.core.field_types import Phone
from app.models.enums import Channel
from dev.server.fake_gateways import GatewayMode, RecordedMessage
from dev.server.gateway_hub import GatewayHub
from dev.server.logins import LOGINS, Login


def create_dev_router(hub: GatewayHub) -> APIRouter:
    """The query parameter `phone` limits a route to one recipient."""
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/logins")
    def list_logins() -> list[Login]:
        return LOGINS

    @router.get("/messages")
    def list_messages(phone: Phone | None = None) -> list[RecordedMessage]:
        return hub.list_messages(phone)

    @router.get("/gateways")
    def get_gateway_modes(phone: Phone | None = None) -> dict[Channel, GatewayMode]:
        return hub.get_modes(phone)

    @router.put("/gateways")
    def set_gateway_modes(
        modes: dict[Channel, GatewayMode], phone: Phone | None = None
    ) -> dict[Channel, GatewayMode]:
        hub.set_modes(modes, phone)
        return hub.get_modes(phone)

    return router
