"""The `flask insurers` commands. Each exits with status 1 if anything that it reports failed."""

import sys

import click
from flask.cli import AppGroup
from sqlalchemy import select
from tqdm import tqdm

from forecost.command_errors import report_command_errors
from forecost.extensions import db
from forecost.imports.checks import check_insurer
from forecost.imports.configuration.loading import load_insurers
from forecost.imports.configuration.schema import InsurerConfig
from forecost.imports.insurer_import import retire_unlisted_insurers
from forecost.imports.models import ImportStatus
from forecost.imports.reports import format_report, format_status, get_dataset_state
from forecost.imports.runs import Outcome
from forecost.imports.sync import list_dataset_names, sync_datasets
from forecost.settings import get_settings

insurers_cli = AppGroup("insurers", help="Import the data that INSURERS_FILE names.")


@insurers_cli.command("sync")
@click.argument("insurer_id", required=False)
@click.option("--force", "is_forced", is_flag=True, help="Import even what is unchanged.")
@report_command_errors()
def run_sync(insurer_id: str | None, is_forced: bool) -> None:
    """Import plans, reviews, providers and prices."""
    insurers = load_insurers(get_settings().insurers_file, insurer_id)
    if insurer_id is None:
        for retired_id in retire_unlisted_insurers(insurers):
            click.echo(f"{retired_id}: retired, because the insurers file no longer lists it")
    dataset_count = sum(len(list_dataset_names(insurer)) for insurer in insurers)
    reports = sync_datasets(insurers, is_forced)
    has_failure = False
    for report in tqdm(
        reports, "Syncing", dataset_count, unit="dataset", leave=False, disable=None
    ):
        tqdm.write(format_report(report))
        has_failure |= report.outcome is Outcome.FAILED
    sys.exit(int(has_failure))


@insurers_cli.command("check")
@click.argument("insurer_id", required=False)
@report_command_errors()
def run_checks(insurer_id: str | None) -> None:
    """Probe the configured files, servers and secrets."""
    has_failure = False
    for insurer in load_insurers(get_settings().insurers_file, insurer_id):
        for subject, error in check_insurer(insurer):
            summary = f"failed\n  cause: {error}" if error else "ok"
            click.echo(f"{insurer.id} {subject}: {summary}")
            has_failure |= error is not None
    sys.exit(int(has_failure))


@insurers_cli.command("status")
@click.argument("insurer_id", required=False)
@report_command_errors()
def print_status(insurer_id: str | None) -> None:
    """Show what is loaded, its age and any failure."""
    has_failure = False
    for insurer in load_insurers(get_settings().insurers_file, insurer_id):
        for status in _list_statuses(insurer):
            state = get_dataset_state(status)
            click.echo(format_status(status, state))
            has_failure |= not state.is_healthy
    sys.exit(int(has_failure))


def _list_statuses(insurer: InsurerConfig) -> list[ImportStatus]:
    statuses = db.session.scalars(select(ImportStatus).filter_by(insurer_id=insurer.id))
    status_by_dataset = {status.dataset: status for status in statuses}
    return [
        status_by_dataset.get(dataset) or ImportStatus(insurer_id=insurer.id, dataset=dataset)
        for dataset in list_dataset_names(insurer)
    ]
