"""Limits by client address and by email. An email counts whether or not it has an account."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from sayso.core.dependencies import CurrentRuntime


@dataclass(frozen=True)
class AuthLimits:
    action: str
    by_address: str
    by_email: Sequence[str] = ()


SIGN_UP_LIMITS = AuthLimits("sign_up", "60/hour")
PASSWORD_CHECK_LIMITS = AuthLimits("check_password", "30/minute", ["10/minute", "60/hour"])
# With 5 attempts a code, 10 codes a day allow 50 guesses of a million.
RESET_CODE_LIMITS = AuthLimits("request_reset_code", "30/hour", ["3/minute", "10/day"])
VERIFICATION_CODE_LIMITS = AuthLimits("request_email_code", "30/hour", ["3/minute", "10/day"])
CODE_CHECK_LIMITS = AuthLimits("check_code", "30/minute", ["10/minute"])


@dataclass(frozen=True)
class AuthRateLimiter:
    request: Request
    runtime: CurrentRuntime

    def enforce_limits(self, limits: AuthLimits, email: str) -> None:
        rate_limiter = self.runtime.rate_limiter
        address = self.request.client.host if self.request.client else "unknown"
        rate_limiter.enforce_limit(limits.by_address, limits.action, address)
        # Hashed, so that Redis keeps no address of a deleted account.
        email_digest = hashlib.sha256(email.encode()).hexdigest()
        for limit in limits.by_email:
            rate_limiter.enforce_limit(limit, limits.action, email_digest)


CurrentAuthRateLimiter = Annotated[AuthRateLimiter, Depends()]
