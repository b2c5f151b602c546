"""Runs one development process: `python -m dev.serve --help` lists them."""

import json
import logging
import signal
import sys
import time
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from celery.contrib.testing.worker import start_worker
from werkzeug.serving import run_simple

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.fakes.app import create_fakes_app
from dev.fakes.smtp import print_message, serve_smtp
from dev.fakes.storage import create_storage_app
from dev.http_server import find_free_port, serve_in_thread
from dev.prepare import is_redis_available, migrate_and_import
from dev.sample_data.writing import write_sample_data
from dev.settings import (
    API_PORT,
    FAKES_PORT,
    SMTP_PORT,
    STORAGE_PORT,
    build_dev_settings,
    build_fakes_url,
)

# A phone on the same network connects to the API, the stand-ins and the bucket.
ALL_INTERFACES = "0.0.0.0"
REDIS_CLIENT_LOGGERS = ("flask-limiter", "forecost.task_queue", "forecost.users.sockets")


@click.group()
def cli() -> None:
    """Run one development process."""


@cli.command("api")
def run_api() -> None:
    """Serve the API, and restart it when its source changes."""
    if not is_redis_available():
        # `dev.prepare` has already warned once.
        for name in REDIS_CLIENT_LOGGERS:
            logging.getLogger(name).disabled = True
    run_simple(ALL_INTERFACES, API_PORT, create_app(), threaded=True, use_reloader=True)


@cli.command("fakes")
def run_fakes() -> None:
    """Serve the stand-ins, and print the mail that they receive."""
    with (
        serve_in_thread(create_fakes_app(), FAKES_PORT, ALL_INTERFACES),
        serve_smtp(SMTP_PORT, print_message),
    ):
        run_simple(ALL_INTERFACES, STORAGE_PORT, create_storage_app(), threaded=True)


@cli.command("worker")
def run_worker() -> None:
    """Run the background tasks of every queue."""
    # `npm run dev` stops when one of its processes exits, and Redis is optional there.
    while not is_redis_available():
        time.sleep(2)
    celery = create_app().extensions["celery"]
    celery.worker_main(["--quiet", "worker", "--pool=threads", "--queues=celery,imports"])


@cli.command("isolated")
def run_isolated() -> None:
    """Run everything on free ports and a temporary database, until stdin ends."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        data_directory = Path(stack.enter_context(TemporaryDirectory()))
        fakes_port = stack.enter_context(serve_in_thread(create_fakes_app()))
        storage_port = stack.enter_context(serve_in_thread(create_storage_app()))
        smtp_port = stack.enter_context(serve_smtp(find_free_port(), lambda _message: None))
        fakes_url, api_port = build_fakes_url(fakes_port), find_free_port()

        app = create_app(
            build_dev_settings(database_url, api_port, fakes_port, storage_port, smtp_port)
        )
        stack.enter_context(serve_in_thread(app, api_port))
        migrate_and_import(app, write_sample_data(data_directory, fakes_url))
        if is_redis_available():
            stack.enter_context(start_worker(app.extensions["celery"], perform_ping_check=False))

        click.echo(json.dumps({"apiUrl": f"http://127.0.0.1:{api_port}", "fakesUrl": fakes_url}))
        sys.stdin.read()


if __name__ == "__main__":
    cli()
