from sayso.core.errors import ConflictError


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = "That email already has an account. Sign in, or reset your password."

    def __init__(self) -> None:
        super().__init__(field="email")


class DisplayNameTakenError(ConflictError):
    code = "display_name_taken"
    message = "That name is taken. Try another."

    def __init__(self) -> None:
        super().__init__(field="displayName")
