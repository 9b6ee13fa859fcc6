import uuid
from pathlib import Path

from sayso.core.settings import Settings


def get_user_directory(settings: Settings, user_id: uuid.UUID) -> Path:
    """Return the directory of all the user's files. Account deletion removes it."""
    return settings.upload_directory / str(user_id)
