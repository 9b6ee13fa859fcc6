import itertools

from passlib.hash import bcrypt

from sayso.users.auth_sessions import start_auth_session
from sayso.users.models import AuthSession, PushPlatform, User
from tests.support.clock import START_TIME

PASSWORD = "correct horse battery"
# The lowest cost that bcrypt accepts keeps the tests fast.
PASSWORD_HASH = bcrypt.using(rounds=4).hash(PASSWORD)

user_numbers = itertools.count(1)


def create_user(session, **overrides):
    """Create a user whose email is verified and whose password is `PASSWORD`."""
    number = next(user_numbers)
    values = {
        "email": f"trader{number}@example.com",
        "password_hash": PASSWORD_HASH,
        "display_name": f"trader{number}",
        "created_at": START_TIME,
        "disclosure_accepted_at": START_TIME,
        "email_verified_at": START_TIME,
    } | overrides
    values.setdefault("display_name_key", values["display_name"].casefold())
    user = User(**values)
    session.add(user)
    session.commit()
    return user


def create_session_token(runtime, user):
    with runtime.session_factory.begin() as session:
        return start_auth_session(session, runtime.settings, user, runtime.clock.get_time())


def create_auth_headers(runtime, user):
    return {"Authorization": f"Bearer {create_session_token(runtime, user)}"}


def create_device(session, user, push_token="a1b2c3", platform=PushPlatform.IOS):
    """Create an auth session that has registered `push_token`."""
    auth_session = AuthSession(
        user_id=user.id, created_at=START_TIME, push_token=push_token, push_platform=platform
    )
    session.add(auth_session)
    session.commit()
    return auth_session
