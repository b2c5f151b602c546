import pytest
from pytest_httpserver import HTTPServer

from forecost.errors import SourceError
from tests.support.downloads import build_downloader
from tests.support.rates import build_mri_file, write_json

PRODUCT_ID = "99901TX001"


def build_structure(*locations, plan_id=PRODUCT_ID, plan_id_type="hios", plan_name="Silver"):
    plan = {"plan_name": plan_name, "plan_id_type": plan_id_type, "plan_id": plan_id}
    files = [{"description": "Rates", "location": location} for location in locations]
    return {"reporting_plans": [plan], "in_network_files": files}


@pytest.fixture
def publish_rates(httpserver):
    def publish(dollars):
        httpserver.expect_request(f"/{dollars}.json").respond_with_json(build_mri_file(dollars))
        return httpserver.url_for(f"/{dollars}.json")

    return publish


@pytest.fixture
def price_index(price_files, httpserver):
    def price(*structures, plan_id=PRODUCT_ID):
        index = {"reporting_structure": structures}
        return price_files(index, plan_ids=[plan_id], downloader=build_downloader(httpserver))

    return price


@pytest.mark.parametrize(
    ("plan_id_type", "listed_id", "configured_id"),
    [
        ("hios", "99901TX001", "99901TX001"),
        ("HIOS", "99901TX001", "99901TX0010002-01"),
        ("hios", "99901TX0010002", "99901TX001"),
        ("hios", 99901, "99901TX001"),
        ("EIN", "12-3456789", "123456789"),
    ],
)
def test_plan_id_selects_its_files(
    price_index, publish_rates, plan_id_type, listed_id, configured_id
):
    network = price_index(
        build_structure(publish_rates(400), plan_id=listed_id, plan_id_type=plan_id_type),
        build_structure(publish_rates(900), plan_id="99901TX002"),
        plan_id=configured_id,
    )

    assert network.get_dollars() == 400


def test_recurring_plan_gets_each_of_its_files_once(price_index, publish_rates, httpserver):
    shared_url = publish_rates(400)

    network = price_index(
        build_structure(shared_url),
        build_structure(shared_url, publish_rates(600)),
        build_structure() | {"in_network_files": None},
    )

    assert (network.get_dollars(), len(httpserver.log)) == (500, 2)


@pytest.mark.parametrize(("plan_id_type", "listed_id"), [("ein", "999011234"), ("hios", "")])
def test_index_without_the_plan_is_refused(price_index, publish_rates, plan_id_type, listed_id):
    structure = build_structure(publish_rates(400), plan_id=listed_id, plan_id_type=plan_id_type)

    with pytest.raises(SourceError, match=r"has no file for plan_ids \['99901'\]"):
        price_index(structure, plan_id="99901")


def test_issuer_id_that_spans_several_networks_is_refused(price_index, publish_rates):
    structures = [
        build_structure(publish_rates(400), plan_id="99901", plan_name="HMO"),
        build_structure(publish_rates(900), plan_id="99901", plan_name="PPO"),
    ]

    with pytest.raises(SourceError, match="list this network's in-network files in rate_files"):
        price_index(*structures)


@pytest.mark.parametrize("is_wrapped", [False, True])
def test_array_at_the_root_is_an_index(price_files, publish_rates, httpserver, is_wrapped):
    structure = build_structure(publish_rates(400))
    index = [{"reporting_structure": [structure]} if is_wrapped else structure]

    network = price_files(index, plan_ids=[PRODUCT_ID], downloader=build_downloader(httpserver))

    assert network.get_dollars() == 400


def test_expired_link_is_named_without_its_signature(price_index, httpserver):
    httpserver.expect_request("/rates.json").respond_with_data(status=403)
    url = httpserver.url_for("/rates.json")

    with pytest.raises(SourceError) as raised:
        price_index(build_structure(f"{url}?Signature=secret"))

    assert str(raised.value) == f"{url}: the server answered HTTP 403"


def test_link_to_another_host_is_refused_without_a_request(price_index):
    with HTTPServer() as other_server, pytest.raises(SourceError, match="allowed_hosts"):
        price_index(build_structure(other_server.url_for("/rates.json")))

    assert other_server.log == []


def test_location_is_never_read_as_a_local_path(price_index, tmp_path):
    path = write_json(tmp_path / "local.json", build_mri_file(400))

    with pytest.raises(SourceError, match="not a valid HTTP or HTTPS URL"):
        price_index(build_structure(str(path)))


def test_index_that_links_to_an_index_is_refused(price_index, httpserver):
    structure = build_structure(httpserver.url_for("/index"))
    httpserver.expect_request("/index").respond_with_json({"reporting_structure": [structure]})

    with pytest.raises(SourceError, match="links to another table of contents"):
        price_index(structure)


def test_too_many_files_are_refused_before_any_download(price_index, httpserver):
    urls = [httpserver.url_for(f"/{index}") for index in range(5001)]

    with pytest.raises(SourceError, match="more than 5,000 in-network files"):
        price_index(build_structure(*urls))

    assert httpserver.log == []
