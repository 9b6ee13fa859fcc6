import uuid
from datetime import UTC, datetime

from sqlalchemy import delete

from sayso.billing.models import Entitlement, Store, SubscriptionStatus
from sayso.billing.plan_changes import detect_plan_change
from sayso.billing.plans import PRODUCT_ID_BY_PLAN, Plan

DISTANT_EXPIRY = datetime(2099, 1, 1, 12, tzinfo=UTC)


def grant_plan(session, user, plan, expires_at=DISTANT_EXPIRY):
    """Replace the entitlements of `user` with one for `plan` that no store is asked about."""
    session.execute(delete(Entitlement).where(Entitlement.user_id == user.id))
    if plan != Plan.NONE:
        session.add(
            Entitlement(
                user_id=user.id,
                store=Store.APP_STORE,
                subscription_key=uuid.uuid4().hex,
                is_sandbox=True,
                product_id=PRODUCT_ID_BY_PLAN[plan],
                plan=plan,
                renewal_plan=plan,
                status=SubscriptionStatus.ACTIVE,
                expires_at=expires_at,
                access_ends_at=expires_at,
                verified_at=user.created_at,
            )
        )
    session.commit()


def change_plan(session, user, plan, now):
    """Grant `plan` and start the plan change workflow, as a change in a store does."""
    grant_plan(session, user, plan)
    detect_plan_change(session, user.id, now)
    session.commit()


def buy_plan(fake_stores, store, user, plan):
    """Buy `plan` in `store` while `user` is signed in. The server is not told."""
    return fake_stores.purchase_product(store, user.email, PRODUCT_ID_BY_PLAN[plan], str(user.id))
