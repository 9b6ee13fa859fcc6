"""Runs the production commands in a copy of the server that has no dev/ and no tests/."""

import os
import shutil
import subprocess
import sys

import httpx
import pytest

from dev.databases import SERVER_DIRECTORY
from dev.settings import LOCAL_CREDENTIALS, build_broker_urls
from dev.stack import wait_until_ready
from sayso.core.task_queue import CeleryTaskQueue, TaskCall
from sayso.notifications.models import OutboxSocketEvent
from sayso.notifications.outbox import SOCKET_DELIVERY_TASK_NAME, SocketMessage, add_socket_events
from sayso.notifications.socket_events import AccountUpdatePayload
from sayso.trading.limits.halt import is_buying_halted
from sayso.users.models import User
from tests.support.clock import START_TIME
from tests.support.polling import wait_until
from tests.support.ports import find_free_port

# CI names an interpreter that has the packages of requirements.lock and no others.
PYTHON = os.environ.get("PRODUCTION_PYTHON", sys.executable)
COMMAND_TIMEOUT_SECONDS = 120


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    shutil.copytree(SERVER_DIRECTORY / "sayso", directory / "sayso")
    return directory


@pytest.fixture
def environment(database_url, redis_url, database_engine, redis):
    unused_url = f"http://127.0.0.1:{find_free_port()}"
    values = {
        **LOCAL_CREDENTIALS,
        **build_broker_urls(unused_url),
        "public_base_url": unused_url,
        "database_url": database_url,
        "redis_url": redis_url,
    }
    return os.environ | {name.upper(): value for name, value in values.items()}


@pytest.fixture
def start_module(release_directory, environment):
    processes = []

    def start_process(*arguments):
        process = subprocess.Popen(
            [PYTHON, "-m", *arguments],
            cwd=release_directory,
            env=environment,
            text=True,
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
        )
        processes.append(process)
        return process

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


def read_output(process, typed_text=None):
    return process.communicate(typed_text, COMMAND_TIMEOUT_SECONDS)[0]


def test_api_starts(start_module):
    port = find_free_port()
    process = start_module("uvicorn", "sayso.main:app", f"--port={port}")

    wait_until_ready(process, f"http://127.0.0.1:{port}/health")

    assert httpx.get(f"http://127.0.0.1:{port}/ready").status_code == 200


def test_worker_runs_queued_task(start_module, session, user, redis_url):
    add_socket_events(session, [SocketMessage(user.id, AccountUpdatePayload())], START_TIME)
    session.commit()
    CeleryTaskQueue(redis_url).enqueue_task(TaskCall(SOCKET_DELIVERY_TASK_NAME))

    start_module("celery", "--app=sayso.worker", "worker", "--queues=live")

    assert wait_until(lambda: session.query(OutboxSocketEvent).count() == 0)


def test_missing_secret_stops_start(start_module, environment):
    del environment["JWT_SECRET"]

    assert "jwt_secret\n  Field required" in read_output(start_module("sayso.main"))


def test_unconfigured_services_are_reported_at_start(start_module):
    assert read_output(start_module("sayso.main")).count("optional_service_unconfigured") == 4


def test_halt_command_halts_buying(start_module, session):
    read_output(start_module("sayso.cli", "halt-buying"))

    assert is_buying_halted(session)


def test_delete_account_command_accepts_email_in_any_case(start_module, session, user):
    read_output(start_module("sayso.cli", "delete-account", user.email.upper()), "y\n")

    assert session.query(User).count() == 0
