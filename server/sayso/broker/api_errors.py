from sayso.core.errors import ConflictError, InvalidInputError, ServiceUnavailableError


class BrokerageNotConnectedError(ConflictError):
    code = "brokerage_not_connected"
    message = "Connect your brokerage first."


class ReconnectRequiredError(ConflictError):
    code = "reconnect_required"
    message = "Your brokerage link has expired. Reconnect to continue."


class BrokerageUnreachableError(ServiceUnavailableError):
    code = "brokerage_unreachable"
    message = "We couldn’t reach your brokerage. Try again in a moment."


class AuthorizationFailedError(ConflictError):
    code = "authorization_failed"
    message = "That authorization has expired or didn’t allow trading. Try connecting again."


class AccountAlreadyLinkedError(ConflictError):
    code = "account_already_linked"
    message = (
        "That brokerage account is linked to another Sayso account. Disconnect it there first."
    )


class LiveConfirmationRequiredError(InvalidInputError):
    code = "live_confirmation_required"
    message = "Confirm that you want to trade with real money."


class DifferentAccountError(ConflictError):
    code = "different_account"
    message = (
        "That isn’t the account that holds your open positions. "
        "Choose that account, or disconnect it in Settings first."
    )
