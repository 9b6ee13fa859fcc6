"""Encryption of access tokens at rest."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sayso.broker.models import BrokerConnection
from sayso.core.settings import Settings


def encrypt_token(settings: Settings, access_token: str) -> str:
    return settings.create_token_cipher().encrypt(access_token.encode()).decode()


def decrypt_token(settings: Settings, encrypted_token: str) -> str:
    return settings.create_token_cipher().decrypt(encrypted_token).decode()


def rotate_access_tokens(session: Session, settings: Settings) -> int:
    """Re-encrypt every token with the first key, and return their count."""
    column = BrokerConnection.encrypted_access_token
    rows = session.execute(select(BrokerConnection.id, column).where(column.is_not(None))).all()
    cipher = settings.create_token_cipher()
    for row in rows:
        # The comparison keeps a token that was erased or replaced meanwhile from returning.
        session.execute(
            update(BrokerConnection)
            .where(BrokerConnection.id == row.id, column == row.encrypted_access_token)
            .values(encrypted_access_token=cipher.rotate(row.encrypted_access_token).decode())
        )
        session.commit()
    return len(rows)
