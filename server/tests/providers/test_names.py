import pytest

from forecost.providers.names import extract_name_tokens, extract_search_words


@pytest.mark.parametrize(
    ("name", "expected_tokens"),
    [
        ("Dr. María Núñez", "maria nunez"),
        ("Dr. Sean O’Brien", "sean obrien o brien"),
        ("Sean O Brien", "sean obrien o brien"),
        ("Ana De La Cruz", "ana de la cruz delacruz"),
        ("Ana Ruiz-Ortega, Ph.D.", "ana ruiz ortega"),
        ("Minh Do", "minh do"),
        ("Wei Zhang, DO", "wei zhang"),
        ("Smith, D'Arcy", "smith darcy d arcy"),
        ("St. David's", "st saint davids"),
        ("Lab on Medical Dr", "lab on medical dr"),
    ],
)
def test_name_is_indexed_under_each_spelling(name, expected_tokens):
    assert sorted(extract_name_tokens(name)) == sorted(expected_tokens.split())


@pytest.mark.parametrize(
    ("term", "expected_words"),
    [
        ("Dr. O'Brien", "obrien"),
        ("  NÚÑEZ ", "nunez"),
        ("Nunez, Maria", "nunez maria"),
        ("Maria Nunez, M.D.", "maria nunez"),
        ("doctor nunez md", "nunez"),
        ("wei zhang do", "wei zhang"),
        ("the heart and vascular", "heart vascular"),
    ],
)
def test_titles_and_punctuation_are_not_searched_for(term, expected_words):
    assert extract_search_words(term) == expected_words.split()


@pytest.mark.parametrize("term", ["dr", "maria and", "minh do", "priya pa"])
def test_last_word_is_kept_when_it_can_start_a_name(term):
    assert extract_search_words(term) == term.split()
