from sayso.trading.limits.user_limits import UserLimits, store_user_limits


def set_limits(session, user, **overrides):
    store_user_limits(session, user.id, UserLimits(**overrides))
    session.commit()
