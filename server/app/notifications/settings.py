from pydantic import BaseModel, PositiveInt


class NotificationSettings(BaseModel):
    daily_message_limit: PositiveInt = 1000
