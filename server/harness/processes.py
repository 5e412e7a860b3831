import os
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import TypeVar

from harness.databases import SERVER_DIRECTORY

HOST = "127.0.0.1"
POLL_INTERVAL_S = 0.02
START_TIMEOUT_S = 120
# On shutdown, a Celery pool process waits up to 30 s for the worker to read its last result.
STOP_TIMEOUT_S = 120

ResultT = TypeVar("ResultT")


def wait_until(condition: Callable[[], ResultT | None], timeout_s: float = 60) -> ResultT:
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_s
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after timeout_s={timeout_s}")
        time.sleep(POLL_INTERVAL_S)
    return result


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


class Service:
    """A child process that can be stopped and started again. With a `port`, `start` awaits it."""

    process: subprocess.Popen[bytes]

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        environment: Mapping[str, str],
        port: int | None = None,
    ) -> None:
        self.log_path = log_path
        self.port = port
        self._command = command
        self._environment = {**os.environ, **environment}

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self._command, cwd=SERVER_DIRECTORY, env=self._environment, stdout=log, stderr=log
            )
        wait_until(self._is_ready, START_TIMEOUT_S)

    def stop(self) -> None:
        self.process.terminate()
        try:
            self.process.wait(STOP_TIMEOUT_S)
        finally:
            self.process.kill()

    def _is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")
        return self.port is None or is_port_open(self.port)
