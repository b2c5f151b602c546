"""The Celery application, and best-effort publishing from requests."""

import logging
from typing import Any
from urllib.parse import urlsplit

from celery import Celery, Task
from celery.exceptions import CeleryError
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from redis import RedisError
from redis.connection import parse_url

from forecost.errors import SourceError
from forecost.settings import Settings
from forecost.tracebacks import format_redacted_traceback

REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}

logger = logging.getLogger(__name__)


class RedactedTaskError(Exception):
    """Replaces a task's unexpected exception, whose message Celery would log."""


def create_celery(app: Flask, settings: Settings) -> "Celery[Any]":
    """Return a Celery application whose tasks run in an application context of `app`."""

    class ContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            try:
                with app.app_context():
                    return self.run(*args, **kwargs)
            except (CeleryError, SourceError):
                raise
            except Exception as error:
                raise RedactedTaskError(format_redacted_traceback(error)) from None

    celery = Celery(app.name, task_cls=ContextTask)
    celery.conf.update(
        # Celery refuses most of the query parameters that redis-py accepts.
        broker_url=urlsplit(settings.redis_url)._replace(query="").geturl(),
        broker_use_ssl=_build_tls_options(settings.redis_url),
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    celery.set_default()
    return celery


def _build_tls_options(redis_url: str) -> dict[str, Any] | None:
    """Verify the certificate unless `redis_url` says otherwise. Celery's default is not to."""
    if urlsplit(redis_url).scheme != "rediss":
        return None
    options = parse_url(redis_url)  # type: ignore[no-untyped-call]
    tls_options = {name: value for name, value in options.items() if name.startswith("ssl_")}
    return {"ssl_cert_reqs": "required"} | tls_options


def enqueue_task(task: "Task[Any, Any]", *args: object) -> bool:
    """Publish `task`, and return False instead of waiting when Redis is unavailable."""
    celery = current_app.extensions["celery"]
    transport_options = {**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
    try:
        with celery.connection_for_write(transport_options=transport_options) as connection:
            producer = celery.amqp.Producer(connection)
            celery.tasks[task.name].apply_async(args, producer=producer, retry=False)
    except (OperationalError, RedisError):
        logger.warning("Task %s was not published: the broker is unavailable.", task.name)
        return False
    return True
