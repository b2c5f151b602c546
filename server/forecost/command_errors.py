"""Turns the failures that an operator can fix into one line without a traceback."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import DBAPIError

from forecost.errors import SourceError


@contextmanager
def report_command_errors() -> Iterator[None]:
    """Use this as a command's decorator or in a `with` statement."""
    try:
        yield
    except SourceError as error:
        raise click.ClickException(str(error)) from error
    except DBAPIError as error:
        raise click.ClickException(_describe_database_error(error)) from error


def _describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedColumn | UndefinedTable):
        return "DATABASE_URL: the schema is missing or outdated; run `flask db upgrade`"
    return f"DATABASE_URL: {str(error.orig).splitlines()[0]}"
