"""A complete stack for the app's tests, which shares nothing with `npm run dev`."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from celery.contrib.testing.worker import start_worker

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.fakes.app import create_fakes_app
from dev.fakes.smtp import serve_smtp
from dev.fakes.storage import create_storage_app
from dev.http_server import find_free_port, serve_in_thread
from dev.prepare import is_redis_available, migrate_and_import
from dev.sample_data.writing import write_sample_data
from dev.settings import build_dev_settings, build_fakes_url


@contextmanager
def serve_isolated_stack() -> Iterator[dict[str, str]]:
    """Run on free ports and a temporary database, and yield the URLs of the API and the fakes."""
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

        yield {"apiUrl": f"http://127.0.0.1:{api_port}", "fakesUrl": fakes_url}
