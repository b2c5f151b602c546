from datetime import date

import pytest

from forecost.imports.directories import fields
from forecost.imports.directories.addresses import (
    Address,
    format_building_address,
    normalize_address,
)


@pytest.mark.parametrize(
    "text", ["5125550142", "(512) 555-0142", "1.512.555.0142", "+1 512 555 0142"]
)
def test_phone_has_one_format(text):
    assert fields.parse_phone(text) == "+1-512-555-0142"


def test_phone_keeps_its_extension():
    assert fields.parse_phone("512-555-0142 x12") == "+1-512-555-0142;ext=12"


@pytest.mark.parametrize("text", ["", "N/A", "0000000000", "999-999-9999", "555-0142"])
def test_phone_that_cannot_be_dialed_is_unknown(text):
    assert fields.parse_phone(text) is None


@pytest.mark.parametrize("text", ["es", "es-MX", "spa", "SPANISH", " Spanish "])
def test_language_has_its_english_name(text):
    assert fields.parse_languages((text,)) == ("Spanish",)


def test_language_list_loses_placeholders_and_repetitions():
    assert fields.parse_languages(("English; Hindi", "N/A", "en")) == ("English", "Hindi")


@pytest.mark.parametrize("value", ["", "123", "0000000000", "1.00000E+09"])
def test_npi_needs_ten_digits(value):
    assert fields.parse_npi(value) is None


@pytest.mark.parametrize("text", ["2026-03-24", "03/24/2026", "2026-03-24T10:00:00Z"])
def test_update_date_is_read_in_iso_and_us_order(text):
    assert fields.parse_update_date(text) == date(2026, 3, 24)


@pytest.mark.parametrize("text", ["", "unknown", "1900-01-01", "03/04/2026"])
def test_placeholder_or_ambiguous_update_date_is_unknown(text):
    assert fields.parse_update_date(text) is None


def test_list_of_specialties_in_one_text_is_split():
    assert fields.parse_specialties(("Dermatology; Urology",)) == ("207N00000X", "208800000X")


@pytest.mark.parametrize("zip_code", ["02138", "02138-5502", "021385502", 2138, 21385502, " 2138"])
def test_zip_code_keeps_its_leading_zero(zip_code):
    assert normalize_address([], "Cambridge", "MA", zip_code).zip_code == "02138"


@pytest.mark.parametrize("expected", ["1200 NE 38th St, Ste 4B", "PO Box 604", "12 Oak Ct"])
def test_uppercase_street_is_made_readable(expected):
    assert normalize_address([expected.upper()], "Austin", "TX", "78701").street == expected


@pytest.mark.parametrize("state", ["NY", "ny", "N.Y.", "New York"])
def test_state_becomes_its_postal_code(state):
    assert normalize_address([], "Albany", state, "12207").state == "NY"


@pytest.mark.parametrize(
    "street",
    ["900 Congress Ave Ste 4", "900 Congress Ave #4", "Capitol Tower, 900 Congress Ave, Fl 2"],
)
def test_building_address_omits_the_suite(street):
    address = Address(street, "Austin", "TX", "78701")

    assert format_building_address(address) == "900 Congress Ave, Austin, TX 78701"
