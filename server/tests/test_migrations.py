import pytest
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from dev.settings import build_dev_settings
from forecost.app import create_app
from forecost.extensions import db


@pytest.fixture
def migrated_app():
    with create_temporary_database() as database_url:
        app = create_app(build_dev_settings(database_url))
        app.test_cli_runner().invoke(args=["db", "upgrade"], catch_exceptions=False)
        yield app


def test_migrations_produce_the_schema_of_the_models(migrated_app):
    result = migrated_app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_downgrade_removes_every_table(migrated_app):
    migrated_app.test_cli_runner().invoke(args=["db", "downgrade", "base"], catch_exceptions=False)

    with migrated_app.app_context():
        assert inspect(db.engine).get_table_names() == ["alembic_version"]
