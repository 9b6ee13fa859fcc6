from typing import Self

from pydantic import StrictBool, model_validator

from sayso.core.schemas import RequestSchema
from sayso.users.fields import DisplayName, PushToken
from sayso.users.models import PushPlatform


class ProfileUpdate(RequestSchema):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    notifications_on: StrictBool | None = None
    trade_alerts_on: StrictBool | None = None
    default_protective_exits: StrictBool | None = None
    push_token: PushToken | None = None
    platform: PushPlatform | None = None

    @model_validator(mode="after")
    def check_push_registration(self) -> Self:
        if (self.push_token is None) != (self.platform is None):
            raise ValueError("pushToken and platform must be sent together.")
        return self
