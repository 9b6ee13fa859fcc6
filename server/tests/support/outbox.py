"""Reads messages that have been added to the outbox and not yet delivered."""

from sqlalchemy import select

from sayso.notifications.models import OutboxMail, OutboxPush, OutboxSocketEvent


def list_socket_events(session):
    return session.scalars(select(OutboxSocketEvent).order_by(OutboxSocketEvent.id)).all()


def list_pushes(session):
    return session.scalars(select(OutboxPush).order_by(OutboxPush.id)).all()


def list_mails(session):
    return session.scalars(select(OutboxMail).order_by(OutboxMail.id)).all()
