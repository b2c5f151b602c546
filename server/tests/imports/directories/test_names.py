import pytest

from forecost.imports.directories.names import (
    format_facility_name,
    format_full_name,
    format_person_name,
)


@pytest.mark.parametrize(
    "suffixes", ["MD", "D.O.", "MS, PH. D", "MD MPH", "MD/PhD", "Medical Doctor"]
)
def test_holder_of_a_doctorate_is_titled(suffixes):
    assert format_person_name("Ms.", "Ana", "Ruiz", suffixes) == "Dr. Ana Ruiz"


def test_other_clinician_shows_the_first_credential():
    assert format_person_name("", "Ana", "Ruiz", "P.A.-C, MPH") == "Ana Ruiz, PA-C"


def test_credentials_take_precedence_over_the_directory_title():
    assert format_person_name("Dr.", "Ana", "Ruiz", "NP") == "Ana Ruiz, NP"


def test_directory_title_applies_without_credentials():
    assert format_person_name("DR", "Ana", "Ruiz", "") == "Dr. Ana Ruiz"


def test_job_title_is_not_a_credential():
    assert format_person_name("", "Ana", "Ruiz", "PHYSICIAN ASSISTANT") == "Ana Ruiz"


@pytest.mark.parametrize(
    ("suffixes", "expected"), [("Iii,MD", "Dr. Sam Reed III"), ("JR NP", "Sam Reed Jr., NP")]
)
def test_generational_suffix_is_kept(suffixes, expected):
    assert format_person_name("", "Sam", "Reed", suffixes) == expected


@pytest.mark.parametrize(
    ("given", "family", "expected"),
    [
        ("JOSÉ", "NÚÑEZ-O'BRIEN", "José Núñez-O'Brien"),
        ("ian", "mcdonald", "Ian McDonald"),
        ("PA", "NG", "Pa Ng"),
        ("DeShawn", "van der Berg", "DeShawn van der Berg"),
    ],
)
def test_person_name_is_readable(given, family, expected):
    assert format_person_name("", given, family, "") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("ANA RUIZ, MD", "Dr. Ana Ruiz"), ("Dr Ana Ruiz", "Dr. Ana Ruiz"), ("Drew Li", "Drew Li")],
)
def test_name_in_one_text_is_formatted(text, expected):
    assert format_full_name(text, "") == expected


def test_facility_shows_its_trade_name():
    assert format_facility_name("LSI HOLDINGS, INC. D/B/A LAKESIDE IMAGING") == "Lakeside Imaging"


@pytest.mark.parametrize("expected", ["St. David's Open MRI and CT, LLC", "The Hospital of Texas"])
def test_uppercase_facility_name_is_made_readable(expected):
    assert format_facility_name(expected.upper()) == expected


def test_control_characters_and_repeated_spaces_are_removed():
    assert format_facility_name(" Lakeside\x00\u00a0 Imaging\r\n") == "Lakeside Imaging"
