"""Temporary files for downloaded and decompressed content."""

import tempfile
from collections.abc import Iterable, Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from typing import IO

from tqdm import tqdm

from forecost.errors import SourceError

CHUNK_BYTES = 256 * 1024


@contextmanager
def report_file_errors(name: str) -> Iterator[None]:
    """Turn an OSError, such as a missing file or a full disk, into a SourceError for `name`."""
    try:
        yield
    except OSError as error:
        # The path in the error is the scratch file's when SCRATCH_DIRECTORY is unusable.
        raise SourceError(error.filename or name, error.strerror or str(error)) from error


def check_size(name: str, byte_count: int, maximum_bytes: int) -> None:
    if byte_count > maximum_bytes:
        raise SourceError(name, f"the content exceeds the size limit of {maximum_bytes:,} bytes")


def limit_size(name: str, chunks: Iterable[bytes], maximum_bytes: int) -> Iterator[bytes]:
    byte_count = 0
    for chunk in chunks:
        byte_count += len(chunk)
        check_size(name, byte_count, maximum_bytes)
        yield chunk


def write_scratch_file(name: str, chunks: Iterable[bytes], directory: Path | None) -> IO[bytes]:
    """Return an open, rewound file of `chunks`.

    The file has no directory entry, so not even a killed process leaves it behind.
    """
    progress_bar = tqdm(
        desc=Path(name).name, unit="B", unit_scale=True, delay=1, leave=False, disable=None
    )
    with report_file_errors(name), progress_bar, ExitStack() as close_on_error:
        file = close_on_error.enter_context(tempfile.TemporaryFile(dir=directory))
        for chunk in chunks:
            progress_bar.update(file.write(chunk))
        file.seek(0)
        close_on_error.pop_all()
    return file
