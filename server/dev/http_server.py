"""Serves a Flask application with Werkzeug's development server."""

import logging
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from flask import Flask
from werkzeug.serving import make_server, run_simple

# Werkzeug's access log prints query strings, which hold search terms and coordinates.
logging.getLogger("werkzeug").setLevel(logging.WARNING)


def serve_on_all_interfaces(app: Flask, port: int, use_reloader: bool = False) -> None:
    """Serve `app` until interrupted, also to a phone on the same network."""
    run_simple("0.0.0.0", port, app, threaded=True, use_reloader=use_reloader)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


@contextmanager
def serve_in_thread(app: Flask, port: int = 0) -> Iterator[int]:
    """Serve `app` on the loopback interface and yield its port. Port 0 selects a free one."""
    server = make_server("127.0.0.1", port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield server.port
    finally:
        server.shutdown()
