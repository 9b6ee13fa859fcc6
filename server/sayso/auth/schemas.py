from pydantic import StrictBool, field_validator

from sayso.auth.codes import Code
from sayso.auth.passwords import NewPassword, Password
from sayso.core.schemas import RequestSchema
from sayso.users.fields import DisplayName, Email


class SignUpRequest(RequestSchema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    disclosure_accepted: StrictBool

    @field_validator("disclosure_accepted")
    @classmethod
    def require_acceptance(cls, is_accepted: bool) -> bool:
        if not is_accepted:
            raise ValueError("Accept the risk disclosure to create an account.")
        return is_accepted


class SignInRequest(RequestSchema):
    email: Email
    password: Password


class EmailConfirmation(RequestSchema):
    code: Code


class PasswordResetRequest(RequestSchema):
    email: Email


class PasswordResetConfirmation(RequestSchema):
    email: Email
    code: Code
    password: NewPassword


class AccountDeletionRequest(RequestSchema):
    password: Password
