"""Mail about changes to an account. It names no insurer, plan or health detail."""

from dataclasses import dataclass

from celery import shared_task

from forecost.clients.smtp import MailUnavailableError, send_mail
from forecost.task_queue import enqueue_task


@dataclass(frozen=True)
class Notice:
    subject: str
    body: str


PLAN_LINKED = Notice(
    "Your plan is linked to Forecost",
    "An insurance plan was just linked to your Forecost account.\n\n"
    "If this wasn’t you, open Forecost and unlink it under Account.",
)
LINK_EXPIRED = Notice(
    "Relink your plan in Forecost",
    "Your insurer has ended its connection to Forecost.\n\n"
    "To keep searching and seeing your costs, open Forecost and relink your plan.",
)
ACCOUNT_DELETED = Notice(
    "Your Forecost account was deleted",
    "Your Forecost account and everything we stored about you have been deleted.\n\n"
    "Your insurance coverage is not affected.",
)


def enqueue_notice(email: str | None, notice: Notice) -> None:
    """Call this after the commit. A user without an `email` gets no mail."""
    if email:
        enqueue_task(send_notice, email, notice.subject, notice.body)


# The delays double from 30 seconds up to Celery's maximum of 10 minutes: 75 minutes in all.
@shared_task(
    autoretry_for=[MailUnavailableError], max_retries=10, retry_backoff=30, retry_jitter=False
)
def send_notice(email: str, subject: str, body: str) -> None:
    send_mail(email, subject, body)
