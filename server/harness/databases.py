import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from psycopg import sql

from app.database import parse_database_url

SERVER_DIRECTORY = Path(__file__).parents[1]


def build_database_url(database_name: str, server_url: str | None = None) -> str:
    """Address a database on the server of `server_url`, of DATABASE_URL, or on the local one."""
    url = parse_database_url(server_url or os.environ.get("DATABASE_URL", "postgresql://"))
    url = url.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = parse_database_url(database_url).database
    if not database_name:
        raise ValueError("database_url has no database name")
    return database_name


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres", database_url), autocommit=True)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def run_alembic(database_url: str, *arguments: str) -> str:
    return subprocess.check_output(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        text=True,
    )


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database_if_missing(database_url)
    run_alembic(database_url, "upgrade", "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name."""
    database_url = build_database_url(f"dropline_test_{uuid4().hex}")
    try:
        recreate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
