"""Serves a Flask application with Werkzeug's development server."""

import logging
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from flask import Flask
from werkzeug.serving import make_server

SHUTDOWN_POLL_SECONDS = 0.05

# Werkzeug's access log prints query strings, which hold search terms and coordinates.
logging.getLogger("werkzeug").setLevel(logging.WARNING)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


@contextmanager
def serve_in_thread(app: Flask, port: int = 0, host: str = "127.0.0.1") -> Iterator[int]:
    """Serve `app` and yield its port. Port 0 selects a free one."""
    server = make_server(host, port, app, threaded=True)
    Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
    try:
        yield server.port
    finally:
        server.shutdown()
