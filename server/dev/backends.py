"""The database and queue of each development mode, as `Config` fields."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Any
from uuid import uuid4

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    create_temporary_database,
    get_database_url,
    get_redis_url,
)

Settings = dict[str, Any]

SQLITE_LOCK_TIMEOUT_SECONDS = 15


@contextmanager
def open_persistent_backend() -> Iterator[Settings]:
    _require_servers()
    create_database_if_missing(get_database_url())
    yield {
        "database_url": get_database_url(),
        "redis_url": get_redis_url(),
        # A worker must not take the tasks of a server that uses another database.
        "redis_key_prefix": f"dev-{make_url(get_database_url()).database}",
    }


@contextmanager
def open_temporary_backend() -> Iterator[Settings]:
    """Yield a new database and Redis key prefix, and delete both afterwards."""
    _require_servers()
    key_prefix = f"faircatch-test-{uuid4().hex[:12]}"
    with create_temporary_database() as database_url, Redis.from_url(get_redis_url()) as redis:
        try:
            yield {
                "database_url": database_url,
                "redis_url": get_redis_url(),
                "redis_key_prefix": key_prefix,
                # Each end-to-end test sends its own X-Forwarded-For to get its own rate limits.
                "trusted_proxy_count": 1,
            }
        finally:
            # The rate limiter puts its own prefix before the configured one.
            for key in redis.scan_iter(f"*{key_prefix}*", count=1000):
                redis.delete(key)


@contextmanager
def open_memory_backend() -> Iterator[Settings]:
    # Unlike ":memory:", the memdb VFS lets each request have its own connection and transaction.
    database_uri = f"file:/faircatch-{uuid4().hex}?vfs=memdb"

    def connect() -> sqlite3.Connection:
        connection = sqlite3.connect(
            database_uri, timeout=SQLITE_LOCK_TIMEOUT_SECONDS, check_same_thread=False, uri=True
        )
        connection.execute("PRAGMA foreign_keys = ON")
        return connection

    # The database exists for as long as one connection to it is open.
    with closing(connect()):
        yield {
            "database_url": f"sqlite:///{database_uri}&uri=true",
            "database_engine_options": {"creator": connect, "max_overflow": -1},
            "redis_url": "memory://localhost",
            "socket_queue_url": None,
            "run_tasks_inline": True,
        }


def _require_servers() -> None:
    """Exit with one line if PostgreSQL or Redis does not answer."""
    try:
        connect_to_server(get_database_url()).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL. Start it or set DATABASE_URL ({reason})."
        ) from None
    try:
        with Redis.from_url(get_redis_url(), socket_connect_timeout=1) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis. Start it or set REDIS_URL ({error}).") from None
