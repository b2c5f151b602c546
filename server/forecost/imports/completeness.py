"""Refuses a directory that is well-formed but has lost its providers."""

from forecost.errors import SourceError
from forecost.imports.configuration.schema import DirectoryConfig
from forecost.imports.directories.entry_file import EntryFile
from forecost.imports.runs import ImportRun, describe_sources
from forecost.providers.records import ProviderType

# Losing over half of this many doctors or facilities more likely means an incomplete export.
MINIMUM_COMPARED_ENTRY_COUNT = 100
NAMED_DISCARD_REASON_COUNT = 3


def get_entry_counts(entry_file: EntryFile) -> dict[str, int]:
    return {
        f"{provider_type} entries": entry_file.entry_counts[provider_type]
        for provider_type in ProviderType
    }


def require_complete_directory(
    directory: DirectoryConfig, entry_file: EntryFile, run: ImportRun
) -> None:
    previous_counts = {} if run.is_forced else run.status.kept_counts
    if cause := _find_loss(get_entry_counts(entry_file), previous_counts):
        for reason, count in run.discards.most_common(NAMED_DISCARD_REASON_COUNT):
            cause += f"; discarded {count:,} ({reason})"
        raise SourceError(describe_sources(directory.sources), cause)


def _find_loss(counts: dict[str, int], previous_counts: dict[str, int]) -> str | None:
    if not any(counts.values()):
        return "the directory lists no current provider of this network"
    for name, count in counts.items():
        previous_count = previous_counts.get(name, 0)
        if previous_count >= MINIMUM_COMPARED_ENTRY_COUNT and count < previous_count / 2:
            return f"{name} fell from {previous_count:,} to {count:,}; --force accepts that"
    return None
