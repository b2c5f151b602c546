"""The scheduled sync: one task for each insurer, then one for each of its networks."""

import logging

from celery import shared_task

from forecost.imports.configuration.loading import load_insurers
from forecost.imports.insurer_import import retire_unlisted_insurers
from forecost.imports.reports import format_report
from forecost.imports.runs import ImportReport, Outcome
from forecost.imports.sync import sync_network, sync_shared_datasets
from forecost.settings import get_settings

logger = logging.getLogger(__name__)


@shared_task
def enqueue_insurer_syncs() -> None:
    insurers = load_insurers(get_settings().insurers_file)
    for retired_id in retire_unlisted_insurers(insurers):
        logger.warning("Insurer %s was retired: the insurers file no longer lists it.", retired_id)
    for insurer in insurers:
        run_insurer_sync.delay(insurer.id)


@shared_task
def run_insurer_sync(insurer_id: str) -> None:
    [insurer] = load_insurers(get_settings().insurers_file, insurer_id)
    for report in sync_shared_datasets(insurer):
        _log_report(report)
    for network in insurer.networks:
        run_network_sync.delay(insurer.id, network.id)


@shared_task
def run_network_sync(insurer_id: str, network_id: str) -> None:
    [insurer] = load_insurers(get_settings().insurers_file, insurer_id)
    for network in insurer.networks:
        if network.id == network_id:
            _log_report(sync_network(insurer, network))


def _log_report(report: ImportReport) -> None:
    level = logging.ERROR if report.outcome is Outcome.FAILED else logging.INFO
    logger.log(level, "%s", format_report(report))
