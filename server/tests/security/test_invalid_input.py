import pytest

from forecost.app import MAXIMUM_BODY_BYTES
from forecost.estimates.planner_schemas import MAXIMUM_ITEM_COUNT
from tests.support.providers import build_entry, get_provider_id
from tests.support.search import KNEE_MRI

PROVIDER_ID = get_provider_id(build_entry())
SEARCH_URL = "/providers?kind=doctor&lat=30.27&lng=-97.74"


def assert_invalid_field(response, field):
    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("latitude", ["NaN", "Infinity", "91"])
@pytest.mark.parametrize(
    "url",
    [
        "/catalog?q=mri",
        "/providers?kind=service&term=mri",
        f"/providers/{PROVIDER_ID}/comparison?service={KNEE_MRI}",
    ],
)
def test_invalid_coordinate_is_refused(client, url, latitude):
    assert_invalid_field(client.get(f"{url}&lat={latitude}&lng=-97.74"), "lat")


@pytest.mark.parametrize(
    ("url", "field"),
    [
        ("/catalog?q=a%00b", "q"),
        ("/geocode?q=a%00b", "q"),
        ("/insurers?q=a%00b", "q"),
        (f"{SEARCH_URL}&term=a%00b", "term"),
        (f"/providers/{PROVIDER_ID}/quote?service=a%00b", "service"),
    ],
)
def test_nul_in_a_query_is_refused(client, url, field):
    assert_invalid_field(client.get(url), field)


@pytest.mark.parametrize("path", ["/insurers/a%00b/plans", "/providers/a%00b"])
def test_nul_in_a_path_is_not_found(client, path):
    assert client.get(path).status_code == 404


@pytest.mark.parametrize("text", ["a\x00b", "\ud800"], ids=["NUL", "lone surrogate"])
def test_body_text_that_postgresql_cannot_store_is_refused(client, text):
    assert_invalid_field(client.post("/links", json={"insurerId": text}), "insurerId")


@pytest.mark.parametrize(
    "url",
    [
        f"{SEARCH_URL}&term=lakeside&cursor=WzFd.altered",
        f"/providers/{PROVIDER_ID}/reviews?cursor=WzFd.altered",
    ],
)
def test_cursor_without_a_valid_signature_is_refused(client, login, url):
    assert_invalid_field(client.get(url), "cursor")


@pytest.mark.parametrize("term", ["l_keside", "l%25side"])
def test_sql_wildcard_in_a_term_matches_nothing(client, login, term):
    assert client.get(f"{SEARCH_URL}&term={term}").json["items"] == []


@pytest.mark.parametrize("body", ["", "{", "[" * 60_000], ids=["empty", "truncated", "nested"])
def test_malformed_json_is_refused(client, body):
    response = client.patch("/benefits", data=body, content_type="application/json")

    assert (response.status_code, response.json["message"]) == (400, "The body is not valid JSON.")


@pytest.mark.parametrize("body", ["null", "[]"])
def test_json_that_is_not_an_object_is_refused(client, body):
    response = client.patch("/benefits", data=body, content_type="application/json")

    assert_invalid_field(response, "body")


def test_form_body_is_refused(client):
    assert client.post("/links", data={"insurerId": "larkspur"}).status_code == 415


def test_route_without_a_body_ignores_the_content_type(client, task_queue):
    response = client.post("/account/exports", content_type="application/x-www-form-urlencoded")

    assert response.status_code == 202


def test_body_over_the_size_limit_is_refused(client):
    response = client.post("/links", json={"insurerId": "a" * MAXIMUM_BODY_BYTES})

    assert response.status_code == 413


def test_list_over_the_length_limit_is_refused(client):
    items = [{"providerId": PROVIDER_ID, "serviceCode": KNEE_MRI}] * (MAXIMUM_ITEM_COUNT + 1)

    assert_invalid_field(client.post("/estimates", json={"items": items}), "items")
