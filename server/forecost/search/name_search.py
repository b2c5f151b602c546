"""Finds providers whose name has a word that starts with each typed word."""

from dataclasses import replace
from string import ascii_lowercase

from sqlalchemy import Text, all_, and_, any_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from forecost.extensions import db
from forecost.providers.names import extract_search_words
from forecost.providers.tables import name_index_table, name_token_table
from forecost.search.area import SearchArea, build_cell_condition, build_cell_parameters
from forecost.search.matches import Matches, MatchQuery
from forecost.search.schemas import Radius, SearchFilters

# In a shorter word, one edit too often gives an unrelated name.
MINIMUM_CORRECTABLE_LENGTH = 4

# The index finds the longest word, and the other words are tested on the rows that it finds.
_NAME_CONDITION = and_(
    or_(
        and_(
            name_index_table.c.token >= bindparam("prefix"),
            name_index_table.c.token < bindparam("prefix_end"),
        ),
        name_index_table.c.token == any_(bindparam("corrections", type_=ARRAY(Text))),
    ),
    name_index_table.c.all_tokens.regexp_match(all_(bindparam("patterns", type_=ARRAY(Text)))),
)
_NAME_QUERY = MatchQuery(name_index_table, _NAME_CONDITION)
_HAS_MATCH_QUERY = select(exists().where(_NAME_CONDITION, build_cell_condition(name_index_table)))
_KNOWN_TOKENS_QUERY = select(name_token_table.c.token).where(
    name_token_table.c.network_id == bindparam("network_id"),
    name_token_table.c.token == any_(bindparam("tokens", type_=ARRAY(Text))),
)


def find_name_matches(term: str, area: SearchArea, filters: SearchFilters) -> Matches | None:
    """Return None when `term` matches no name in the whole network."""
    words = extract_search_words(term)
    if not words:
        return None
    as_typed = _build_name_parameters({word: [] for word in words})
    matches = _NAME_QUERY.find_matches(as_typed, area, filters)
    # The largest radius decides whether there is a typo, so that a smaller radius or a filter
    # only ever removes matches.
    if len(matches.provider_ids) or _has_match_nearby(as_typed, area):
        return matches
    corrections = {word: _find_corrections(word, area.network_id) for word in words}
    corrected = _build_name_parameters(corrections)
    if _has_match_nearby(corrected, area):
        return _NAME_QUERY.find_matches(corrected, area, filters)
    return matches if _has_match_in_network(as_typed, area.network_id) else None


def _build_name_parameters(corrections_by_word: dict[str, list[str]]) -> dict[str, object]:
    # Words and tokens consist of a-z and 0-9, which sort before "~" and need no escaping.
    *other_words, longest_word = sorted(corrections_by_word, key=len)
    return {
        "prefix": longest_word,
        "prefix_end": f"{longest_word}~",
        "corrections": corrections_by_word[longest_word],
        "patterns": [
            "|".join([f" {word}", *(f" {token} " for token in corrections_by_word[word])])
            for word in other_words
        ],
    }


def _has_match_nearby(name_parameters: dict[str, object], area: SearchArea) -> bool:
    largest_area = replace(area, radius_miles=max(Radius))
    matches = _NAME_QUERY.find_matches(name_parameters, largest_area, SearchFilters())
    return len(matches.provider_ids) > 0


def _has_match_in_network(name_parameters: dict[str, object], network_id: int) -> bool:
    all_cells = build_cell_parameters(network_id, south=-90, north=90, west=-180, east=180)
    return bool(db.session.scalar(_HAS_MATCH_QUERY, name_parameters | all_cells))


def _find_corrections(word: str, network_id: int) -> list[str]:
    if len(word) < MINIMUM_CORRECTABLE_LENGTH:
        return []
    parameters = {"network_id": network_id, "tokens": _list_single_edits(word)}
    return list(db.session.scalars(_KNOWN_TOKENS_QUERY, parameters))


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
