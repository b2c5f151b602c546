"""Finds providers whose name has a word that starts with each typed word."""

from dataclasses import replace
from string import ascii_lowercase

from sqlalchemy import ColumnElement, Text, and_, any_, exists, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from forecost.extensions import db
from forecost.providers.names import extract_search_words
from forecost.providers.tables import name_index_table, name_token_table
from forecost.search.area import SearchArea, build_band_condition
from forecost.search.matches import Matches, find_matches
from forecost.search.schemas import Radius, SearchFilters

# In a shorter word, one edit too often gives an unrelated name.
MINIMUM_CORRECTABLE_LENGTH = 4


def find_name_matches(term: str, area: SearchArea, filters: SearchFilters) -> Matches | None:
    """Return None when `term` matches no name in the whole network."""
    condition = _resolve_name(extract_search_words(term), area)
    return None if condition is None else find_matches(name_index_table, condition, area, filters)


def _resolve_name(words: list[str], area: SearchArea) -> ColumnElement[bool] | None:
    """Return the condition for `words`, which allows typos only when no name nearby matches.

    Nearby is the largest radius, so that a smaller radius or a filter only ever removes matches.
    """
    if not words:
        return None
    is_nearby = replace(area, radius_miles=max(Radius)).build_condition(name_index_table)
    as_typed = _build_name_condition({word: [] for word in words})
    if _has_match(as_typed, is_nearby):
        return as_typed
    corrections = {word: _find_corrections(word, area.network_id) for word in words}
    with_typos = _build_name_condition(corrections)
    if _has_match(with_typos, is_nearby):
        return with_typos
    is_in_network = and_(
        name_index_table.c.network_id == area.network_id,
        build_band_condition(name_index_table, south=-90, north=90),
    )
    return as_typed if _has_match(as_typed, is_in_network) else None


def _build_name_condition(corrections_by_word: dict[str, list[str]]) -> ColumnElement[bool]:
    """Look up the longest word in the index, and test the others on the rows that it finds."""
    *other_words, longest_word = sorted(corrections_by_word, key=len)
    token, all_tokens = name_index_table.c.token, name_index_table.c.all_tokens
    # Words and tokens consist of a-z and 0-9, which sort before "~" and are no LIKE wildcards.
    index_condition = and_(token >= longest_word, token < f"{longest_word}~")
    if corrections := corrections_by_word[longest_word]:
        index_condition = or_(index_condition, token == any_(literal(corrections, ARRAY(Text))))
    conditions = [index_condition]
    for word in other_words:
        patterns = [f"% {word}%", *(f"% {variant} %" for variant in corrections_by_word[word])]
        conditions.append(all_tokens.like(any_(literal(patterns, ARRAY(Text)))))
    return and_(*conditions)


def _has_match(*conditions: ColumnElement[bool]) -> bool:
    return bool(db.session.scalar(select(exists().where(*conditions))))


def _find_corrections(word: str, network_id: int) -> list[str]:
    if len(word) < MINIMUM_CORRECTABLE_LENGTH:
        return []
    query = select(name_token_table.c.token).where(
        name_token_table.c.network_id == network_id,
        name_token_table.c.token == any_(literal(_list_single_edits(word), ARRAY(Text))),
    )
    return list(db.session.scalars(query))


def _list_single_edits(word: str) -> list[str]:
    """Return every result of one deletion, transposition, insertion or substitution."""
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + tail for letter in ascii_lowercase)
        edits.update(head + letter + tail[1:] for letter in ascii_lowercase)
    return list(edits)
