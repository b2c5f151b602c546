"""Finishes, with a longer timeout, the reads that a request could not wait for."""

from collections.abc import Callable
from contextlib import suppress
from uuid import UUID

from celery import shared_task

from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.extensions import db
from forecost.links.backoff import TASK_TIMEOUT_SECONDS, log_failed_read
from forecost.links.coverages import sync_coverage
from forecost.links.errors import LinkChangedError, LinkExpiredError
from forecost.links.models import InsuranceLink
from forecost.links.schemas import LinkStatus


@shared_task
def finish_coverage_sync(link_id: str) -> None:
    run_deferred_read(link_id, sync_coverage)


def run_deferred_read(link_id: str, sync: Callable[[InsuranceLink, Deadline], object]) -> None:
    """Call `sync`, unless the link has ended or a later read has succeeded."""
    link = db.session.get(InsuranceLink, UUID(link_id))
    if link is None or link.status is LinkStatus.EXPIRED or link.retry_at is None:
        return
    try:
        with suppress(LinkChangedError, LinkExpiredError):
            sync(link, Deadline(TASK_TIMEOUT_SECONDS))
    except InsurerUnavailableError as error:
        log_failed_read(link, error)
