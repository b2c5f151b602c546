"""Buffers a directory's entries on disk, so that it is complete before any rate file is read."""

import hashlib
from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import IO

import msgspec
from tqdm import tqdm

from forecost.providers.records import DirectoryEntry, ProviderType
from forecost.settings import get_settings


@dataclass(frozen=True)
class EntryFile:
    file: IO[bytes]
    entry_counts: Counter[ProviderType]
    digest: str

    def read_entries(self) -> Iterator[DirectoryEntry]:
        self.file.seek(0)
        entries = map(msgspec.json.Decoder(DirectoryEntry).decode, self.file)
        yield from _track_progress(entries, "Storing providers", self.entry_counts.total())


@contextmanager
def write_entry_file(entries: Iterable[DirectoryEntry]) -> Iterator[EntryFile]:
    encoder = msgspec.json.Encoder()
    content_hash = hashlib.sha256()
    entry_counts: Counter[ProviderType] = Counter()
    with TemporaryFile(dir=get_settings().scratch_directory) as file:
        for entry in _track_progress(entries, "Reading the directory"):
            line = encoder.encode(entry) + b"\n"
            file.write(line)
            content_hash.update(line)
            entry_counts[entry.type] += 1
        file.flush()
        yield EntryFile(file, entry_counts, content_hash.hexdigest())


def _track_progress(
    entries: Iterable[DirectoryEntry], description: str, total: int | None = None
) -> Iterable[DirectoryEntry]:
    return tqdm(entries, description, total, unit=" entries", delay=1, leave=False, disable=None)
