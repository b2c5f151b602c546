"""Splits providers' names, and names that members type, into comparable tokens."""

import re

from forecost.text import tokenize_text

# fmt: off
_CREDENTIALS = frozenset({
    "aprn", "cnm", "dc", "dds", "dmd", "dnp", "do", "dpm", "dpt", "facc", "facp", "facs", "fnp",
    "lcsw", "lpc", "md", "mph", "np", "od", "pa", "phd", "psyd", "pt", "rd", "rn",
})
# fmt: on
# Typed as the second word, these are more likely a surname or the start of one.
_AMBIGUOUS_CREDENTIALS = frozenset({"do", "od", "pa"})
_OPTIONAL_WORDS = frozenset({"and", "at", "doctor", "dr", "of", "the"})
_ALTERNATIVE_SPELLINGS = {"saint": "st", "st": "saint", "mount": "mt", "mt": "mount"}
_PARTICLE_PATTERN = re.compile(r"\b(al|da|de|del|der|di|el|la|le|mac|mc|o|van|von) ")
_APOSTROPHE_PATTERN = re.compile(r"['’](?=\w\w)")
_INITIALS_PERIOD_PATTERN = re.compile(r"\.(?=[A-Za-z]\b)")


def join_initials(text: str) -> str:
    """Make one word of an abbreviation with periods, such as "M.D." or "N.W."."""
    return _INITIALS_PERIOD_PATTERN.sub("", text)


def extract_name_tokens(name: str) -> list[str]:
    """Return the tokens that find `name`. "O'Brien" and "O Brien" both give obrien and brien."""
    name = name.removeprefix("Dr. ")
    words = _split_name(_APOSTROPHE_PATTERN.sub(" ", name))
    with_joined_particles = _PARTICLE_PATTERN.sub(r"\1", " ".join(words)).split()
    alternatives = [_ALTERNATIVE_SPELLINGS.get(word, word) for word in words]
    return list(dict.fromkeys(_split_name(name) + words + with_joined_particles + alternatives))


def extract_search_words(term: str) -> list[str]:
    """Return the words of `term` that a name must contain. "Dr. Lee, MD" gives only lee."""
    words = _split_name(term)
    # The last word can be incomplete: "maria and" is the start of "Maria Anderson".
    words = [word for word in words[:-1] if word not in _OPTIONAL_WORDS] + words[-1:]
    while _ends_with_credential(words):
        del words[-1]
    return words


def _split_name(name: str) -> list[str]:
    before_comma, _, after_comma = join_initials(name).partition(",")
    suffixes = [word for word in tokenize_text(after_comma) if word not in _CREDENTIALS]
    return tokenize_text(before_comma) + suffixes


def _ends_with_credential(words: list[str]) -> bool:
    if len(words) < 2 or words[-1] not in _CREDENTIALS:
        return False
    return len(words) > 2 or words[-1] not in _AMBIGUOUS_CREDENTIALS
