"""One test login for each plan."""

from functools import cache

from sayso.auth.passwords import hash_password
from sayso.billing.plans import Plan
from sayso.core.runtime import Runtime
from sayso.core.schemas import ResponseSchema
from sayso.users.queries import find_user_by_email
from tests.factories.billing import grant_plan
from tests.factories.users import create_user


class TestLogin(ResponseSchema):
    email: str
    display_name: str
    plan: Plan
    password: str = "paper-trading"


TEST_LOGINS = [
    TestLogin(email="free@example.com", display_name="Test Free", plan=Plan.NONE),
    TestLogin(email="signals@example.com", display_name="Test Signals", plan=Plan.SIGNALS),
    TestLogin(email="trader@example.com", display_name="Test Trader", plan=Plan.TRADER),
    TestLogin(email="pro@example.com", display_name="Test Pro", plan=Plan.TRADER_PRO),
]

get_password_hash = cache(hash_password)


def seed_test_logins(runtime: Runtime) -> None:
    now = runtime.clock.get_time()
    with runtime.session_factory() as session:
        for login in TEST_LOGINS:
            if find_user_by_email(session, login.email) is None:
                user = create_user(
                    session,
                    email=login.email,
                    password_hash=get_password_hash(login.password),
                    display_name=login.display_name,
                    created_at=now,
                    disclosure_accepted_at=now,
                    email_verified_at=now,
                )
                grant_plan(session, user, login.plan)
