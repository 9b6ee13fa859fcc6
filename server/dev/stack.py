"""Starts and stops the processes of a local stack."""

import os
import subprocess
import sys
import time
from collections.abc import Sequence
from contextlib import suppress
from typing import Self

import httpx
import psutil

from dev.config import CONFIG_VARIABLE, LOOPBACK_HOST, StackConfig
from dev.databases import SERVER_DIRECTORY
from dev.preparation import StartupError, prepare_stack
from sayso.core.task_queue import QUEUE_NAMES

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.2


class Stack:
    """Prepares storage on entry, and stops every process on exit."""

    def __init__(self, config: StackConfig) -> None:
        self.config = config
        self.processes: list[psutil.Popen] = []

    def __enter__(self) -> Self:
        prepare_stack(self.config)
        return self

    def __exit__(self, *_: object) -> None:
        self.stop_processes()

    def start_fakes(self) -> psutil.Popen:
        """Start the control server. It sets the clock, so it precedes every other process."""
        return self.start_http_server(
            "dev.control.main:app", self.config.control_port, "/dev/state"
        )

    def start_api(self, port: int | None = None) -> psutil.Popen:
        return self.start_http_server("dev.main:app", port or self.config.api_port, "/ready")

    def start_worker(self, queue_names: Sequence[str] = QUEUE_NAMES) -> psutil.Popen:
        return self.start_celery("worker", f"--queues={','.join(queue_names)}")

    def start_beat(self) -> psutil.Popen:
        return self.start_celery("beat")

    def start_celery(self, *arguments: str) -> psutil.Popen:
        return self.start_python_module("celery", "--quiet", "--app=dev.worker", *arguments)

    def start_http_server(self, application: str, port: int, readiness_path: str) -> psutil.Popen:
        process = self.start_python_module(
            "uvicorn",
            application,
            f"--host={self.config.bind_address}",
            f"--port={port}",
            "--log-level=warning",
            "--timeout-keep-alive=75",
            "--timeout-graceful-shutdown=2",
        )
        wait_until_ready(process, f"http://{LOOPBACK_HOST}:{port}{readiness_path}")
        return process

    def start_python_module(self, *arguments: str) -> psutil.Popen:
        process = psutil.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, CONFIG_VARIABLE: self.config.model_dump_json()},
            stdin=subprocess.DEVNULL,
        )
        self.processes.append(process)
        return process

    def start_expo(self) -> None:
        ports = {
            "EXPO_PUBLIC_API_PORT": str(self.config.api_port),
            "EXPO_PUBLIC_CONTROL_PORT": str(self.config.control_port),
        }
        command = ["npm", "run", "--silent", "dev:app"]
        self.processes.append(
            psutil.Popen(command, cwd=SERVER_DIRECTORY.parent, env={**os.environ, **ports})
        )

    def wait_for_first_exit(self) -> int:
        while True:
            for process in self.processes:
                if (exit_code := process.poll()) is not None:
                    return int(exit_code)
            time.sleep(POLL_INTERVAL_SECONDS)

    def stop_processes(self) -> None:
        running_processes: list[psutil.Process] = []
        for process in self.processes:
            with suppress(psutil.NoSuchProcess):
                running_processes += [process, *process.children(recursive=True)]
        for running_process in running_processes:
            with suppress(psutil.NoSuchProcess):
                running_process.terminate()
        _, remaining_processes = psutil.wait_procs(running_processes, STOP_TIMEOUT_SECONDS)
        for remaining_process in remaining_processes:
            with suppress(psutil.NoSuchProcess):
                remaining_process.kill()


def wait_until_ready(process: psutil.Popen, url: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    with httpx.Client() as client:
        while process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                if client.get(url).is_success:
                    return
            time.sleep(POLL_INTERVAL_SECONDS)
    raise StartupError(f"{url} did not become ready. Its output is above.")
