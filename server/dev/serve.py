"""Runs one development process: `python -m dev.serve --help` lists them."""

import json
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event

import click

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.fakes.app import create_fakes_app
from dev.http_server import find_free_port, serve_in_thread, serve_on_all_interfaces
from dev.prepare import is_redis_available, migrate_and_import
from dev.sample_data.writing import write_sample_data
from dev.settings import API_PORT, FAKES_PORT, build_dev_settings, build_fakes_url


@click.group()
def cli() -> None:
    """Run one development process."""


@cli.command("api")
def run_api() -> None:
    """Serve the API, and restart it when its source changes."""
    serve_on_all_interfaces(create_app(), API_PORT, use_reloader=True)


@cli.command("fakes")
def run_fakes() -> None:
    """Serve the stand-ins."""
    serve_on_all_interfaces(create_fakes_app(), FAKES_PORT)


@cli.command("worker")
def run_worker() -> None:
    """Run background tasks."""
    # `npm run dev` stops when one of its processes exits, and Redis is optional there.
    if not is_redis_available():
        Event().wait()
    create_app().extensions["celery"].worker_main(["--quiet", "worker", "--pool=threads"])


@cli.command("isolated")
def run_isolated() -> None:
    """Serve the API and the stand-ins on free ports and a temporary database, until stdin ends."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        data_directory = Path(stack.enter_context(TemporaryDirectory()))
        fakes_port = stack.enter_context(serve_in_thread(create_fakes_app()))
        fakes_url, api_port = build_fakes_url(fakes_port), find_free_port()

        app = create_app(build_dev_settings(database_url, api_port, fakes_port))
        migrate_and_import(app, write_sample_data(data_directory, fakes_url))
        stack.enter_context(serve_in_thread(app, api_port))

        click.echo(json.dumps({"apiUrl": f"http://127.0.0.1:{api_port}", "fakesUrl": fakes_url}))
        sys.stdin.read()


if __name__ == "__main__":
    cli()
