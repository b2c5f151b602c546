import pytest

from tests.support.providers import build_entry, get_provider_id


@pytest.mark.parametrize(
    ("street", "respelled_street"),
    [
        ("1200 West 38th Street", "1200 W. 38TH ST."),
        ("12 Main St, Suite 200", "12 Main St #200"),
        ("12 Main St Ste. 200", "12  main street  suite 200"),
        ("One Fifth Avenue", "1 5th Ave"),
        ("900 K St N.W.", "900 K Street Northwest"),
        ("4 Cañon Parkway", "4 Canon Pkwy"),
    ],
)
def test_id_ignores_the_spelling_of_the_street(street, respelled_street):
    entry, respelled_entry = build_entry(street=street), build_entry(street=respelled_street)

    assert get_provider_id(entry) == get_provider_id(respelled_entry)


@pytest.mark.parametrize(
    "change",
    [{"name": "Renamed"}, {"city": "West Lake Hills"}, {"zip_code": "78701-1234"}, {"lat": 30.3}],
    ids=str,
)
def test_id_survives_a_change_of_details(change):
    assert get_provider_id(build_entry(**change)) == get_provider_id(build_entry())


@pytest.mark.parametrize(
    "change", [{"npi": 2}, {"street": "1200 E 38th St"}, {"zip_code": "78702"}], ids=str
)
def test_another_npi_or_address_has_another_id(change):
    assert get_provider_id(build_entry(**change)) != get_provider_id(build_entry())


def test_id_that_bookmarks_hold_never_changes():
    assert get_provider_id(build_entry()) == "453426a193721e51"
