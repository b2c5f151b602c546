import pytest

from tests.support.search import build_doctor, build_facility, search_npis, search_page


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("Dr. Sean O'Brien", "Dr. O'Brien"),
        ("Dr. María Núñez", "nunez"),
        ("Dr. Maria Nunez", "nun"),
        ("Dr. Maria Nunez", "m nunez"),
        ("St. David's Medical Center", "saint davids"),
        ("Dr. Ann Johnson", "jonson"),
        ("Dr. Ann Johnson", "jhonson"),
        ("Dr. Ann Johnson", "johnsson"),
        ("Dr. Ann Johnson", "johnsen"),
        ("Dr. John Williams", "jhon willia"),
    ],
)
def test_term_finds_the_name(member, load_providers, name, term):
    load_providers([build_doctor(1, name=name), build_doctor(2, name="Dr. Wei Zhang, DO")])

    assert search_npis(member, "doctor", term) == [1]


def test_every_word_must_match(member, load_providers):
    load_providers([build_doctor(1, name="Ana Ruiz"), build_doctor(2, name="Luis Ruiz")])

    assert search_npis(member, "doctor", "ana ruiz") == [1]


def test_provider_with_two_matching_words_is_listed_once(member, load_providers):
    load_providers([build_doctor(1, name="Maria Martin")])

    assert search_npis(member, "doctor", "mar") == [1]


def test_spelling_is_not_corrected_when_the_name_exists_nearby(member, load_providers):
    load_providers([build_doctor(1, miles=40, name="Ana Nunez"), build_doctor(2, name="Ana Nunes")])

    assert search_npis(member, "doctor", "nunez", radius=5) == []


def test_term_code_is_ignored(member, load_providers):
    load_providers([build_facility(1), build_doctor(2)])

    assert search_npis(member, "doctor", "lakeside", termCode="cardiology") == [1]


def test_name_in_another_city_is_matched_without_results(member, load_providers):
    load_providers([build_doctor(1, miles=900, name="Ana Ruiz")])

    summary = search_page(member, "doctor", "ruiz")["summary"]

    assert (summary["isTermMatched"], summary["totalCount"]) == (True, 0)


@pytest.mark.parametrize("term", ["zhang", "ana zhang", "%%", "__", "'; --", "🙂🙂", "x" * 80])
def test_term_that_is_no_name_in_the_network_is_not_matched(member, load_providers, term):
    load_providers([build_doctor(1, name="Ana Ruiz")])

    assert not search_page(member, "doctor", term)["summary"]["isTermMatched"]
