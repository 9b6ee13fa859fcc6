"""Describes one local stack. The supervisor passes it to each process in the environment."""

import os
from pathlib import Path
from typing import Self

from pydantic import BaseModel

from dev.databases import SERVER_DIRECTORY, get_database_url, get_redis_url

CONFIG_VARIABLE = "SAYSO_STACK_CONFIG"
LOOPBACK_HOST = "127.0.0.1"


class StackConfig(BaseModel, frozen=True):
    database_name: str
    redis_index: int | None = None
    # The address at which the app reaches this machine.
    host: str = LOOPBACK_HOST
    api_port: int = 8000
    control_port: int = 8001
    # Empty storage at each start, no scheduled scan, and fills only on demand.
    test_mode: bool = False
    replay_directory: Path | None = None

    @classmethod
    def load_from_environment(cls) -> Self:
        return cls.model_validate_json(os.environ[CONFIG_VARIABLE])

    @property
    def database_url(self) -> str:
        return get_database_url(self.database_name)

    @property
    def redis_url(self) -> str:
        return get_redis_url(self.redis_index)

    @property
    def api_url(self) -> str:
        return f"http://{self.host}:{self.api_port}"

    @property
    def control_url(self) -> str:
        return f"http://{self.host}:{self.control_port}"

    @property
    def bind_address(self) -> str:
        return LOOPBACK_HOST if self.host == LOOPBACK_HOST else "0.0.0.0"

    @property
    def smtp_port(self) -> int:
        return self.control_port + 1

    @property
    def state_directory(self) -> Path:
        return SERVER_DIRECTORY / ".dev-state" / self.database_name
