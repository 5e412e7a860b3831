import secrets
import sys
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import uuid4

import psycopg
from redis import Redis

from harness.client import ApiClient
from harness.mailbox import Mailbox
from harness.processes import HOST, Service, find_free_port, wait_until

SUPPORT_EMAIL = "support@example.com"


class Stack:
    """An API process, a worker with beat, a private Redis and an SMTP server."""

    def __init__(self, database_url: str, settings: dict[str, str], cleanup: ExitStack) -> None:
        self._cleanup = cleanup
        self._clients = cleanup.enter_context(ExitStack())
        self._directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="dropline-")))
        self.database_url = database_url
        self.track_directory = self._directory / "tracks"
        self.mailbox = Mailbox()
        self.mailbox.start()
        cleanup.callback(self.mailbox.stop)

        redis_port = find_free_port()
        self.environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}",
            "JWT_SECRET": secrets.token_hex(32),
            "TRACK_DIRECTORY": str(self.track_directory),
            "SUPPORT_EMAIL": SUPPORT_EMAIL,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.mailbox.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "no-reply@example.com",
            **settings,
        }
        redis_command = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
        self.redis = self._start_service(redis_command, redis_port)
        worker_command = [sys.executable, "-m", "celery", "--app=app.worker", "worker", "--beat"]
        self.worker = self._start_service(
            [*worker_command, "--concurrency=2", f"--schedule={self._directory}/beat"]
        )
        self.api = self.start_api()

    def start_api(self) -> Service:
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "--factory", "app.main:create_app"]
        return self._start_service([*command, f"--port={port}"], port)

    def create_client(self, api: Service | None = None, token: str | None = None) -> ApiClient:
        return self._clients.enter_context(ApiClient((api or self.api).url, token))

    def close_clients(self) -> None:
        self._clients.close()

    def sign_in(self, display_name: str | None = None, email: str | None = None) -> ApiClient:
        """Sign in through the API with the mailed code. The default is a new account."""
        email = email or f"{uuid4().hex}@example.com"
        client = self.create_client()
        client.post("/auth/code", json={"email": email}).raise_for_status()
        verification = {"email": email, "code": self.mailbox.get_latest_code(email)}
        result = client.post("/auth/verify", json=verification).raise_for_status().json()
        client.set_token(result["token"])
        if display_name is not None:
            client.put("/profile", json={"displayName": display_name}).raise_for_status()
        return client

    def execute_sql(self, statement: str) -> list[tuple[Any, ...]]:
        with psycopg.connect(self.database_url, autocommit=True) as connection:
            cursor = connection.execute(statement)
            return cursor.fetchall() if cursor.description else []

    def reset_rate_limits(self) -> None:
        with Redis.from_url(self.environment["REDIS_URL"]) as redis:
            for key in redis.scan_iter("LIMITS*"):
                redis.delete(key)

    def list_track_ids(self) -> set[str]:
        return {path.stem for path in self.track_directory.rglob("*.json")}

    def wait_for_course_assignment(self, timeout_s: float = 60) -> None:
        wait_until(lambda: not self.execute_sql("TABLE pending_assignments"), timeout_s)

    def _start_service(self, command: Sequence[str], port: int | None = None) -> Service:
        service = Service(command, self._directory / f"{uuid4()}.log", self.environment, port)
        service.start()
        self._cleanup.callback(service.stop)
        return service


@contextmanager
def run_stack(database_url: str, **settings: str) -> Iterator[Stack]:
    with ExitStack() as cleanup:
        yield Stack(database_url, settings, cleanup)
