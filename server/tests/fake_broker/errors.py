FORBIDDEN_CODE = 40310000
NOT_FOUND_CODE = 40410000
UNPROCESSABLE_CODE = 42210000


class ApiError(Exception):
    """An error response. Alpaca's gateway omits `code`; its order system includes it."""

    def __init__(self, status_code: int, message: str, **fields: object) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = {"message": message, **fields}


class ForbiddenError(ApiError):
    def __init__(self, message: str, **fields: object) -> None:
        super().__init__(403, message, code=FORBIDDEN_CODE, **fields)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, message, code=NOT_FOUND_CODE)


class UnprocessableError(ApiError):
    def __init__(self, message: str, **fields: object) -> None:
        super().__init__(422, message, code=UNPROCESSABLE_CODE, **fields)
