"""A stand-in for the Cloud API's messages endpoint that enforces its documented request rules."""

import re
from typing import Literal

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field, ValidationError

ACCESS_TOKEN = "access-token"
PHONE_NUMBER_ID = "1234567890"
# The templates that docs/notifications.md tells the operator to register.
PARAMETER_COUNT_BY_TEMPLATE = {
    "elakka_lot_received": 3,
    "elakka_lot_dried": 4,
    "elakka_lot_ready": 3,
    "elakka_lot_picked_up": 3,
}


class Parameter(BaseModel, extra="forbid"):
    type: Literal["text"]
    text: str = Field(min_length=1)


class Component(BaseModel, extra="forbid"):
    type: Literal["body"]
    parameters: list[Parameter]


class TemplateLanguage(BaseModel, extra="forbid"):
    policy: Literal["deterministic"]
    code: Literal["en", "ml", "ta"]


class Template(BaseModel, extra="forbid"):
    name: str
    language: TemplateLanguage
    components: tuple[Component]


class TemplateMessage(BaseModel, extra="forbid"):
    messaging_product: Literal["whatsapp"]
    recipient_type: Literal["individual"]
    to: str = Field(pattern=r"^\+[0-9]+$")
    biz_opaque_callback_data: str = Field(max_length=512)
    type: Literal["template"]
    template: Template

    def get_parameter_texts(self):
        return [parameter.text for parameter in self.template.components[0].parameters]


def build_error_response(error_code, status_code=400):
    return JSONResponse({"error": {"type": "OAuthException", "code": error_code}}, status_code)


class WhatsAppServer:
    def __init__(self):
        self.messages = []
        self.forced_response = None
        self.app = FastAPI()
        self.app.post(f"/v26.0/{PHONE_NUMBER_ID}/messages")(self.receive_message)

    async def receive_message(self, request: Request):
        if self.forced_response is not None:
            return self.forced_response
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return build_error_response(190, 401)
        try:
            message = TemplateMessage.model_validate_json(await request.body())
        except ValidationError:
            return build_error_response(100)
        texts = message.get_parameter_texts()
        if message.template.name not in PARAMETER_COUNT_BY_TEMPLATE:
            return build_error_response(132001, 404)
        if len(texts) != PARAMETER_COUNT_BY_TEMPLATE[message.template.name]:
            return build_error_response(132000)
        if any(re.search(r"[\n\t]| {5}", text) for text in texts):
            return build_error_response(100)
        self.messages.append(message)
        return {"messages": [{"id": f"wamid.{len(self.messages)}"}]}
