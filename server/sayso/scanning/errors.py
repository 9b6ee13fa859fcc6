from sayso.core.errors import ConflictError


class CheckAgainUnavailableError(ConflictError):
    code = "check_again_unavailable"
    message = "Only a proposal that expired today can be checked again."


class SetupEndedError(ConflictError):
    code = "setup_ended"
    message = "The setup no longer holds, so there is no new proposal."


class NoNewPriceError(ConflictError):
    code = "no_new_price"
    message = "There is no newer price yet. Check again in a minute."
