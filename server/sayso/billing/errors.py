from sayso.core.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    ServiceUnavailableError,
)


class PlanRequiredError(ForbiddenError):
    code = "plan_required"
    message = "Your plan doesn’t include that."


class LiveTradingUnavailableError(ForbiddenError):
    code = "live_trading_unavailable"
    message = "Live trading isn’t available in Sayso right now."


class EmailVerificationRequiredError(ForbiddenError):
    code = "email_verification_required"
    message = "Verify your email before you trade live."


class InvalidPurchaseError(InvalidInputError):
    code = "invalid_purchase"
    message = "The store didn’t confirm that purchase, so your plan hasn’t changed."


class PurchaseAlreadyLinkedError(ConflictError):
    code = "purchase_already_linked"
    message = "That subscription belongs to another Sayso account. Sign in to that one to use it."


class StoreUnavailableError(ServiceUnavailableError):
    code = "store_unavailable"
    message = "We couldn’t reach the store to confirm your purchase. Try again in a moment."


class StoreNotConfiguredError(ServiceUnavailableError):
    code = "store_not_configured"
    message = "Subscriptions aren’t available right now."
