from sayso.core.errors import ConflictError, InvalidInputError, NotFoundError


class SignalNotFoundError(NotFoundError):
    code = "signal_not_found"
    message = "We couldn’t find that proposal."


class SignalAlreadyDecidedError(ConflictError):
    code = "signal_already_decided"
    message = "You have already decided on this proposal."


class QuantityTooLargeError(InvalidInputError):
    code = "quantity_too_large"
    message = "You can buy fewer shares than proposed, but not more."
