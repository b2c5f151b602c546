"""gunicorn's configuration: `gunicorn --config python:forecost.gunicorn_config`."""

import logging
import sys

from gunicorn.glogging import Logger

from forecost.tracebacks import format_redacted_traceback


class RedactingLogger(Logger):  # type: ignore[misc]
    """Keeps URLs and headers, which gunicorn quotes when a request fails, out of the error log."""

    def exception(self, msg: object, *_args: object) -> None:
        error = sys.exception()
        self.error(
            "%s\n%s", str(msg).replace(" %s", ""), error and format_redacted_traceback(error)
        )

    def warning(self, msg: str, *args: object, **kwargs: object) -> None:
        is_request_quoted = msg.startswith("Invalid request from")
        super().warning("Invalid HTTP request." if is_request_quoted else msg, *args, **kwargs)


wsgi_app = "forecost.app:create_app()"
# Validates the settings before the port opens.
preload_app = True
worker_class = "gthread"
threads = 8
# Longer than the usual idle timeout of a proxy, so that it never reuses a closing connection.
keepalive = 75
control_socket_disable = True

logging.basicConfig(format="[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s")
logger_class = RedactingLogger
accesslog = "-"
# The operation id replaces the URL, which holds search terms, provider ids and coordinates.
access_log_format = "%(t)s %(m)s %({x-operation-id}o)s %(s)s %(M)s ms"
