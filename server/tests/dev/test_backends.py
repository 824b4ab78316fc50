import psycopg
import pytest
from redis import Redis
from sqlalchemy import create_engine, text

from dev.backends import open_memory_backend, open_temporary_backend


def test_temporary_backend_leaves_no_database_and_no_redis_key():
    with open_temporary_backend() as settings:
        redis = Redis.from_url(settings["redis_url"])
        key = f"LIMITS:{settings['redis_key_prefix']}/example"
        redis.set(key, 1)

    assert not redis.exists(key)
    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(settings["database_url"])


def test_memory_backend_enforces_foreign_keys():
    with open_memory_backend() as settings:
        engine = create_engine(settings["database_url"], **settings["database_engine_options"])
        with engine.connect() as connection:
            assert connection.scalar(text("PRAGMA foreign_keys")) == 1
