import pytest

from tests.support.search import build_doctor, search_page, send_search

DOCTORS = [build_doctor(npi, miles=npi / 10) for npi in range(1, 27)]


@pytest.fixture
def cursor(member, load_providers):
    load_providers(DOCTORS)
    return search_page(member, "specialty", "cardiology")["nextCursor"]


def test_full_last_page_has_no_cursor(member, load_providers):
    load_providers(DOCTORS[:25])

    page = search_page(member, "specialty", "cardiology")

    assert (len(page["items"]), page["nextCursor"]) == (25, None)


def test_later_page_has_no_summary(member, cursor):
    assert search_page(member, "specialty", "cardiology", cursor=cursor)["summary"] is None


def test_cursor_survives_an_import_that_removes_its_provider(member, load_providers, cursor):
    load_providers(DOCTORS[:10] + DOCTORS[25:])

    page = search_page(member, "specialty", "cardiology", cursor=cursor)

    assert [row["npi"] for row in page["items"]] == ["26"]


@pytest.mark.parametrize("template", ["A{}", "{}=", "{:.20}", "é.é", "25"])
def test_altered_cursor_is_refused(member, cursor, template):
    response = send_search(member, "specialty", "cardiology", cursor=template.format(cursor))

    assert (response.status_code, list(response.json["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize("change", [{"sort": "rating"}, {"lat": 30.3}, {"gender": "male"}], ids=str)
def test_cursor_of_another_search_is_refused(member, cursor, change):
    response = send_search(member, "specialty", "cardiology", cursor=cursor, **change)

    assert response.status_code == 422
