"""The Celery application, and best-effort publishing from requests."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}

logger = logging.getLogger(__name__)


def create_celery(app: Flask, redis_url: str) -> "Celery[Any]":
    """Return a Celery application whose tasks run in an application context of `app`."""

    class ContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, broker=redis_url, task_cls=ContextTask)
    celery.conf.task_ignore_result = True
    celery.set_default()
    return celery


def enqueue_task(task: "Task[Any, Any]", *args: object) -> bool:
    """Publish `task`, and return False instead of waiting when Redis is unavailable."""
    transport_options = {**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
    try:
        with task.app.connection_for_write(transport_options=transport_options) as connection:
            task.apply_async(args, producer=task.app.amqp.Producer(connection), retry=False)
    except OperationalError:
        logger.warning("Task %s was not published: the broker is unavailable.", task.name)
        return False
    return True
