from datetime import date

from tests.support.plans import create_insurer
from tests.support.providers import create_reviews, get_provider_id
from tests.support.search import build_doctor

DOCTOR = build_doctor(1)
URL = f"/providers/{get_provider_id(DOCTOR)}"


def test_rating_is_the_mean_to_one_decimal(member, load_providers):
    load_providers([DOCTOR], stars_by_npi={1: [4, 4, 4, 5]})

    provider = member.get(URL).json

    assert (provider["rating"], provider["reviewCount"]) == (4.3, 4)


def test_provider_without_reviews_has_no_rating(member, load_providers):
    load_providers([DOCTOR])

    provider = member.get(URL).json

    assert (provider["rating"], provider["reviewCount"]) == (None, 0)


def test_provider_that_left_the_network_is_not_found(member, load_providers):
    load_providers([DOCTOR])
    load_providers([build_doctor(2)])

    response = member.get(URL)

    assert (response.status_code, response.json["code"]) == (404, "provider_not_found")


def test_latest_review_is_first(app, member, load_providers):
    with app.app_context():
        for month in (2, 3, 1):
            create_reviews("larkspur", DOCTOR.npi, [5], date(2026, month, 1))
    load_providers([DOCTOR])

    reviews = member.get(f"{URL}/reviews").json["items"]

    assert [review["date"] for review in reviews] == ["2026-03-01", "2026-02-01", "2026-01-01"]


def test_reviews_of_one_day_are_paged_by_ten(member, load_providers):
    load_providers([DOCTOR], stars_by_npi={1: [1, 1, *[5] * 10]})

    cursor = member.get(f"{URL}/reviews").json["nextCursor"]
    last_page = member.get(f"{URL}/reviews", query_string={"cursor": cursor}).json

    assert [review["stars"] for review in last_page["items"]] == [1, 1]
    assert last_page["nextCursor"] is None


def test_reviews_of_another_insurer_are_omitted(app, fakes_url, member, load_providers):
    with app.app_context():
        create_reviews(create_insurer(fakes_url, "alder").id, DOCTOR.npi, [1])
    load_providers([DOCTOR])

    assert member.get(f"{URL}/reviews").json["items"] == []


def test_altered_review_cursor_is_refused(member, load_providers):
    load_providers([DOCTOR])

    assert member.get(f"{URL}/reviews?cursor=10").status_code == 422
