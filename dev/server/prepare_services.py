"""Checks Redis, and creates and migrates the database. `--reset` first empties both."""

import argparse
import sys

import psycopg
import redis

from app.config import Settings
from harness.databases import create_database_if_missing, drop_database, run_alembic


def prepare_redis(redis_url: str, should_reset: bool) -> None:
    try:
        with redis.Redis.from_url(redis_url) as client:
            client.ping()
            if should_reset:
                client.flushdb()
    except redis.RedisError as error:
        sys.exit(f"Redis is not usable. Start it, or set REDIS_URL. ({error})")


def prepare_database(database_url: str, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        sys.exit(
            "PostgreSQL is not usable. Start it with a role for your user that may create "
            f"databases, or set DATABASE_URL. ({str(error).splitlines()[0]})"
        )
    run_alembic(database_url, "upgrade", "head")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true")
    should_reset = parser.parse_args().reset
    settings = Settings()
    prepare_redis(settings.redis_url, should_reset)
    prepare_database(settings.database_url, should_reset)


if __name__ == "__main__":
    main()
