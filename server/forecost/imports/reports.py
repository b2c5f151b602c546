"""Describes imports to the operator."""

from collections.abc import Iterator
from datetime import UTC, datetime
from enum import StrEnum

from babel.dates import format_timedelta

from forecost.imports.locks import is_import_locked
from forecost.imports.models import ImportStatus
from forecost.imports.runs import ImportReport, Outcome


class DatasetState(StrEnum):
    CURRENT = "ok"
    RUNNING = "running"
    FAILED = "failed"
    INTERRUPTED = "interrupted"
    NEVER_IMPORTED = "never imported"

    @property
    def is_healthy(self) -> bool:
        return self in (DatasetState.CURRENT, DatasetState.RUNNING)


def get_dataset_state(status: ImportStatus) -> DatasetState:
    if status.error:
        return DatasetState.FAILED
    if status.unfinished_step:
        return DatasetState.RUNNING if is_import_locked(status.id) else DatasetState.INTERRUPTED
    return DatasetState.CURRENT if status.imported_at else DatasetState.NEVER_IMPORTED


def format_report(report: ImportReport) -> str:
    outcome, status = report
    details = []
    if outcome is Outcome.IMPORTED:
        details = [f"kept {_format_kept_counts(status)}", *_describe_discards(status)]
    elif outcome is Outcome.FAILED:
        details = [f"step: {status.unfinished_step}", f"cause: {status.error}"]
    return _format_section(status, outcome, details)


def format_status(status: ImportStatus, state: DatasetState) -> str:
    return _format_section(status, state, list(_describe_status(status, state)))


def _describe_status(status: ImportStatus, state: DatasetState) -> Iterator[str]:
    if status.imported_at:
        yield f"serving {_format_kept_counts(status)}"
        yield f"imported {_format_time(status.imported_at)}"
    if status.checked_at:
        yield f"last sync {_format_time(status.checked_at)}"
    if status.unfinished_step:
        yield f"step: {status.unfinished_step}"
    if state is DatasetState.FAILED:
        yield f"cause: {status.error}"
    if state is DatasetState.INTERRUPTED:
        yield "cause: the importing process was stopped or killed"


def _describe_discards(status: ImportStatus) -> list[str]:
    return [f"discarded {count:>11,}  {reason}" for reason, count in status.discard_counts.items()]


def _format_section(status: ImportStatus, summary: str, details: list[str]) -> str:
    return "\n  ".join([f"{status.insurer_id} {status.dataset}: {summary}", *details])


def _format_kept_counts(status: ImportStatus) -> str:
    return ", ".join(f"{name}: {count:,}" for name, count in status.kept_counts.items())


def _format_time(time: datetime) -> str:
    age = format_timedelta(datetime.now(UTC) - time, locale="en")
    return f"{time.astimezone(UTC):%Y-%m-%d %H:%M} UTC, {age} ago"
