"""Runs the import of one dataset under its lock, and records how it ends."""

import logging
import sqlite3
from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from forecost.clients.downloads import Source, describe_source
from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.configuration.schema import InsurerConfig
from forecost.imports.downloaders import create_downloader
from forecost.imports.locks import try_import_lock
from forecost.imports.models import ImportStatus

MAXIMUM_NAMED_SOURCE_COUNT = 3

logger = logging.getLogger(__name__)


class Outcome(StrEnum):
    IMPORTED = "imported"
    UNCHANGED = "unchanged"
    LOCKED = "skipped, because another process is importing it"
    FAILED = "failed"


class ImportReport(NamedTuple):
    outcome: Outcome
    status: ImportStatus


@dataclass(frozen=True)
class ImportResult:
    fingerprint: str | None
    kept_counts: dict[str, int]
    linked_fingerprints: dict[str, str | None] = field(default_factory=dict)
    valid_through: date | None = None


class ImportRun:
    def __init__(self, insurer: InsurerConfig, status: ImportStatus, is_forced: bool) -> None:
        self.insurer = insurer
        self.status = status
        self.is_forced = is_forced
        self.downloader = create_downloader(insurer)
        self.discards: Counter[str] = Counter()

    def start_step(self, action: str, sources: Sequence[Source]) -> None:
        self.status.unfinished_step = f"{action} {describe_sources(sources)}"
        db.session.commit()

    def is_unchanged(self, fingerprint: str | None) -> bool:
        """Return whether an import with `fingerprint` would repeat the last one."""
        if self.is_forced or fingerprint is None or fingerprint != self.status.fingerprint:
            return False
        if datetime.now(UTC).date() > (self.status.valid_through or date.max):
            return False
        return all(
            previous is not None and previous == self.downloader.get_fingerprint(url)
            for url, previous in self.status.linked_fingerprints.items()
        )


# Returns None when the dataset is unchanged.
Importer = Callable[[ImportRun], ImportResult | None]


def run_import(
    insurer: InsurerConfig, dataset: str, importer: Importer, is_forced: bool
) -> ImportReport:
    status = get_or_create_status(insurer.id, dataset)
    with try_import_lock(status.id) as is_acquired:
        if not is_acquired:
            return ImportReport(Outcome.LOCKED, status)
        db.session.refresh(status)
        status.checked_at = datetime.now(UTC)
        status.unfinished_step = "checking for changes"
        status.error = None
        db.session.commit()
        outcome = _run_importer(importer, ImportRun(insurer, status, is_forced))
        db.session.commit()
    return ImportReport(outcome, status)


def get_or_create_status(insurer_id: str, dataset: str) -> ImportStatus:
    key = {"insurer_id": insurer_id, "dataset": dataset}
    db.session.execute(insert(ImportStatus).values(key).on_conflict_do_nothing())
    db.session.commit()
    return db.session.scalars(select(ImportStatus).filter_by(**key)).one()


def describe_sources(sources: Sequence[Source]) -> str:
    names = ", ".join(map(describe_source, sources[:MAXIMUM_NAMED_SOURCE_COUNT])) or "no file"
    unnamed_count = len(sources) - MAXIMUM_NAMED_SOURCE_COUNT
    return f"{names} and {unnamed_count} more" if unnamed_count > 0 else names


def _run_importer(importer: Importer, run: ImportRun) -> Outcome:
    try:
        result = importer(run)
    except Exception as error:
        # No failure of one dataset may stop the others.
        _record_failure(run.status, error)
        return Outcome.FAILED
    run.status.unfinished_step = None
    if result is None:
        return Outcome.UNCHANGED
    _record_result(run.status, result, run.discards)
    return Outcome.IMPORTED


def _record_failure(status: ImportStatus, error: Exception) -> None:
    db.session.rollback()
    # A full scratch disk raises the last two.
    if isinstance(error, SourceError | OSError | sqlite3.OperationalError):
        message = str(error)
    else:
        logger.exception("The import of %s %s failed.", status.insurer_id, status.dataset)
        message = f"{type(error).__name__}: {error}"
    # The message can quote a file, and PostgreSQL cannot store a NUL character.
    status.error = message.replace("\x00", "")


def _record_result(status: ImportStatus, result: ImportResult, discards: Counter[str]) -> None:
    status.imported_at = datetime.now(UTC)
    status.fingerprint = result.fingerprint
    status.linked_fingerprints = result.linked_fingerprints
    status.valid_through = result.valid_through
    status.kept_counts = result.kept_counts
    status.discard_counts = {str(reason): count for reason, count in (+discards).most_common()}
