"""Signed cursors for keyset paging. A cursor holds the sort key of its page's last item."""

from contextlib import suppress

from itsdangerous import BadData, URLSafeSerializer

from forecost.errors import InvalidFieldsError
from forecost.settings import get_settings

SortKey = tuple[int, ...]


def encode_cursor(sort_key: SortKey | None, list_name: str) -> str | None:
    return None if sort_key is None else _create_serializer(list_name).dumps(sort_key)


def decode_cursor(cursor: str | None, list_name: str) -> SortKey | None:
    """Refuse a cursor that was altered, or that was encoded with another `list_name`."""
    if not cursor:
        return None
    with suppress(BadData):
        sort_key = tuple(_create_serializer(list_name).loads(cursor))
        # Base64 decoding ignores some alterations, such as an appended punctuation mark.
        if encode_cursor(sort_key, list_name) == cursor:
            return sort_key
    raise InvalidFieldsError({"cursor": "The cursor does not belong to this list."})


def _create_serializer(list_name: str) -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().session_secret.get_secret_value(), salt=list_name)
