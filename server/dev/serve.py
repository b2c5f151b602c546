"""Runs one development process: `python -m dev.serve --help` lists them.

Each command imports what it runs, because the application and moto take seconds to import.
"""

import gc
import json
import logging
import signal
import sys
import time

import click
from flask import Flask
from werkzeug.serving import is_running_from_reloader, run_simple

from dev.http_server import serve_in_thread
from dev.settings import API_PORT, FAKES_PORT, SMTP_PORT, STORAGE_PORT

# A phone on the same network connects to the API, the stand-ins and the bucket.
ALL_INTERFACES = "0.0.0.0"
REDIS_CLIENT_LOGGERS = ("flask-limiter", "forecost.task_queue", "forecost.users.sockets")


@click.group()
def cli() -> None:
    """Run one development process."""
    # With the default threshold, garbage collection takes 30% of the import time.
    gc.set_threshold(50_000)


@cli.command("api")
def run_api() -> None:
    """Serve the API, and restart it when its source changes."""
    # The reloader's parent process only holds the port, so it needs no application.
    app = _create_api_app() if is_running_from_reloader() else Flask(__name__)
    run_simple(ALL_INTERFACES, API_PORT, app, threaded=True, use_reloader=True)


def _create_api_app() -> Flask:
    from dev.app import create_app
    from dev.prepare import is_redis_available

    if not is_redis_available():
        # `dev.prepare` has already warned once.
        for name in REDIS_CLIENT_LOGGERS:
            logging.getLogger(name).disabled = True
    return create_app()


@cli.command("fakes")
def run_fakes() -> None:
    """Serve the stand-ins, and print the mail that they receive."""
    from dev.fakes.app import create_fakes_app
    from dev.fakes.smtp import print_message, serve_smtp
    from dev.fakes.storage import create_storage_app

    with (
        serve_in_thread(create_fakes_app(), FAKES_PORT, ALL_INTERFACES),
        serve_smtp(SMTP_PORT, print_message),
    ):
        run_simple(ALL_INTERFACES, STORAGE_PORT, create_storage_app(), threaded=True)


@cli.command("worker")
def run_worker() -> None:
    """Run the background tasks of every queue."""
    from dev.app import create_app
    from dev.prepare import is_redis_available

    # `npm run dev` stops when one of its processes exits, and Redis is optional there.
    while not is_redis_available():
        time.sleep(2)
    celery = create_app().extensions["celery"]
    celery.worker_main(["--quiet", "worker", "--pool=threads", "--queues=celery,imports"])


@cli.command("isolated")
def run_isolated() -> None:
    """Run everything on free ports and a temporary database, until stdin ends."""
    from dev.isolated import serve_isolated_stack

    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with serve_isolated_stack() as urls:
        click.echo(json.dumps(urls))
        sys.stdin.read()


if __name__ == "__main__":
    cli()
