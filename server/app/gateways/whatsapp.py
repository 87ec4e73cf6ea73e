"""Template messages through the WhatsApp Cloud API."""

import httpx
from pydantic import BaseModel, ValidationError

from app.gateways.http import create_client, send_request
from app.gateways.protocols import GatewayError, WhatsAppMessage

TEMPLATE_NAME_PREFIX = "elakka_lot_"
# Throttling and temporary faults. The HTTP status cannot tell: throttling arrives as 400.
RETRYABLE_ERROR_CODES = {1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004}


class GraphError(BaseModel):
    code: int


class GraphErrorResponse(BaseModel):
    error: GraphError


class AcceptedMessage(BaseModel):
    id: str


class SendResponse(BaseModel):
    messages: tuple[AcceptedMessage]


class MessageStatus(BaseModel):
    status: str
    # Absent for a message that another system sent from the same number.
    biz_opaque_callback_data: str | None = None
    errors: list[GraphError] = []


class WebhookValue(BaseModel):
    statuses: list[MessageStatus] = []


class WebhookChange(BaseModel):
    value: WebhookValue


class WebhookEntry(BaseModel):
    changes: list[WebhookChange]


class WebhookPayload(BaseModel):
    entry: list[WebhookEntry]


def parse_statuses(body: bytes) -> list[MessageStatus]:
    """Return the statuses in the webhook `body`, or raise `ValidationError`."""
    return [
        status
        for entry in WebhookPayload.model_validate_json(body).entry
        for change in entry.changes
        for status in change.value.statuses
    ]


def format_parameter(value: str) -> str:
    """The API refuses a parameter that is empty or has a newline, a tab or five spaces."""
    return " ".join(value.split()) or "-"


def classify_error(response: httpx.Response) -> GatewayError:
    reason = f"WhatsApp answered HTTP {response.status_code}"
    try:
        error_code = GraphErrorResponse.model_validate_json(response.content).error.code
    except ValidationError:
        is_throttled = response.status_code == httpx.codes.TOO_MANY_REQUESTS
        return GatewayError(reason, is_retryable=is_throttled or response.is_server_error)
    return GatewayError(
        f"{reason} with error code {error_code}", is_retryable=error_code in RETRYABLE_ERROR_CODES
    )


class WhatsAppCloudGateway:
    def __init__(
        self, *, base_url: str, api_version: str, phone_number_id: str, access_token: str
    ) -> None:
        self._messages_path = f"/{api_version}/{phone_number_id}/messages"
        self._client = create_client(base_url, {"Authorization": f"Bearer {access_token}"})

    def send_template(self, message: WhatsAppMessage) -> None:
        parameters = [
            {"type": "text", "text": format_parameter(value)} for value in message.parameters
        ]
        body = {
            "messaging_product": "whatsapp",
            "recipient_type": "individual",
            "to": message.phone,
            "biz_opaque_callback_data": message.attempt_id,
            "type": "template",
            "template": {
                "name": f"{TEMPLATE_NAME_PREFIX}{message.stage}",
                "language": {"policy": "deterministic", "code": message.language},
                "components": [{"type": "body", "parameters": parameters}],
            },
        }
        request = self._client.build_request("POST", self._messages_path, json=body)
        response = send_request(self._client, request)
        if not response.is_success:
            raise classify_error(response)
        try:
            SendResponse.model_validate_json(response.content)
        except ValidationError:
            raise GatewayError(
                f"WhatsApp answered HTTP {response.status_code} without a message id"
            ) from None
