"""The entry point of Celery workers and of the scheduler: `celery -A forecost.worker`."""

from celery import Celery
from celery.schedules import crontab

from forecost.accounts.tasks import delete_expired_exports
from forecost.app import create_app
from forecost.imports.tasks import enqueue_insurer_syncs

celery: Celery = create_app().extensions["celery"]
celery.conf.update(
    beat_schedule={
        "delete-expired-exports": {
            "task": delete_expired_exports.name,
            "schedule": crontab(minute=0),
        },
        # 08:00 UTC is night in the United States.
        "sync-insurers": {
            "task": enqueue_insurer_syncs.name,
            "schedule": crontab(hour=8, minute=0),
        },
    },
    # An import can take hours, so it has workers apart from those that send mail.
    task_routes={"forecost.imports.tasks.*": {"queue": "imports"}},
    # A busy worker would otherwise reserve a network that an idle one could import.
    worker_disable_prefetch=True,
)
