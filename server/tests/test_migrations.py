import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import create_engine, inspect

from dev.databases import create_temporary_database
from faircatch.database import Model
from tests.support import run_flask_command


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


def test_migrations_build_the_models_schema_and_remove_it(base_settings, database_url):
    settings = base_settings | {"database_url": database_url}
    engine = create_engine(database_url)

    run_flask_command(settings, "db", "upgrade").check_returncode()
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []

    run_flask_command(settings, "db", "downgrade", "base").check_returncode()
    assert inspect(engine).get_table_names() == ["alembic_version"]
    engine.dispose()
