"""Checks the prerequisites, migrates the development database and imports the sample data."""

import sys
from datetime import UTC, datetime
from pathlib import Path

import flask_migrate
import psycopg
from flask import Flask
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.databases import create_missing_database
from dev.fakes.app import create_fakes_app
from dev.http_server import serve_in_thread
from dev.sample_data.writing import write_sample_data
from dev.settings import (
    DATABASE_URL,
    FAKES_PORT,
    REDIS_URL,
    SAMPLE_INSURERS_FILE,
    build_dev_settings,
    build_fakes_url,
)
from forecost.app import create_app
from forecost.errors import SourceError
from forecost.imports.configuration.loading import load_insurers
from forecost.imports.reports import format_report
from forecost.imports.runs import Outcome
from forecost.imports.sync import sync_datasets


def main() -> None:
    try:
        create_missing_database()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unavailable at DATABASE_URL={make_url(DATABASE_URL)}: {cause}")
    if not is_redis_available():
        print("Warning: Redis is unavailable at REDIS_URL. Mail, exports and live updates are off.")
    if not _was_written_this_month(SAMPLE_INSURERS_FILE):
        print("Generating and importing the sample data.")
        write_sample_data(SAMPLE_INSURERS_FILE.parent, build_fakes_url(FAKES_PORT))
    # The import geocodes the addresses that have no position.
    with serve_in_thread(create_fakes_app()) as fakes_port:
        app = create_app(build_dev_settings(fakes_port=fakes_port))
        migrate_and_import(app, SAMPLE_INSURERS_FILE)


def migrate_and_import(app: Flask, insurers_file: Path) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        sync_insurers(insurers_file)


def sync_insurers(insurers_file: Path) -> None:
    """Import every dataset that changed. Afterwards, raise a SourceError if any failed."""
    reports = sync_datasets(load_insurers(insurers_file))
    failures = [format_report(report) for report in reports if report.outcome is Outcome.FAILED]
    if failures:
        raise SourceError(insurers_file, "\n".join(["some imports failed:", *failures]))


def is_redis_available() -> bool:
    try:
        return bool(Redis.from_url(REDIS_URL, socket_timeout=1).ping())
    except RedisError:
        return False


def _was_written_this_month(path: Path) -> bool:
    """The sample data's plan year and price dates follow the month in which it is written."""
    month_start = datetime.now(UTC).replace(day=1, hour=0, minute=0, second=0)
    return path.exists() and path.stat().st_mtime >= month_start.timestamp()


if __name__ == "__main__":
    main()
