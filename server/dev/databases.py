"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.settings import DATABASE_URL, REDIS_URL


def create_missing_database() -> None:
    name = str(make_url(DATABASE_URL).database)
    with _connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database. Afterwards, drop it and its keys in Redis."""
    name = f"forecost_temporary_{uuid4().hex[:12]}"
    with _connect_to_server() as connection:
        connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
    try:
        yield _build_database_url(name)
    finally:
        with _connect_to_server() as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
        _delete_redis_keys(prefix=name)


def _delete_redis_keys(prefix: str) -> None:
    with suppress(RedisError), Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{prefix}:*", count=1000):
            redis.delete(key)


def _build_database_url(name: str) -> str:
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server() -> psycopg.Connection:
    return psycopg.connect(_build_database_url("postgres"), autocommit=True, connect_timeout=5)
