from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sayso.users.auth_sessions import register_push_token
from sayso.users.errors import DisplayNameTakenError
from sayso.users.fields import compute_display_name_key
from sayso.users.models import AuthSession, User
from sayso.users.schemas import ProfileUpdate


def update_profile(session: Session, auth_session: AuthSession, changes: ProfileUpdate) -> None:
    user = auth_session.user
    if changes.display_name is not None:
        rename_user(session, user, changes.display_name)
    if changes.notifications_on is not None:
        user.notifications_on = changes.notifications_on
    if changes.trade_alerts_on is not None:
        user.trade_alerts_on = changes.trade_alerts_on
    if changes.default_protective_exits is not None:
        user.default_protective_exits = changes.default_protective_exits
    if changes.push_token and changes.platform:
        register_push_token(session, auth_session, changes.push_token, changes.platform)


def rename_user(session: Session, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.display_name_key = compute_display_name_key(display_name)
    try:
        session.flush()
    except IntegrityError:
        raise DisplayNameTakenError from None
