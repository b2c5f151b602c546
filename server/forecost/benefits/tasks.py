from celery import shared_task

from forecost.benefits.sync import sync_benefits
from forecost.links.tasks import run_deferred_read


@shared_task
def finish_benefits_sync(link_id: str) -> None:
    """Read the claims that a request could not wait for."""
    run_deferred_read(link_id, sync_benefits)
