"""Serves a WSGI application from a background thread."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from flask import Flask
from werkzeug.serving import make_server


@contextmanager
def serve_in_thread(app: Flask, port: int = 0) -> Iterator[int]:
    """Serve `app` on the loopback interface and yield its port. Port 0 selects a free one."""
    server = make_server("127.0.0.1", port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield server.port
    finally:
        server.shutdown()
