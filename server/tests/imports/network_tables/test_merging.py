from datetime import date

from forecost.imports.network_tables.merging import merge_entries
from tests.support.providers import CARDIOLOGY, FAMILY_MEDICINE, build_entry


def test_specialties_are_combined_in_directory_order():
    entries = [
        build_entry(taxonomy_codes=(CARDIOLOGY,)),
        build_entry(taxonomy_codes=(FAMILY_MEDICINE, CARDIOLOGY)),
    ]

    assert merge_entries(entries).taxonomy_codes == (CARDIOLOGY, FAMILY_MEDICINE)


def test_latest_update_wins_a_conflict():
    entries = [
        build_entry(accepts_new_patients=True, updated_on=date(2025, 1, 1)),
        build_entry(accepts_new_patients=False, updated_on=date(2026, 1, 1)),
    ]

    assert merge_entries(entries).accepts_new_patients is False


def test_missing_value_is_taken_from_another_entry():
    entries = [build_entry(phone=None), build_entry(phone="+1-512-555-0100")]

    assert merge_entries(entries).phone == "+1-512-555-0100"


def test_exact_position_replaces_an_approximate_one():
    entries = [build_entry(lat=30.0, is_position_approximate=True), build_entry(lat=30.1)]

    merged = merge_entries(entries)

    assert (merged.lat, merged.is_position_approximate) == (30.1, False)
