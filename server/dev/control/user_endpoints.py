"""Controls for users, and their mail."""

from datetime import datetime

from fastapi import APIRouter
from sqlalchemy.orm import Session

from dev.control.environment import Environment
from sayso.billing.plans import Plan
from sayso.core.errors import NotFoundError
from sayso.core.schemas import RequestSchema, ResponseSchema
from sayso.users.fields import normalize_email
from sayso.users.models import User
from sayso.users.queries import find_user_by_email
from tests.factories.billing import change_plan

router = APIRouter()


class UserSelection(RequestSchema):
    email: str


class PlanChange(UserSelection):
    plan: Plan


class Mail(ResponseSchema):
    to: str
    subject: str
    text: str
    html: str
    received_at: datetime


def get_selected_user(session: Session, selection: UserSelection) -> User:
    user = find_user_by_email(session, normalize_email(selection.email))
    if user is None:
        raise NotFoundError(f"No user has the email {selection.email}.")
    return user


@router.post("/users/plan")
def set_plan(body: PlanChange, environment: Environment) -> None:
    with environment.runtime.session_factory() as session:
        user = get_selected_user(session, body)
        change_plan(session, user, body.plan, environment.clock.get_time())


@router.post("/users/verify-email")
def verify_email(body: UserSelection, environment: Environment) -> None:
    with environment.runtime.session_factory.begin() as session:
        get_selected_user(session, body).email_verified_at = environment.clock.get_time()


@router.get("/mail")
def list_mails(environment: Environment, to: str | None = None) -> list[Mail]:
    mails = reversed(environment.mail_server.mails)
    return [Mail.model_validate(mail) for mail in mails if to in (None, mail.to)]
