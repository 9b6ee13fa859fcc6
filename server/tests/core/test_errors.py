import pytest

from sayso.core.errors import RateLimitedError


@pytest.mark.parametrize(
    ("retry_after_seconds", "delay"),
    [(1, "a minute"), (61, "2 minutes"), (3600, "60 minutes"), (86_399, "24 hours")],
)
def test_rate_limit_message_names_the_delay(retry_after_seconds, delay):
    error = RateLimitedError(retry_after_seconds)

    assert error.message == f"Too many attempts. Try again in {delay}."
