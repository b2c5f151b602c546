"""Keeps a slow or unavailable insurer from delaying a member's requests."""

import logging
from datetime import UTC, datetime, timedelta
from typing import Any

from celery import Task
from flask import request

from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.extensions import db
from forecost.links.models import InsuranceLink
from forecost.links.queries import lock_link
from forecost.task_queue import enqueue_task

# The app's own timeout is 10 seconds.
REQUEST_TIMEOUT_SECONDS = 5.0
TASK_TIMEOUT_SECONDS = 120.0
BACKOFF_DURATION = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def get_request_deadline() -> Deadline:
    """Return the deadline that all insurer reads of the current request share."""
    deadline: Deadline = request.environ.setdefault(
        "forecost.insurer_deadline", Deadline(REQUEST_TIMEOUT_SECONDS)
    )
    return deadline


def start_backoff(link: InsuranceLink) -> None:
    link.retry_at = datetime.now(UTC) + BACKOFF_DURATION


def defer_read(link: InsuranceLink, error: InsurerUnavailableError, task: "Task[Any, Any]") -> None:
    """Record a request's failed read, and enqueue `task(link_id)` once in each backoff period."""
    log_failed_read(link, error)
    lock_link(link)
    is_first_failure = not link.is_in_backoff
    if is_first_failure:
        start_backoff(link)
    db.session.commit()
    if is_first_failure:
        enqueue_task(task, str(link.id))


def log_failed_read(link: InsuranceLink, error: InsurerUnavailableError) -> None:
    logger.warning("A read from insurer %s failed: %s.", link.insurer_id, error.cause)
