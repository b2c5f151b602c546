"""Holds a directory's resources on disk, since they arrive in any order and exceed memory."""

import sqlite3
from collections import Counter
from collections.abc import Collection, Iterable, Iterator
from tempfile import NamedTemporaryFile
from typing import TypeVar

import msgspec

from forecost.imports.directories.entries import DiscardReason
from forecost.imports.directories.plan_net.resources import Membership, Resource
from forecost.settings import get_settings

ResourceType = TypeVar("ResourceType", bound=Resource)
MembershipType = TypeVar("MembershipType", bound=Membership)

# The file is deleted after the import, so it needs no durability.
_SCHEMA = """
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    PRAGMA cache_size = -131072;
    CREATE TABLE resource (type TEXT, id TEXT, location_id TEXT, data BLOB, UNIQUE (type, id));
    CREATE INDEX membership ON resource (type, location_id, id) WHERE location_id IS NOT NULL;
"""


class ResourceStore:
    """Keeps the last version of each resource, and no membership of another network."""

    def __init__(self, network_ids: Collection[str], discards: Counter[str]) -> None:
        self.network_ids = frozenset(network_ids)
        self._discards = discards
        # The open file loses its name at once, so not even a killed process leaves it behind.
        with NamedTemporaryFile(dir=get_settings().scratch_directory) as file:
            self._connection = sqlite3.connect(file.name)
            self._connection.executescript(_SCHEMA)

    def close(self) -> None:
        self._connection.close()

    def add_resources(self, resources: Iterable[Resource]) -> None:
        statement = "INSERT OR REPLACE INTO resource VALUES (?, ?, ?, ?)"
        self._connection.executemany(statement, self._encode_rows(resources))

    def find_resource(
        self, resource_type: type[ResourceType], resource_id: str
    ) -> ResourceType | None:
        query = "SELECT data FROM resource WHERE type = ? AND id = ?"
        row = self._connection.execute(query, (resource_type.__name__, resource_id)).fetchone()
        return msgspec.msgpack.decode(row[0], type=resource_type) if row else None

    def iterate_memberships(self, resource_type: type[MembershipType]) -> Iterator[MembershipType]:
        """Order by location, so that a small cache serves the many providers of one address."""
        query = """
            SELECT data FROM resource WHERE type = ? AND location_id IS NOT NULL
            ORDER BY location_id, id
        """
        for (data,) in self._connection.execute(query, (resource_type.__name__,)):
            yield msgspec.msgpack.decode(data, type=resource_type)

    def _encode_rows(self, resources: Iterable[Resource]) -> Iterator[tuple[object, ...]]:
        encoder = msgspec.msgpack.Encoder()
        for resource in resources:
            location_id = None
            if isinstance(resource, Membership):
                if self.network_ids.isdisjoint(resource.network_ids):
                    self._discards[DiscardReason.OUT_OF_NETWORK] += 1
                    continue
                location_id = resource.location[0].id if resource.location else ""
            yield type(resource).__name__, str(resource.id), location_id, encoder.encode(resource)
