from pydantic import Field

from app.core.schemas import ApiModel


class PushRegistrationRequest(ApiModel):
    token: str = Field(
        pattern=r"^[!-~]+$", max_length=255, description="Identifies the app's installation."
    )


class PushMessage(ApiModel):
    id: str
    title: str
    body: str
    lot_id: str
