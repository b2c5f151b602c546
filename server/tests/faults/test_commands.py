import pytest

from dev.databases import create_temporary_database
from tests.support.insurers_file import build_insurer_table, write_insurers_file


@pytest.fixture
def run_command(build_app, tmp_path):
    insurers_file = write_insurers_file(tmp_path, build_insurer_table())

    def run_command(command, database_url):
        app = build_app(database_url=database_url, insurers_file=insurers_file)
        return app.test_cli_runner().invoke(args=command, catch_exceptions=False)

    return run_command


@pytest.mark.parametrize("unavailable_port", ["down"], indirect=True)
@pytest.mark.parametrize(
    "command", ["db upgrade", "insurers status", "insurers sync", "links reencrypt"]
)
def test_unreachable_database_is_one_line(run_command, unavailable_port, command):
    result = run_command(command, f"postgresql://127.0.0.1:{unavailable_port}/forecost")

    [line] = result.output.splitlines()
    assert line.startswith("Error: DATABASE_URL: connection failed")
    assert result.exit_code == 1


def test_database_without_tables_names_the_migration_command(run_command):
    with create_temporary_database() as database_url:
        result = run_command("insurers sync", database_url)

    assert "run `flask db upgrade`" in result.output
