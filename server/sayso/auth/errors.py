"""None of these is a 401, which makes the app sign out."""

from sayso.core.errors import ForbiddenError


class InvalidCredentialsError(ForbiddenError):
    code = "invalid_credentials"
    message = "That email and password don’t match."


class WrongPasswordError(ForbiddenError):
    code = "wrong_password"
    message = "That isn’t your password."

    def __init__(self) -> None:
        super().__init__(field="password")


class InvalidCodeError(ForbiddenError):
    code = "invalid_code"
    message = "That code is wrong or has expired. Check it, or ask for a new one."

    def __init__(self) -> None:
        super().__init__(field="code")
